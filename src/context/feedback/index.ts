import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../components/ConfirmDialog';
import type { Action } from '../../components/Touchable';
import { newId } from '../../model/id';
import { SealBroken } from '../../ports/sealer';
import { StorageFull } from '../../store/errors';
import { useBoard } from './board';

export { FeedbackProvider } from './FeedbackProvider';

export interface Feedback {
  toast: (message: string, action?: Action) => void;
  /** Resolves once the dialog has left the screen. */
  confirm: (question: Question) => Promise<boolean>;
  /** Answers no to every open question, for when the screen that asked is replaced. */
  dropQuestions: () => void;
  /** Never rejects: a failure is shown, and gives false. */
  attempt: (task: () => Promise<unknown>) => Promise<boolean>;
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
