import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { displayTitle, useFormat } from '../../i18n/format';
import type { AgendaEntry } from '../../reminders/agenda';
import { radii, spacing, themedSheet } from '../../theme';

interface Props extends AgendaEntry {
  now: number;
}

export function AgendaRow({ note, at, now }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const title = displayTitle(t, note);

  function detail(): string {
    const { repeat, snoozedUntil = '' } = note.reminder ?? {};
    if (at > now && at === Date.parse(snoozedUntil)) {
      return t('reminders.snoozed', { when: format.time(at) });
    }
    const when = format.dateTime(at, now);
    if (!repeat) return when;
    const frequency = t(`reminders.frequency.${repeat.frequency}`);
    return t('reminders.list.repeating', { when, frequency });
  }

  return (
    <View style={styles.card}>
      <Row
        icon={note.type}
        label={title}
        detail={detail()}
        onPress={() => navigation.navigate('Editor', { noteId: note.id })}
        style={styles.note}
      />
      <IconButton
        icon={at > now ? 'bellRinging' : 'bell'}
        color={at > now ? 'primary' : 'muted'}
        label={t('reminders.list.change', { title })}
        onPress={() => navigation.navigate('Reminder', { noteId: note.id })}
      />
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingEnd: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  note: { flex: 1, paddingVertical: spacing.md },
}));
