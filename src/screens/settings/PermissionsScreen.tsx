import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOpenSettings } from '../../context/systemSettings';
import { ANDROID_PERMISSIONS } from '../../model/permissions';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const GROUPS = ['asked', 'android', 'never'] as const;
const TOPICS = [...ANDROID_PERMISSIONS, 'folder', 'network', 'cloud'] as const;

const PLACES: Record<
  (typeof TOPICS)[number],
  { group: (typeof GROUPS)[number]; icon: IconName }
> = {
  RECORD_AUDIO: { group: 'asked', icon: 'audio' },
  POST_NOTIFICATIONS: { group: 'asked', icon: 'bell' },
  folder: { group: 'asked', icon: 'folder' },
  SCHEDULE_EXACT_ALARM: { group: 'android', icon: 'alarm' },
  RECEIVE_BOOT_COMPLETED: { group: 'android', icon: 'power' },
  WAKE_LOCK: { group: 'android', icon: 'wake' },
  network: { group: 'never', icon: 'privacy' },
  cloud: { group: 'never', icon: 'cloudOff' },
};

export function PermissionsScreen({
  navigation,
}: ScreenProps<'Permissions'>): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return (
    <Screen>
      <Header
        title={t('settings.permissions.title')}
        onBack={() => navigation.goBack()}
      />
      <ScrollView>
        {GROUPS.map(group => (
          <Section key={group} title={t(`settings.permissions.${group}`)}>
            {TOPICS.filter(topic => PLACES[topic].group === group).map(
              topic => (
                <Row
                  key={topic}
                  icon={PLACES[topic].icon}
                  label={t(`settings.permissions.${topic}.name`)}
                  detail={t(`settings.permissions.${topic}.why`)}
                />
              ),
            )}
          </Section>
        ))}
        <Button
          variant="tonal"
          label={t('common.openSettings')}
          onPress={() => openSettings()}
          style={styles.button}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginBottom: spacing.lg },
});
