import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { useNotebook } from '../../context/notebook';
import { useAlarmAccess } from '../../context/reminders';
import { useOpenSettings } from '../../context/systemSettings';
import { useFormat } from '../../i18n/format';
import type { Reminder } from '../../model/reminder';
import type { SetOutcome } from '../../reminders/reminders';
import { earliestTime, firstChoice, quickChoices } from '../../reminders/times';
import { spacing } from '../../theme';
import { MomentRow } from './MomentRow';
import { RepeatRow } from './RepeatRow';
import { useNow } from './useNow';

interface Props {
  noteId: string;
  current: Reminder | null;
  onDone: () => void;
}

export function ReminderForm({ noteId, current, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { reminders, services } = useNotebook();
  const { attempt, toast } = useFeedback();
  const { access, recheck } = useAlarmAccess();
  const openSettings = useOpenSettings();
  const now = useNow();
  const [choice, setChoice] = useState(() => firstChoice(current, now));
  const [last, setLast] = useState<{ outcome: SetOutcome; at: number }>();
  const [busy, setBusy] = useState(false);

  const when = (at: number) => ({ when: format.dateTime(at, now) });
  const snoozedUntil = Date.parse(current?.snoozedUntil ?? '');
  // Before the first Save, Android also reports access that was never asked for as denied.
  const silenced =
    access?.allowed === false &&
    (last?.outcome === 'denied' || current !== null);

  function pick(at: number): void {
    setChoice({ ...choice, at });
    if (last?.outcome === 'tooSoon') setLast(undefined);
  }

  function run(task: () => Promise<void>): void {
    setBusy(true);
    void attempt(task).then(() => setBusy(false));
  }

  async function save(): Promise<void> {
    const outcome = await reminders.set(noteId, choice);
    if (outcome === 'tooSoon' || outcome === 'denied') {
      await recheck();
      setLast({ outcome, at: services.clock.now() });
      return;
    }
    toast(
      outcome === 'set'
        ? t('reminders.set', when(choice.at))
        : t('reminders.noteGone'),
    );
    onDone();
  }

  async function remove(): Promise<void> {
    await reminders.remove(noteId);
    toast(t('reminders.removed'));
    onDone();
  }

  // One at a time and next to Save, because a short screen shows little more than that.
  function firstNotice(): ComponentProps<typeof Banner> | null {
    if (last?.outcome === 'tooSoon') {
      return { message: t('reminders.tooSoon', when(earliestTime(last.at))) };
    }
    if (silenced) {
      return {
        icon: 'bellOff',
        message: t('reminders.denied'),
        action: {
          label: t('common.openSettings'),
          onPress: () => openSettings('notifications'),
        },
      };
    }
    if (access?.exact !== false) return null;
    return {
      tone: 'info',
      icon: 'alarm',
      message: t('reminders.inexact'),
      action: {
        label: t('reminders.makePunctual'),
        onPress: () => openSettings('alarms'),
      },
    };
  }

  const notice = firstNotice();
  return (
    <>
      <View style={styles.chips}>
        {quickChoices(now).map(({ name, at }) => (
          <Chip
            key={name}
            label={t(`reminders.quick.${name}`)}
            onPress={() => pick(at)}
          />
        ))}
      </View>
      <MomentRow mode="date" at={choice.at} now={now} onChange={pick} />
      <MomentRow mode="time" at={choice.at} now={now} onChange={pick} />
      <RepeatRow
        frequency={choice.frequency}
        onChange={frequency => setChoice({ ...choice, frequency })}
      />
      {snoozedUntil > now && (
        <Row
          icon="alarm"
          label={t('reminders.snoozed', { when: format.time(snoozedUntil) })}
        />
      )}
      {notice && (
        <Banner key={notice.message} {...notice} style={styles.notice} />
      )}
      <View style={styles.buttons}>
        {current && (
          <Button
            variant="text"
            color="error"
            label={t('reminders.remove')}
            disabled={busy}
            onPress={() => run(remove)}
          />
        )}
        <Button
          label={t('common.save')}
          disabled={busy}
          onPress={() => run(save)}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  notice: { marginVertical: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
    paddingTop: spacing.md,
  },
  save: { marginStart: 'auto' },
});
