import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PassphraseForm } from '../../components/PassphraseSheet';
import { failureKey } from '../../context/feedback';
import { useLockState } from '../../context/lock';
import { useNotebook } from '../../context/notebook';
import { SealBroken } from '../../ports/sealer';
import { RecoveryForm } from './RecoveryForm';

interface Props {
  onOpened: (withCode: boolean) => Promise<void> | void;
}

/** Opens the lock with the passphrase or the recovery code. */
export function OpenForm({ onOpened }: Props): ReactElement {
  const { t } = useTranslation();
  const { lock } = useNotebook();
  const [withCode, setWithCode] = useState(false);
  // A secret that was typed and left must not wait for the next person.
  const closings = useLockState(state => state.closings);
  const way = withCode ? 'recover' : 'open';
  const Form = withCode ? RecoveryForm : PassphraseForm;

  async function tryToOpen(secret: string): Promise<string | void> {
    if (!(await lock[way](secret))) return t(`lock.${way}.wrong`);
    if (lock.state.getState().status === 'open') await onOpened(withCode);
  }

  const explain = (error: unknown) =>
    error instanceof SealBroken
      ? t(`lock.${way}.keyDamaged`)
      : t(failureKey(error));

  return (
    <Form key={closings} onSubmit={secret => tryToOpen(secret).catch(explain)}>
      <Button
        variant="text"
        label={t(withCode ? 'lock.recover.usePassphrase' : 'lock.open.useCode')}
        onPress={() => setWithCode(!withCode)}
      />
    </Form>
  );
}
