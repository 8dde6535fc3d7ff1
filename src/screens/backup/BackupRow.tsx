import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useBackup } from '../../context/backup';
import { useBackupStatus } from '../../context/backup/status';
import { useNotebook } from '../../context/notebook';
import { useFormat } from '../../i18n/format';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useNotebook().services;
  const { backUp } = useBackup();
  const status = useBackupStatus();
  const describe = (at: number | null) =>
    at === null
      ? t('backup.never')
      : t('backup.last', { date: format.dateTime(at, clock.now()) });
  return (
    <Row
      icon="backup"
      label={t('backup.backUp')}
      detail={status && describe(status.backedUpAt)}
      chevron
      onPress={() => void backUp()}
    />
  );
}
