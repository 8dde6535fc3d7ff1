import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import {
  useLockedCount,
  useLockNow,
  useLockState,
  useRequireLock,
} from '../../context/lock';
import { useLockSettings } from '../../context/lockSettings';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function LockScreen({ navigation }: ScreenProps<'Lock'>): ReactElement {
  const { t } = useTranslation();
  const status = useLockState(state => state.status);
  const requireLock = useRequireLock();
  return (
    <Screen>
      <Header title={t('lock.title')} onBack={() => navigation.goBack()} />
      {status === 'off' ? (
        <EmptyState
          icon="lock"
          title={t('lock.intro.title')}
          message={t('lock.intro.message')}
          action={{
            label: t('lock.intro.action'),
            onPress: () => void requireLock(),
          }}
        />
      ) : (
        <Choices status={status} />
      )}
    </Screen>
  );
}

function Choices({ status }: { status: 'open' | 'closed' }): ReactElement {
  const { t } = useTranslation();
  const guardsApp = useLockState(state => state.guardsApp);
  const count = useLockedCount();
  const lockNow = useLockNow();
  const settings = useLockSettings();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Section title={t('lock.status.heading')}>
        <Row
          icon="privacy"
          label={
            count === undefined
              ? t('lock.status.heading')
              : t('lock.status.count', { count })
          }
          detail={t('lock.status.countDetail')}
        />
        <Row
          icon={status === 'open' ? 'unlock' : 'lock'}
          label={t(`lock.status.${status}`)}
          detail={t(`lock.status.${status}Detail`)}
        />
        {lockNow && <Button {...lockNow} variant="tonal" style={styles.now} />}
      </Section>
      <Section title={t('lock.guard.heading')}>
        <Toggle
          icon="hide"
          label={t('lock.guard.label')}
          detail={t('lock.guard.detail')}
          value={guardsApp}
          onChange={settings.setGuardsApp}
        />
        <Row
          icon="key"
          label={t('lock.change.action')}
          chevron
          onPress={settings.changePassphrase}
        />
        <Row
          icon="history"
          label={t('lock.newCode.action')}
          chevron
          onPress={settings.replaceCode}
        />
        <Row
          icon="unlock"
          label={t('lock.turnOff.action')}
          onPress={settings.turnOff}
        />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  now: { margin: spacing.sm },
});
