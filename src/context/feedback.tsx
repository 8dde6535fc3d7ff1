import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ConfirmDialog, type Question } from '../components/ConfirmDialog';
import { CoverContext } from '../components/Cover';
import { LeavingContext } from '../components/motion';
import { AboveOverlayContext } from '../components/Overlay';
import { Toast } from '../components/Toast';
import type { Action } from '../components/Touchable';
import { newId } from '../model/id';
import { SealBroken } from '../ports/sealer';
import { StorageFull } from '../store/errors';
import { durations } from '../theme';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 8000;
const READING_MS_PER_CHARACTER = 80;

export interface Feedback {
  toast: (message: string, action?: Action) => void;
  /** Resolves once the dialog has left the screen. */
  confirm: (question: Question) => Promise<boolean>;
  /** Answers no to every open question, for when the screen that asked is replaced. */
  dropQuestions: () => void;
  /** Never rejects: a failure is shown, and gives false. */
  attempt: (task: () => Promise<unknown>) => Promise<boolean>;
}

interface Posted {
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

interface Board {
  /** The open overlays, lowest first. */
  readonly overlays: readonly string[];
  readonly notice: Notice | null;
  readonly fading: boolean;
  /** The bars and buttons stacked at the foot of the screen in view. */
  readonly clearances: readonly { readonly height: number }[];
  readonly questions: readonly Asked[];
}

const BoardContext = createContext<StoreApi<Board> | null>(null);

function useBoard(): StoreApi<Board> {
  const board = use(BoardContext);
  if (!board) throw new Error('FeedbackProvider is missing');
  return board;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const board = useBoard();
  const toast: Feedback['toast'] = (message, action) =>
    board.setState(({ overlays }) => ({
      notice: { message, action, over: overlays },
      fading: false,
    }));
  return {
    toast,
    confirm: question =>
      new Promise(resolve => {
        const { questions, overlays } = board.getState();
        // A double tap asks twice before the dialog can cover its button.
        if (
          questions.some(
            ({ question: { title, message } }) =>
              title === question.title && message === question.message,
          )
        )
          return resolve(false);
        board.setState({
          questions: [
            ...questions,
            { id: newId(), question, over: overlays, resolve },
          ],
        });
      }),
    dropQuestions: () => {
      const { questions } = board.getState();
      board.setState({ questions: [] });
      questions.forEach(({ resolve }) => resolve(false));
    },
    attempt: async task => {
      try {
        await task();
        return true;
      } catch (error) {
        toast(t(failureKey(error)));
        return false;
      }
    },
  };
}

/** Lifts toasts by `height` while this screen is in view, to clear a bar or a button at its foot. */
export function useToastClearance(height: number): void {
  const board = useBoard();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const claim = { height };
    board.setState(({ clearances }) => ({
      clearances: [...clearances, claim],
    }));
    return () =>
      board.setState(({ clearances }) => ({
        clearances: clearances.filter(other => other !== claim),
      }));
  }, [board, focused, height]);
}

/** The wording for a write that failed. */
export function failureKey(
  error: unknown,
): 'common.storageFull' | 'common.failed' | 'lock.damaged.toast' {
  if (error instanceof SealBroken) return 'lock.damaged.toast';
  return error instanceof StorageFull ? 'common.storageFull' : 'common.failed';
}

export function FeedbackProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [board] = useState(() =>
    createStore<Board>(() => ({
      overlays: [],
      notice: null,
      fading: false,
      clearances: [],
      questions: [],
    })),
  );
  const notice = useStore(board, state => state.notice);
  const covering = use(CoverContext);

  useEffect(() => {
    if (!notice || covering !== 'none') return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const lasts = Math.max(
      notice.action ? TOAST_WITH_ACTION_MS : TOAST_MS,
      notice.message.length * READING_MS_PER_CHARACTER,
    );
    const fade = setTimeout(
      () => board.setState({ fading: true }),
      lasts - durations.leave,
    );
    const end = setTimeout(() => board.setState({ notice: null }), lasts);
    return () => {
      clearTimeout(fade);
      clearTimeout(end);
    };
  }, [board, notice, covering]);

  useEffect(() => {
    if (covering !== 'shut') return;
    // The screens that asked are gone.
    board.getState().questions.forEach(({ resolve }) => resolve(false));
    board.setState({ questions: [], notice: null });
  }, [board, covering]);

  return (
    <BoardContext value={board}>
      <AboveOverlayContext value={<OverlayOutlet />}>
        {children}
        <Outlet />
      </AboveOverlayContext>
    </BoardContext>
  );
}

function OverlayOutlet(): ReactElement {
  const board = useBoard();
  const id = useId();
  useEffect(() => {
    board.setState(({ overlays }) => ({ overlays: [...overlays, id] }));
    return () =>
      board.setState(({ overlays }) => ({
        overlays: overlays.filter(other => other !== id),
      }));
  }, [board, id]);
  return <Outlet overlay={id} />;
}

/** Draws what was posted while this overlay, or the app beneath them all, was topmost. */
function Outlet({ overlay }: { overlay?: string }): ReactElement | null {
  const board = useBoard();
  const { overlays, notice, fading, clearances, questions } = useStore(board);
  // A toast waits for a leaving overlay, rather than flash at its top and jump.
  const overlayLeaving = use(LeavingContext);
  if (use(CoverContext) === 'shut') return null;
  const [asked] = questions;
  const isHere = ({ over }: Posted) =>
    over.filter(id => overlays.includes(id)).at(-1) === overlay;
  const action = notice?.action;
  return (
    <>
      {notice && isHere(notice) && !overlayLeaving && (
        <LeavingContext value={fading}>
          <Toast
            message={notice.message}
            edge={overlay ? 'top' : 'bottom'}
            clearance={clearances.reduce((sum, { height }) => sum + height, 0)}
            action={
              action && {
                label: action.label,
                onPress: () => {
                  board.setState({ notice: null });
                  action.onPress();
                },
              }
            }
          />
        </LeavingContext>
      )}
      {asked && isHere(asked) && (
        <ConfirmDialog
          key={asked.id}
          question={asked.question}
          onAnswer={confirmed => {
            board.setState(state => ({
              questions: state.questions.slice(1),
            }));
            asked.resolve(confirmed);
          }}
        />
      )}
    </>
  );
}
