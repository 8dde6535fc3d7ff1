import type { Watch } from '../../streams/watch';
import { useNotebook } from '../notebook';
import { useBackupBoard, type Answer, type Prompt, type Report } from './board';

interface Steps {
  /** Gives false at once while another flow is under way. */
  alone: (flow: () => Promise<boolean>) => Promise<boolean>;
  ask: (prompt: Prompt) => Promise<Answer>;
  /** Its dialog stays, to turn into the report, because iOS cannot show a modal while another is leaving. */
  work: <T>(
    title: string,
    messageAt: (share: number) => string,
    task: (watch: Watch) => Promise<T>,
  ) => Promise<T>;
  report: (report: Report) => Promise<void>;
}

/** What the backup and the restore are both made of. */
export function useSteps(): Steps {
  const board = useBackupBoard();
  const { services, lock } = useNotebook();

  return {
    async alone(flow) {
      if (board.getState().busy) return false;
      board.setState({ busy: true });
      return flow().finally(() => board.setState(board.getInitialState()));
    },

    ask: prompt =>
      new Promise<Answer>(answered =>
        board.setState({ prompt: { ...prompt, answered } }),
      ).finally(() => board.setState({ prompt: null })),

    work(title, messageAt, task) {
      const stopper = new AbortController();
      const { signal } = stopper;
      const shown = { share: 0 };

      function show(share: number) {
        shown.share = share;
        const cancel =
          signal.aborted || share === 1 ? undefined : () => stopper.abort();
        board.setState({
          job: { title, message: messageAt(share), share, cancel },
        });
      }

      function onProgress(exact: number) {
        const share = Math.floor(exact * 100) / 100;
        if (share !== shown.share) show(share);
      }

      signal.addEventListener('abort', () => show(shown.share));
      show(0);
      services.display.keepOn(true);
      return lock
        .keepKey(() => task({ signal, onProgress }))
        .finally(() => services.display.keepOn(false));
    },

    report: report =>
      new Promise<void>(dismissed =>
        board.setState({ job: { ...report, dismissed } }),
      ).finally(() => board.setState({ job: null })),
  };
}
