import { useState } from 'react';

interface Submission {
  readonly busy: boolean;
  readonly refusal: string | undefined;
  readonly submit: () => void;
  readonly forgetRefusal: () => void;
}

/** Runs `task` once at a time. It resolves to the words of a refusal, or to nothing. */
export function useSubmission(task: () => Promise<string | void>): Submission {
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function run(): Promise<void> {
    if (busy) return;
    setBusy(true);
    setRefusal((await task()) || undefined);
    setBusy(false);
  }

  return {
    busy,
    refusal,
    submit: () => void run(),
    forgetRefusal: () => setRefusal(undefined),
  };
}
