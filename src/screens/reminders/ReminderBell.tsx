import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useFeedback } from '../../context/feedback';
import { useReminder } from '../../context/reminders';
import type { Draft } from '../../editing/Draft';
import { useFormat } from '../../i18n/format';
import { hasContent } from '../../model/content';
import type { Body } from '../../model/note';
import { nextRing } from '../../model/reminder';
import { useNow } from './useNow';

export function ReminderBell<B extends Body>({
  draft,
}: {
  draft: Draft<B>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const now = useNow();
  const next = nextRing(useReminder(draft.id).data ?? null, now);

  async function open(): Promise<void> {
    if (next === null && !hasContent(draft.state.getState())) {
      toast(t('reminders.needsContent'));
    } else if (await draft.flush()) {
      Keyboard.dismiss();
      navigation.navigate('Reminder', { noteId: draft.id });
    } else {
      toast(t('reminders.needsSaving'));
    }
  }

  return (
    <IconButton
      icon={next === null ? 'bell' : 'bellRinging'}
      color={next === null ? undefined : 'primary'}
      label={t('reminders.title')}
      accessibilityHint={
        next === null
          ? undefined
          : t('reminders.set', { when: format.dateTime(next, now) })
      }
      onPress={() => void open()}
    />
  );
}
