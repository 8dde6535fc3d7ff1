import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import { MARGIN } from '../frame/measures';
import { NoteHeading } from '../frame/NoteHeading';
import type { Outline } from './selectors';
import type { Checklist } from './useChecklist';

export function ListHeading({
  checklist,
  outline: { ids, done },
}: {
  checklist: Checklist;
  outline: Outline;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, cursor } = checklist;
  const [isNew] = useState(() => draft.state.getState().status === 'empty');
  const [first] = ids;
  return (
    <>
      <NoteHeading
        draft={draft}
        autoFocus={isNew}
        onFocus={() => cursor.setState({ id: null })}
        onNext={() =>
          first === undefined
            ? checklist.add()
            : cursor.setState({ id: first, caret: 0 })
        }
      />
      {ids.length > 0 && (
        <View style={styles.progress}>
          <AppText variant="label">
            {t('checklist.progress', { done, total: ids.length })}
          </AppText>
          <ProgressBar
            value={done / ids.length}
            label={t('checklist.progressBar')}
            style={styles.fill}
          />
        </View>
      )}
    </>
  );
}

export function AddItem({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.add}>
      <Icon name="add" color="primary" />
      <AppText variant="strong" color="primary" style={styles.fill}>
        {t('checklist.add')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: MARGIN,
    paddingVertical: spacing.sm,
  },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: spacing.lg,
    paddingStart: sizes.target + 12,
  },
});
