import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import type { MenuItem } from '../../../components/Menu';
import { useFeedback } from '../../../context/feedback';
import { useNotebook } from '../../../context/notebook';
import type { Draft } from '../../../editing/Draft';
import type { SketchBody } from '../../../model/note';
import { cleared } from '../../../model/sketch/strokes';
import { sizes } from '../../../theme';
import { EditorFrame } from '../frame/EditorFrame';
import { UndoRedo } from '../frame/Toolbar';
import { Canvas } from './Canvas';
import { Easel } from './Easel';
import { FULL_ROW, ToolsBelow, ToolsBeside } from './SketchTools';
import { useScreenEdges } from './useScreenEdges';

interface Props {
  readonly draft: Draft<SketchBody>;
}

export function SketchEditor({ draft }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { clock } = useNotebook().services;
  const { width, height } = useWindowDimensions();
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
  const actions = (
    <>
      <UndoRedo draft={draft} />
      {!narrow && <IconButton {...clear} />}
    </>
  );
  return (
    <EditorFrame
      draft={draft}
      titleInHeader
      menu={narrow ? [clear] : []}
      footer={!beside && <ToolsBelow easel={easel}>{actions}</ToolsBelow>}
    >
      <View style={styles.body}>
        <Canvas draft={draft} easel={easel} />
        {beside && <ToolsBeside easel={easel}>{actions}</ToolsBeside>}
      </View>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
});
