import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PassphraseSheet } from '../../components/PassphraseSheet';
import type { Answer, Board } from '../../context/backup/board';

export function PromptSheet({
  prompt: { waiver, check, answered, ...words },
}: {
  prompt: NonNullable<Board['prompt']>;
}): ReactElement {
  const [answer, setAnswer] = useState<Answer>();

  async function submit(passphrase: string) {
    const refusal = await check?.(passphrase);
    if (!refusal) setAnswer({ passphrase });
    return refusal;
  }

  return (
    <PassphraseSheet
      {...words}
      visible={answer === undefined}
      onSubmit={submit}
      onClose={() => setAnswer(null)}
      onClosed={() => answered(answer ?? null)}
    >
      {waiver !== undefined && (
        <Button
          variant="text"
          color="muted"
          label={waiver}
          onPress={() => setAnswer({ passphrase: null })}
        />
      )}
    </PassphraseSheet>
  );
}
