import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useFeedback } from '../../context/feedback';
import { useNotebook } from '../../context/notebook';
import { useAgenda, useAlarmAccess } from '../../context/reminders';
import { useOpenSettings } from '../../context/systemSettings';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AgendaRow } from './AgendaRow';
import { useNow } from './useNow';

export function RemindersScreen({
  navigation,
}: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header
        title={t('reminders.list.title')}
        onBack={() => navigation.goBack()}
      />
      <AgendaList />
    </Screen>
  );
}

function AgendaList(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { data: agenda, isError, refetch } = useAgenda(now);

  if (isError) {
    return (
      <EmptyState
        icon="warning"
        title={t('reminders.list.unreadable')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!agenda) return <Spinner />;

  const sections = (['upcoming', 'passed'] as const)
    .map(key => ({ key, title: t(`reminders.list.${key}`), data: agenda[key] }))
    .filter(section => section.data.length > 0);
  if (sections.length === 0) {
    return (
      <EmptyState
        icon="bell"
        title={t('reminders.list.empty')}
        message={t('reminders.list.emptyHint')}
      />
    );
  }
  return (
    <SectionList
      sections={sections}
      keyExtractor={entry => entry.note.id}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        agenda.upcoming.length > 0 ? SilencedNotice : undefined
      }
      renderSectionHeader={({ section }) => (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          color="muted"
          style={styles.heading}
        >
          {section.title}
        </AppText>
      )}
      renderItem={({ item }) => <AgendaRow {...item} now={now} />}
      contentContainerStyle={styles.list}
    />
  );
}

/** Restored reminders arrive without a Save, so access may never have been asked for. */
function SilencedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { reminders } = useNotebook();
  const { attempt } = useFeedback();
  const { access, recheck } = useAlarmAccess();
  const openSettings = useOpenSettings();

  async function turnOn(): Promise<void> {
    if (await reminders.askOnce()) await recheck();
    else openSettings('notifications');
  }

  if (access?.allowed !== false) return null;
  return (
    <Banner
      icon="bellOff"
      message={t('reminders.denied')}
      action={{
        label: t('reminders.list.turnOn'),
        onPress: () => void attempt(turnOn),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 0 },
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  heading: { padding: spacing.sm, paddingTop: spacing.md },
});
