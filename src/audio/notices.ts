import { createStore, type StoreApi } from 'zustand/vanilla';

/** Why a recording stopped without a tap on Stop. */
export type StopReason = 'limit' | 'background' | 'call' | 'left' | 'storage';

export type Notice =
  | {
      readonly kind: 'stopped';
      readonly reason: StopReason;
      readonly categoryId: string | null;
    }
  | { readonly kind: 'recovered'; readonly noteIds: readonly string[] }
  /** The recorder gave no playable file. */
  | { readonly kind: 'failed' }
  /** The app was ended during a take, which does not play. */
  | { readonly kind: 'unfinished' };

/** What the user has yet to be told, oldest first. */
export interface Notices {
  readonly state: StoreApi<{ readonly waiting: readonly Notice[] }>;
  post(notice: Notice): void;
  dismiss(notice: Notice): void;
}

export function createNotices(): Notices {
  const state: Notices['state'] = createStore(() => ({
    waiting: [] as readonly Notice[],
  }));
  return {
    state,
    post: notice =>
      state.setState(({ waiting }) => ({ waiting: [...waiting, notice] })),
    dismiss: notice =>
      state.setState(({ waiting }) => ({
        waiting: waiting.filter(other => other !== notice),
      })),
  };
}
