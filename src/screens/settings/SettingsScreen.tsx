import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import { useChangeSettings, useSettings } from '../../context/settings';
import { useTrash } from '../../context/trash';
import { BackupRow } from '../backup/BackupRow';
import { ImportRow } from '../import/ImportRow';
import { LockRow } from '../lock/LockRow';
import { SortRow } from './SortRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const change = useChangeSettings();
  const trash = useTrash();
  return (
    <Screen bottomInset={false}>
      <Header title={t('settings.title')} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Section title={t('settings.notes')}>
          <SortRow />
          <Toggle
            icon="sink"
            label={t('settings.checkedToBottom')}
            value={settings.checkedToBottom}
            onChange={checkedToBottom => change({ checkedToBottom })}
          />
          <Toggle
            icon="delete"
            label={t('settings.confirmDelete')}
            value={settings.confirmDelete}
            onChange={confirmDelete => change({ confirmDelete })}
          />
          <Toggle
            icon="history"
            label={t('settings.keepDeleted')}
            value={settings.keepDeleted}
            onChange={trash.setKept}
          />
        </Section>
        <Section title={t('backup.section')}>
          <BackupRow />
          <ImportRow />
        </Section>
        <Section title={t('settings.privacy')}>
          <Row
            icon="privacy"
            label={t('settings.promise')}
            detail={t('settings.promiseDetail')}
          />
          <LockRow />
          <Row
            icon="key"
            label={t('settings.permissions.title')}
            detail={t('settings.permissions.summary')}
            chevron
            onPress={() => navigation.navigate('Permissions')}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}
