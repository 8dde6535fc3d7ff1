import {
  use,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { CoverContext } from '../../components/Cover';
import { LeavingContext } from '../../components/motion';
import { AboveOverlayContext } from '../../components/Overlay';
import { Toast } from '../../components/Toast';
import { durations } from '../../theme';
import { BoardContext, useBoard, type Board, type Posted } from './board';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 8000;
const READING_MS_PER_CHARACTER = 80;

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
