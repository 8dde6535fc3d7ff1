import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import {
  DatabaseDamaged,
  DatabaseTooNew,
  StorageFull,
} from '../../store/errors';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function OpenFailedScreen({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={t('startup.failed.title')}
        message={t(`startup.failed.${causeOf(error)}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

function causeOf(error: unknown): 'damaged' | 'tooNew' | 'full' | 'other' {
  if (error instanceof DatabaseDamaged) return 'damaged';
  if (error instanceof DatabaseTooNew) return 'tooNew';
  return error instanceof StorageFull ? 'full' : 'other';
}
