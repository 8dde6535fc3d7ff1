import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MenuItem } from '../components/Menu';
import type { LockState } from '../lock/Latch';
import type { OnProgress } from '../streams/watch';
import { useFeedback } from './feedback';
import { useNotebook } from './notebook';

/** `change` and `newCode` ask for the passphrase first, even while the lock is open. `renew` follows a recovery code. */
export type LockPurpose = 'setUp' | 'open' | 'change' | 'renew' | 'newCode';

/** Both resolve once their sheet or dialog has left the screen. */
export interface LockPrompts {
  /** False when the user gives up. */
  readonly ask: (purpose: LockPurpose) => Promise<boolean>;
  readonly withProgress: (
    title: string,
    task: (onProgress: OnProgress) => Promise<void>,
  ) => Promise<void>;
}

export const LockPromptsContext = createContext<LockPrompts | null>(null);

export function useLockPrompts(): LockPrompts {
  const prompts = use(LockPromptsContext);
  if (!prompts) throw new Error('LockGate is missing');
  return prompts;
}

export function useLockState<T>(select: (state: LockState) => T): T {
  return useStore(useNotebook().lock.state, select);
}

/** Opens the lock, or sets it up. */
export function useRequireLock(): () => Promise<boolean> {
  const { lock } = useNotebook();
  const { ask } = useLockPrompts();
  return async () => {
    const { status } = lock.state.getState();
    if (status !== 'open') await ask(status === 'off' ? 'setUp' : 'open');
    return lock.state.getState().status === 'open';
  };
}

/** Opens the lock if any of the notes is locked. */
export function useRequireAccess(): (
  ids: readonly string[],
) => Promise<boolean> {
  const { lock, store } = useNotebook();
  const requireLock = useRequireLock();
  return async ids => {
    if (lock.state.getState().status !== 'closed') return true;
    const locked = new Set(await store.notes.lockedIds().catch(() => ids));
    return !ids.some(id => locked.has(id)) || requireLock();
  };
}

export function useLockedCount(): number | undefined {
  const { store } = useNotebook();
  return useQuery({
    queryKey: ['notes', 'lockedCount'],
    queryFn: async () => (await store.notes.lockedIds()).length,
  }).data;
}

/** Null unless the lock is open. */
export function useLockNow(): MenuItem | null {
  const { t } = useTranslation();
  const { lock } = useNotebook();
  const { toast } = useFeedback();
  const open = useLockState(({ status }) => status === 'open');
  const guardsApp = useLockState(state => state.guardsApp);
  if (!open) return null;
  return {
    icon: 'lock',
    label: t('lock.lockNow'),
    onPress: () => {
      void lock.close();
      // Behind the gate, a toast would wait until the lock is open again.
      if (!guardsApp) toast(t('lock.closedNow'));
    },
  };
}
