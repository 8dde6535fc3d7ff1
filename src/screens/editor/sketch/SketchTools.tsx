import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, sizes, spacing, themedSheet } from '../../../theme';
import type { Easel } from './Easel';
import { Colours, Eraser, Widths } from './PenTools';

/** What the row of widths, eraser, Undo, Redo and Clear needs. */
export const FULL_ROW = 7 * sizes.target + 2 * spacing.sm;

interface Props {
  readonly easel: Easel;
  /** The buttons that follow the pens. */
  readonly children: ReactNode;
}

export function ToolsBelow({ easel, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.below}>
      <Colours easel={easel} perRow={6} />
      <View style={styles.row}>
        <Widths easel={easel} />
        <Eraser easel={easel} />
        {children}
      </View>
    </View>
  );
}

export function ToolsBeside({ easel, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.beside} contentContainerStyle={styles.stack}>
      <Colours easel={easel} perRow={3} />
      <View style={styles.row}>
        <Widths easel={easel} />
        <Eraser easel={easel} />
      </View>
      <View style={styles.row}>{children}</View>
    </ScrollView>
  );
}

const useStyles = themedSheet(colors => ({
  below: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.xs,
    padding: spacing.sm,
  },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  beside: {
    flexGrow: 0,
    width: 4 * sizes.target + 2 * spacing.sm,
    marginEnd: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  stack: { flexGrow: 1, justifyContent: 'space-evenly', padding: spacing.sm },
}));
