import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';
import type { Question } from '../../components/ConfirmDialog';
import type { Action } from '../../components/Touchable';

export interface Posted {
  /** The overlays that were open at the time. */
  readonly over: readonly string[];
}

interface Notice extends Posted {
  readonly message: string;
  readonly action?: Action;
}

interface Asked extends Posted {
  readonly id: string;
  readonly question: Question;
  readonly resolve: (confirmed: boolean) => void;
}

export interface Board {
  /** The open overlays, lowest first. */
  readonly overlays: readonly string[];
  readonly notice: Notice | null;
  readonly fading: boolean;
  /** The bars and buttons stacked at the foot of the screen in view. */
  readonly clearances: readonly { readonly height: number }[];
  readonly questions: readonly Asked[];
}

export const BoardContext = createContext<StoreApi<Board> | null>(null);

export function useBoard(): StoreApi<Board> {
  const board = use(BoardContext);
  if (!board) throw new Error('FeedbackProvider is missing');
  return board;
}
