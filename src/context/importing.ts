import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faultOf } from '../backup/faults';
import type { Findings, Outcome } from '../import/importer';
import { Refused } from '../import/remarks';
import { reasonText } from '../import/wording';
import { CATEGORY_COLORS } from '../theme';
import { useBackup } from './backup';
import { useRequireLock } from './lock';
import { useNotebook } from './notebook';

export type ImportStep =
  | { readonly kind: 'start' | 'writing' }
  /** The share is unknown while the files are copied in. */
  | { readonly kind: 'reading'; readonly share?: number }
  | {
      readonly kind: 'found';
      readonly findings: Findings;
      readonly accept: () => void;
    }
  | Extract<Outcome, { findings: Findings }>
  | { readonly kind: 'failed'; readonly message: string };

interface Importing {
  readonly step: ImportStep;
  /** Never rejects. True when the file was a backup, and has been restored. */
  readonly choose: () => Promise<boolean>;
  readonly cancel: () => void;
}

const START: ImportStep = { kind: 'start' };
const COLORS = CATEGORY_COLORS.map(({ hex }) => hex);

/** An import holds up backups and the lock, so one that is no longer `shown` is cancelled. */
export function useImport(shown: boolean): Importing {
  const { t } = useTranslation();
  const { services, importer, lock } = useNotebook();
  const { restore } = useBackup();
  const openLock = useRequireLock();
  const [step, setStep] = useState(START);
  const stopperRef = useRef<AbortController>(null);

  useEffect(() => {
    if (shown) return () => stopperRef.current?.abort();
  }, [shown]);

  const working = step.kind === 'reading' || step.kind === 'writing';
  useEffect(() => {
    if (!working) return;
    services.display.keepOn(true);
    return () => services.display.keepOn(false);
  }, [services, working]);

  async function run(signal: AbortSignal): Promise<Outcome | ImportStep> {
    const picked = await lock.errand(() => services.filePicker.pick());
    if (picked.length === 0) return step;
    setStep({ kind: 'reading' });
    return importer({
      picked,
      signal,
      openLock,
      colors: COLORS,
      onProgress: share => setStep({ kind: 'reading', share }),
      restore(path) {
        setStep(START);
        return restore(path);
      },
      confirm: findings =>
        new Promise(answer => {
          signal.addEventListener('abort', () => answer(false));
          const accept = () => {
            setStep({ kind: 'writing' });
            answer(true);
          };
          setStep({ kind: 'found', findings, accept });
        }),
    });
  }

  function stepAfter(error: unknown): ImportStep {
    const fault = faultOf(error);
    if (fault === 'cancelled') return START;
    const message =
      error instanceof Refused
        ? reasonText(t, error.reason)
        : t(`importing.failures.${fault === 'full' ? fault : 'unknown'}`);
    return { kind: 'failed', message };
  }

  async function choose(): Promise<boolean> {
    if (stopperRef.current) return false;
    stopperRef.current = new AbortController();
    const end = await run(stopperRef.current.signal).catch(stepAfter);
    stopperRef.current = null;
    setStep(end.kind === 'restored' || end.kind === 'declined' ? START : end);
    return end.kind === 'restored';
  }

  return { step, choose, cancel: () => stopperRef.current?.abort() };
}
