import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { Board } from '../../context/backup/board';
import { useFeedback } from '../../context/feedback';
import { exportDatabaseFiles } from '../../export/database';
import { readGuard } from '../../lock/guard';
import type { Services } from '../../ports/services';
import {
  DatabaseDamaged,
  DatabaseTooNew,
  StorageFull,
} from '../../store/errors';
import { PromptSheet } from '../backup/PromptSheet';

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
  const [prompt, setPrompt] = useState<Board['prompt']>(null);

  async function mayExport(): Promise<boolean> {
    const guard = await readGuard(services);
    if (!guard) return true;
    const answer = await new Promise(answered =>
      setPrompt({
        title: t('lock.open.title'),
        message: t('lock.open.beforeExport'),
        check: async secret =>
          (await guard.admits(secret)) ? undefined : t('lock.open.wrong'),
        answered,
      }),
    );
    setPrompt(null);
    return answer !== null;
  }

  const exportFile = () =>
    attempt(async () => {
      if (!(await mayExport())) return;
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
      {prompt && <PromptSheet prompt={prompt} />}
    </Screen>
  );
}

function causeOf(error: unknown): 'damaged' | 'tooNew' | 'full' | 'other' {
  if (error instanceof DatabaseDamaged) return 'damaged';
  if (error instanceof DatabaseTooNew) return 'tooNew';
  return error instanceof StorageFull ? 'full' : 'other';
}
