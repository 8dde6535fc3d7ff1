import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import type { Draft } from '../../../editing/Draft';
import { spacing } from '../../../theme';
import { TOOLBAR_HEIGHT } from './measures';

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

export function UndoRedo({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const canUndo = useStore(draft.state, state => state.canUndo);
  const canRedo = useStore(draft.state, state => state.canRedo);
  return (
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
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOOLBAR_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
});
