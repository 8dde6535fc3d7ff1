import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PassphraseForm } from '../../components/PassphraseSheet';
import { Sheet } from '../../components/Sheet';
import { failureKey } from '../../context/feedback';
import type { LockPurpose } from '../../context/lock';
import { useNotebook } from '../../context/notebook';
import type { NewLock } from '../../lock/lock';
import { OpenForm } from './OpenForm';
import { RecoveryCode } from './RecoveryCode';

type Step =
  | { readonly name: 'setUp' | 'open' | 'change' }
  | { readonly name: 'code'; readonly code: string; readonly fresh?: NewLock };

const FIRST_STEP = {
  setUp: 'setUp',
  open: 'open',
  change: 'open',
  newCode: 'open',
  renew: 'change',
} as const satisfies Record<LockPurpose, Step['name']>;

interface Props {
  purpose: LockPurpose;
  onClosed: (done: boolean) => void;
}

export function LockSheet({ purpose, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const { lock } = useNotebook();
  const [step, setStep] = useState<Step>({ name: FIRST_STEP[purpose] });
  const [done, setDone] = useState<boolean | null>(null);
  const explain = (error: unknown) => t(failureKey(error));

  async function finish(): Promise<void> {
    if (purpose !== 'newCode') return setDone(true);
    setStep({ name: 'code', code: await lock.replaceRecoveryCode() });
  }

  async function opened(withCode: boolean): Promise<void> {
    if (withCode || purpose === 'change') setStep({ name: 'change' });
    else await finish();
  }

  async function choose(passphrase: string): Promise<void> {
    if (step.name === 'change') {
      return lock.changePassphrase(passphrase).then(finish);
    }
    const fresh = await lock.prepare(passphrase);
    setStep({ name: 'code', code: fresh.recoveryCode, fresh });
  }

  async function acknowledge(fresh?: NewLock): Promise<void> {
    await fresh?.turnOn();
    setDone(true);
  }

  return (
    <Sheet
      holdsInput
      visible={done === null}
      title={t(`lock.${step.name}.title`)}
      onClose={() => setDone(false)}
      onClosed={() => onClosed(done === true)}
    >
      {step.name === 'open' && <OpenForm onOpened={opened} />}
      {(step.name === 'setUp' || step.name === 'change') && (
        <PassphraseForm
          choosing
          message={t(`lock.${step.name}.message`)}
          onSubmit={passphrase => choose(passphrase).catch(explain)}
        />
      )}
      {step.name === 'code' && (
        <RecoveryCode
          code={step.code}
          onDone={() => acknowledge(step.fresh).catch(explain)}
        />
      )}
    </Sheet>
  );
}
