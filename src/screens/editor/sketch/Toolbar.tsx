import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import type { MenuItem } from '../../../components/Menu';
import type { Draft } from '../../../editing/Draft';
import type { SketchBody } from '../../../model/note';
import { radii, sizes, spacing, themedSheet } from '../../../theme';
import type { Easel } from './Easel';
import { Colours, Eraser, Widths } from './PenTools';

/** What the row of widths, eraser, Undo, Redo and Clear needs. */
export const FULL_ROW = 7 * sizes.target + 2 * spacing.sm;

interface Props {
  readonly draft: Draft<SketchBody>;
  readonly easel: Easel;
  readonly clear: MenuItem | null;
  /** Stands beside the canvas rather than below it. */
  readonly beside: boolean;
}

export function Toolbar({ draft, easel, clear, beside }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const canUndo = useStore(draft.state, state => state.canUndo);
  const canRedo = useStore(draft.state, state => state.canRedo);
  const actions = (
    <>
      <IconButton
        icon="undo"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={() => draft.undo()}
      />
      <IconButton
        icon="redo"
        label={t('common.redo')}
        disabled={!canRedo}
        onPress={() => draft.redo()}
      />
      {clear && <IconButton {...clear} />}
    </>
  );

  if (beside) {
    return (
      <ScrollView style={styles.panel} contentContainerStyle={styles.stack}>
        <Colours easel={easel} perRow={3} />
        <View style={styles.row}>
          <Widths easel={easel} />
          <Eraser easel={easel} />
        </View>
        <View style={styles.row}>{actions}</View>
      </ScrollView>
    );
  }
  return (
    <View style={[styles.bar, { paddingBottom: bottom + spacing.sm }]}>
      <View style={styles.rows}>
        <Colours easel={easel} perRow={6} />
        <View style={styles.row}>
          <Widths easel={easel} />
          <View style={[styles.row, { flex: clear ? 4 : 3 }]}>
            <Eraser easel={easel} />
            {actions}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  bar: {
    alignItems: 'center',
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  rows: { width: '100%', maxWidth: sizes.sheet, gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  panel: {
    flexGrow: 0,
    width: 4 * sizes.target + 2 * spacing.sm,
    marginEnd: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  stack: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
