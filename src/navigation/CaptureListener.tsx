import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Captured } from '../capture/capture';
import { useFeedback } from '../context/feedback';
import { useNotebook } from '../context/notebook';
import { useFormat } from '../i18n/format';
import { LIMITS } from '../model/limits';
import { useOpenEditor } from './useOpenEditor';

/** Opens what links, shortcuts and other apps ask for. Until it is mounted, they wait. */
export function CaptureListener(): null {
  const { t } = useTranslation();
  const format = useFormat();
  const { capture } = useNotebook();
  const { confirm, toast } = useFeedback();
  const openEditor = useOpenEditor();

  const show = useEffectEvent((captured: Captured) => {
    switch (captured.kind) {
      case 'editor':
        return openEditor({ noteId: captured.noteId, create: captured.create });
      case 'unknownLink':
        return toast(t('capture.unknownLink'));
      case 'noText':
        return toast(t('capture.noText'));
      case 'tooLong':
        void confirm({
          title: t('capture.tooLong'),
          message: t('capture.tooLongHint', {
            length: format.number(captured.length),
            limit: format.number(LIMITS.text),
          }),
          confirmLabel: t('common.ok'),
          cancelLabel: null,
        });
    }
  });
  useEffect(() => capture.listen(captured => show(captured)), [capture]);

  return null;
}
