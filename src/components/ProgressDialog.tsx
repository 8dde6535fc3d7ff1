import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { OverlayProps } from './Overlay';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';

/** Work that ends sooner shows no progress, which would only flash. */
export const PROGRESS_DELAY_MS = 300;

interface Props extends Pick<OverlayProps, 'visible' | 'onClosed'> {
  title: string;
  message?: string;
  /** From 0 to 1. Left out where the length of the work is unknown. */
  value?: number;
  onCancel?: () => void;
}

/** Only its Cancel button stops the work, so that a stray tap outside cannot. */
export function ProgressDialog({
  value,
  onCancel,
  ...dialog
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialog}
      onClose={() => undefined}
      actions={
        onCancel && (
          <Button
            variant="text"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )
      }
    >
      {value === undefined ? (
        <Spinner />
      ) : (
        <ProgressBar value={value} label={dialog.title} />
      )}
    </Dialog>
  );
}
