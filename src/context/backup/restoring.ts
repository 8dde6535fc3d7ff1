import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { BackupFile } from '../../backup/backupFile';
import { faultAmong, faultOf } from '../../backup/faults';
import type { Summary } from '../../backup/schemas';
import type { Tally } from '../../backup/staging/arrival';
import { useFormat } from '../../i18n/format';
import { useFeedback } from '../feedback';
import { useRequireLock } from '../lock';
import { useNotebook } from '../notebook';
import type { Report } from './board';
import { useSteps } from './steps';

const WORDED = [
  'damaged',
  'truncated',
  'tooNew',
  'foreign',
  'unsupported',
  'full',
  'lockClosed',
] as const;

export function useRestoring(): (path: string) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const { toast, confirm } = useFeedback();
  const { services, backups } = useNotebook();
  const requireLock = useRequireLock();
  const { alone, ask, work, report } = useSteps();

  async function open(path: string): Promise<BackupFile | undefined> {
    if (!(await backups.isEncrypted(path))) return backups.open(path, null);
    const attempts: Promise<BackupFile>[] = [];
    const answer = await ask({
      title: t('backup.restoring.title'),
      message: t('backup.restoring.message'),
      // Any other fault closes the sheet, since typing again would not help.
      async check(passphrase) {
        const attempt = backups.open(path, passphrase);
        attempts.push(attempt);
        const wrong = (await attempt.catch(faultOf)) === 'wrongPassphrase';
        return wrong ? t('backup.restoring.wrongPassphrase') : undefined;
      },
    });
    return answer ? attempts.at(-1) : undefined;
  }

  function agreesTo({ createdAt, notes, lockedNotes }: Summary) {
    const date = format.dateTime(Date.parse(createdAt), services.clock.now());
    return confirm({
      title: t('backup.restoring.confirmTitle'),
      message: [
        t('backup.restoring.found', { date, count: notes }),
        ...(lockedNotes > 0
          ? [t('backup.restoring.locked', { count: lockedNotes })]
          : []),
        t('backup.restoring.promise'),
      ].join('\n\n'),
      confirmLabel: t('backup.restoring.confirm'),
    });
  }

  async function merge(file: BackupFile): Promise<true> {
    const tally = await work(
      t('backup.restoring.running'),
      share => t(`backup.restoring.${share < 1 ? 'reading' : 'merging'}`),
      watch => backups.restore(file, watch),
    );
    await report(reportOf(t, tally));
    return true;
  }

  async function run(path: string): Promise<boolean> {
    const file = await open(path);
    if (!file || !(await agreesTo(file.summary))) return false;
    if (file.summary.lockedNotes > 0)
      return (await requireLock()) && merge(file);
    return merge(file).catch(async (error: unknown) => {
      if (faultOf(error) !== 'lockClosed') throw error;
      await report({
        title: t('backup.restoring.lockedHereTitle'),
        paragraphs: [t('backup.restoring.lockedHere')],
      });
      return (await requireLock()) && merge(file);
    });
  }

  async function explain(error: unknown): Promise<false> {
    if (faultOf(error) === 'cancelled') toast(t('backup.restoring.cancelled'));
    else {
      await report({
        title: t('backup.restoring.failed'),
        paragraphs: [
          t(`backup.restoring.faults.${faultAmong(WORDED, error)}`),
          t('backup.restoring.unchanged'),
        ],
      });
    }
    return false;
  }

  return path => alone(() => run(path).catch(explain));
}

function reportOf(t: TFunction, tally: Tally): Report {
  const facts = (['known', 'copies', 'trashed'] as const)
    .filter(fact => tally[fact] > 0)
    .map(fact => t(`backup.restoring.${fact}`, { count: tally[fact] }));
  return {
    title:
      tally.added > 0
        ? t('backup.restoring.done', { count: tally.added })
        : t('backup.restoring.nothingNew'),
    paragraphs: [t('backup.restoring.complete'), ...facts],
  };
}
