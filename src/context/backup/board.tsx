import {
  createContext,
  use,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Prompt {
  readonly title: string;
  readonly message: string;
  readonly choosing?: boolean;
  /** The label of the way on without a passphrase, if there is one. */
  readonly waiver?: string;
  /** Resolves to the words of a refusal, or to nothing. */
  readonly check?: (passphrase: string) => Promise<string | void>;
}

/** Null when the user closed the sheet. The passphrase is null when they waived it. */
export type Answer = { readonly passphrase: string | null } | null;

export interface Progress {
  readonly title: string;
  readonly message: string;
  readonly share: number;
  /** Missing once the job is stopping or can no longer stop. */
  readonly cancel?: () => void;
}

export interface Report {
  readonly title: string;
  readonly paragraphs: readonly string[];
  /** What the user should do next. */
  readonly advice?: string;
  readonly leftOut?: readonly { title: string; reason: string }[];
}

/** What a backup or a restore has on the screen. Each callback is for when its overlay has left it. */
export interface Board {
  readonly busy: boolean;
  readonly prompt: (Prompt & { answered: (answer: Answer) => void }) | null;
  readonly job: Progress | (Report & { dismissed: () => void }) | null;
}

const BoardContext = createContext<StoreApi<Board> | null>(null);

export function BackupProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [board] = useState(() =>
    createStore<Board>(() => ({ busy: false, prompt: null, job: null })),
  );
  return <BoardContext value={board}>{children}</BoardContext>;
}

export function useBackupBoard(): StoreApi<Board> {
  const board = use(BoardContext);
  if (!board) throw new Error('BackupProvider is missing');
  return board;
}
