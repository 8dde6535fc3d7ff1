import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

export interface Question {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  /** Null makes it a notice with one button. */
  readonly cancelLabel?: string | null;
  readonly danger?: boolean;
}

interface Props {
  question: Question;
  /** Called once the dialog has left the screen. */
  onAnswer: (confirmed: boolean) => void;
}

export function ConfirmDialog({ question, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<boolean | null>(null);
  return (
    <Dialog
      visible={answer === null}
      title={question.title}
      message={question.message}
      onClose={() => setAnswer(false)}
      onClosed={() => onAnswer(answer === true)}
      actions={
        <>
          {question.cancelLabel !== null && (
            <Button
              variant="text"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => setAnswer(false)}
            />
          )}
          <Button
            variant={question.danger ? 'danger' : 'filled'}
            label={question.confirmLabel}
            onPress={() => setAnswer(true)}
          />
        </>
      }
    />
  );
}
