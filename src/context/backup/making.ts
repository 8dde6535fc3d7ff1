import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { WRITING_SHARE, type BackupResult } from '../../backup/backUp';
import { faultAmong, faultOf } from '../../backup/faults';
import { withChosenFolder } from '../../export/folder';
import { displayTitle } from '../../i18n/format';
import type { ChosenFolder } from '../../ports/folders';
import { useFeedback } from '../feedback';
import { useRequireLock } from '../lock';
import { useNotebook } from '../notebook';
import type { Answer, Report } from './board';
import { useSteps } from './steps';

const WORDED = [
  'full',
  'notReadBack',
  'notebookDamaged',
  'lockClosed',
  'mustBeEncrypted',
] as const;

export function useMaking(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { toast, confirm } = useFeedback();
  const { services, store, backups, lock } = useNotebook();
  const requireLock = useRequireLock();
  const { alone, ask, work, report } = useSteps();

  async function askForProtection(hasLocked: boolean): Promise<Answer> {
    const answer = await ask({
      title: t('backup.making.title'),
      message: t(
        `backup.making.${hasLocked ? 'messageWithLocked' : 'message'}`,
      ),
      choosing: true,
      waiver: hasLocked ? undefined : t('backup.making.plain'),
    });
    if (answer?.passphrase !== null) return answer;
    const sure = await confirm({
      title: t('backup.making.plainTitle'),
      message: t('backup.making.plainMessage'),
      confirmLabel: t('backup.making.plainConfirm'),
      danger: true,
    });
    return sure ? answer : null;
  }

  function write(folder: ChosenFolder, passphrase: string | null) {
    return work(
      t('backup.making.running'),
      share =>
        t(`backup.making.${share < WRITING_SHARE ? 'writing' : 'checking'}`),
      watch => backups.backUp({ folder, passphrase, ...watch }),
    );
  }

  async function run(): Promise<boolean> {
    const hasLocked = (await store.notes.lockedIds()).length > 0;
    const mayRead = async () => !hasLocked || (await requireLock());
    const answer = (await mayRead()) && (await askForProtection(hasLocked));
    if (!answer) return false;
    const choose = () => lock.errand(() => services.folders.choose());
    const result = await withChosenFolder(
      { choose },
      // The lock closes during a very long stay in the chooser.
      async folder => (await mayRead()) && write(folder, answer.passphrase),
    );
    if (result === null) toast(t('backup.making.noFolder'));
    if (!result) return false;
    await report(reportOf(t, result));
    return true;
  }

  async function explain(error: unknown): Promise<false> {
    if (faultOf(error) === 'cancelled') toast(t('backup.making.cancelled'));
    else {
      await report({
        title: t('backup.making.failed'),
        paragraphs: [t(`backup.making.faults.${faultAmong(WORDED, error)}`)],
      });
    }
    return false;
  }

  return () => alone(() => run().catch(explain));
}

function reportOf(t: TFunction, result: BackupResult): Report {
  return {
    title: t('backup.making.done'),
    paragraphs: [
      t('backup.making.summary', { count: result.notes }),
      result.fileName,
      ...(result.lacksEdits ? [t('backup.making.lacksEdits')] : []),
    ],
    advice: t('backup.making.advice'),
    leftOut: result.leftOut.map(({ note, part }) => ({
      title: displayTitle(t, note),
      reason: t(`backup.making.leftOut.${part}`),
    })),
  };
}
