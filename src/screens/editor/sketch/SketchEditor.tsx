import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { MenuItem } from '../../../components/Menu';
import { useFeedback } from '../../../context/feedback';
import { useNotebook } from '../../../context/notebook';
import type { Draft } from '../../../editing/Draft';
import type { SketchBody } from '../../../model/note';
import { cleared } from '../../../model/sketch/strokes';
import { sizes } from '../../../theme';
import { EditorFrame } from '../frame/EditorFrame';
import { Canvas } from './Canvas';
import { Easel } from './Easel';
import { FULL_ROW, Toolbar } from './Toolbar';
import { useScreenEdges } from './useScreenEdges';

interface Props {
  readonly draft: Draft<SketchBody>;
}

export function SketchEditor({ draft }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { clock } = useNotebook().services;
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [easel] = useState(() => new Easel(draft, clock));
  const empty = useStore(draft.state, ({ body }) => body.strokes.length === 0);
  useScreenEdges();

  async function askToClear(): Promise<void> {
    const confirmed = await confirm({
      title: t('sketch.clearTitle'),
      message: t('sketch.clearMessage'),
      confirmLabel: t('sketch.clear'),
      danger: true,
    });
    if (!confirmed) return;
    draft.edit(cleared);
    easel.fit();
  }

  const clear: MenuItem = {
    icon: 'clear',
    label: t('sketch.clear'),
    disabled: empty,
    onPress: () => void askToClear(),
  };
  const narrow = width < FULL_ROW;
  const beside = width > Math.max(height, sizes.sheet);
  return (
    <EditorFrame draft={draft} titleInHeader menu={narrow ? [clear] : []}>
      <View
        style={[styles.body, beside && [styles.row, { paddingBottom: bottom }]]}
      >
        <Canvas draft={draft} easel={easel} />
        <Toolbar
          draft={draft}
          easel={easel}
          clear={narrow ? null : clear}
          beside={beside}
        />
      </View>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
});
