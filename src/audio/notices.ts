import type { Mailbox } from '../model/mailbox';

/** Why a recording stopped without a tap on Stop. */
export type StopReason = 'limit' | 'background' | 'call' | 'left' | 'storage';

export type Notice =
  | {
      readonly kind: 'stopped';
      readonly reason: StopReason;
      readonly categoryId: string | null;
      readonly locked: boolean;
    }
  | { readonly kind: 'recovered'; readonly noteIds: readonly string[] }
  /** The recorder gave no playable file. */
  | { readonly kind: 'failed' }
  /** The app was ended during a take, which does not play. */
  | { readonly kind: 'unfinished' };

/** Keeps what the user has to be told until a screen is there to receive it. */
export type Notices = Mailbox<Notice>;
