import { useTranslation } from 'react-i18next';
import { displayTitle } from '../i18n/format';
import { NotesDamaged } from '../lock/noteLocks';
import { useFeedback } from './feedback';
import { useLockPrompts, useRequireLock } from './lock';
import { useNotebook } from './notebook';

interface LockSettings {
  readonly setGuardsApp: (guardsApp: boolean) => void;
  readonly changePassphrase: () => void;
  readonly replaceCode: () => void;
  readonly turnOff: () => void;
}

export function useLockSettings(): LockSettings {
  const { t } = useTranslation();
  const { lock } = useNotebook();
  const { attempt, confirm, toast } = useFeedback();
  const { ask, withProgress } = useLockPrompts();
  const requireLock = useRequireLock();

  const agreesTo = (change: 'newCode' | 'turnOff') =>
    confirm({
      title: t(`lock.${change}.question`),
      message: t(`lock.${change}.message`),
      confirmLabel: t(`lock.${change}.confirm`),
      danger: change === 'turnOff',
    });

  async function nameDamaged(error: unknown): Promise<void> {
    if (!(error instanceof NotesDamaged)) throw error;
    const titles = error.notes.map(note => displayTitle(t, note));
    const advice = t('lock.turnOff.damaged', { count: titles.length });
    await confirm({
      title: t('lock.turnOff.stillOn'),
      message: [advice, '', ...titles].join('\n'),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  return {
    setGuardsApp: guardsApp =>
      void attempt(
        async () => (await requireLock()) && lock.setGuardsApp(guardsApp),
      ),
    changePassphrase: () =>
      void ask('change').then(done => done && toast(t('lock.change.done'))),
    replaceCode: () =>
      void agreesTo('newCode').then(agreed => agreed && ask('newCode')),
    turnOff: () =>
      void attempt(async () => {
        if (!(await agreesTo('turnOff')) || !(await requireLock())) return;
        await withProgress(t('lock.unlock.progress'), onProgress =>
          lock.turnOff(onProgress),
        ).then(() => toast(t('lock.turnOff.done')), nameDamaged);
      }),
  };
}
