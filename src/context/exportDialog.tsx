import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Omissions } from '../components/Omissions';
import { ProgressBar } from '../components/ProgressBar';
import type { ExportResult } from '../export/exporter';

export type ExportRun =
  | { readonly done: number; readonly total: number }
  | { readonly result: ExportResult; readonly summary: string };

interface Props {
  run: ExportRun;
  visible: boolean;
  onCancel: () => void;
  onDismiss: () => void;
}

/** The progress turns into the report within one dialog, because iOS cannot show a modal while another is leaving. */
export function ExportDialog({
  run,
  visible,
  onCancel,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();

  if ('total' in run) {
    return (
      <Dialog
        visible={visible}
        onClose={() => undefined}
        title={t('export.running')}
        message={t('export.progress', run)}
        actions={
          <Button
            variant="text"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        }
      >
        <ProgressBar value={run.done / run.total} label={t('export.running')} />
      </Dialog>
    );
  }

  const { written, failed, skipped } = run.result;
  const items = [...failed, ...skipped].map(({ title, reason }, index) => ({
    title: title ?? t('export.unknownNote'),
    reason: t(`export.reasons.${reason}`),
    failed: index < failed.length,
  }));
  return (
    <Dialog
      visible={visible}
      holdsInput
      onClose={onDismiss}
      title={t('export.leftOut', { count: items.length })}
      message={written.length > 0 ? run.summary : undefined}
      actions={
        <Button variant="text" label={t('common.ok')} onPress={onDismiss} />
      }
    >
      <Omissions items={items} />
    </Dialog>
  );
}
