import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useFeedback } from '../../context/feedback';
import { exportDatabaseFiles } from '../../export/database';
import type { Services } from '../../ports/services';
import {
  DatabaseDamaged,
  DatabaseTooNew,
  StorageFull,
} from '../../store/errors';

interface Props {
  services: Services;
  error: unknown;
  onRetry: () => void;
}

export function OpenFailedScreen({
  services,
  error,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, toast } = useFeedback();
  const exportFile = () =>
    attempt(async () => {
      const written = await exportDatabaseFiles(services);
      toast(t(written ? 'startup.failed.exported' : 'export.noAccess'));
    });
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={t('startup.failed.title')}
        message={t(`startup.failed.${causeOf(error)}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      >
        <Button
          variant="text"
          label={t('startup.failed.exportFile')}
          onPress={() => void exportFile()}
        />
      </EmptyState>
    </Screen>
  );
}

function causeOf(error: unknown): 'damaged' | 'tooNew' | 'full' | 'other' {
  if (error instanceof DatabaseDamaged) return 'damaged';
  if (error instanceof DatabaseTooNew) return 'tooNew';
  return error instanceof StorageFull ? 'full' : 'other';
}
