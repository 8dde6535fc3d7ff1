import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notice, StopReason } from '../../../audio/notices';
import { LIMIT_MINUTES } from '../../../audio/recording';
import type { AudioDraft } from '../../../audio/take';
import { useFeedback } from '../../../context/feedback';
import { useRequireLock } from '../../../context/lock';
import { useNotebook } from '../../../context/notebook';
import { useFormat } from '../../../i18n/format';
import { emptyBody, newNote } from '../../../model/content';
import { newId } from '../../../model/id';
import { useOpenEditor } from '../../../navigation/useOpenEditor';

/** Says why a recording stopped and what became of an unfinished one, whichever screen is showing. */
export function AudioNotices(): null {
  const { t } = useTranslation();
  const minutes = useFormat().number(LIMIT_MINUTES);
  const { attempt, toast, confirm } = useFeedback();
  const { audio, drafts, services, store } = useNotebook();
  const requireLock = useRequireLock();
  const openEditor = useOpenEditor();

  async function recordMore(categoryId: string | null, locked: boolean) {
    const create = { type: 'audio', categoryId } as const;
    const id = newId();
    if (locked) {
      if (!(await requireLock())) return;
      const blank = {
        id,
        title: '',
        body: emptyBody('audio'),
        categoryId,
        locked,
      };
      await store.notes.add([newNote(blank, services.clock.now())]);
    }
    const draft = (await drafts.open(id, create)) as AudioDraft;
    void audio.recording.start(draft).then(() => draft.release());
    openEditor({ noteId: draft.id, create });
  }

  async function explainStop(reason: StopReason, goOn: () => void) {
    if (reason === 'left') {
      const label = t('audio.stopped.goOnShort');
      return toast(t('audio.stopped.left'), { label, onPress: goOn });
    }
    // A toast alone would be gone before someone who left the phone recording looks at it.
    if (reason === 'limit') toast(t('audio.stopped.limitToast', { minutes }));
    const accepted = await confirm({
      title: t('audio.stopped.title'),
      message: t(`audio.stopped.${reason}`, { minutes }),
      confirmLabel: t('audio.stopped.goOn'),
      cancelLabel: t('common.ok'),
    });
    if (accepted) goOn();
  }

  async function offerRecovered([noteId, ...others]: readonly string[]) {
    const count = others.length + 1;
    const accepted = await confirm({
      title: t('audio.recovered.title', { count }),
      message: t('audio.recovered.message', { count }),
      confirmLabel: t('audio.recovered.show'),
      cancelLabel: t('common.ok'),
    });
    if (accepted) openEditor(noteId && count === 1 ? { noteId } : null);
  }

  const announce = useEffectEvent((notice: Notice) => {
    switch (notice.kind) {
      case 'stopped':
        return explainStop(
          notice.reason,
          () =>
            void attempt(() => recordMore(notice.categoryId, notice.locked)),
        );
      case 'recovered':
        return offerRecovered(notice.noteIds);
      case 'failed':
      case 'unfinished':
        return confirm({
          title: t(`audio.${notice.kind}.title`),
          message: t(`audio.${notice.kind}.message`),
          confirmLabel: t('common.ok'),
          cancelLabel: null,
        });
    }
  });

  useEffect(
    () => audio.notices.receive(notice => void announce(notice)),
    [audio],
  );
  return null;
}
