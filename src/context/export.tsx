import {
  createContext,
  use,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { PROGRESS_DELAY_MS } from '../components/ProgressDialog';
import { withChosenFolder } from '../export/folder';
import { ExportDialog, type ExportRun } from './exportDialog';
import { useFeedback } from './feedback';
import { useRequireAccess } from './lock';
import { useNotebook } from './notebook';

/** Drawing the dialog costs more than exporting a note. */
const PROGRESS_STEPS = 100;

interface Exporting {
  /** Never rejects. False when it was cancelled or a note failed, so that the user may try again. */
  exportNotes: (ids: readonly string[]) => Promise<boolean>;
}

const ExportContext = createContext<Exporting | null>(null);

export function useExport(): Exporting {
  const exporting = use(ExportContext);
  if (!exporting) throw new Error('ExportProvider is missing');
  return exporting;
}

export function ExportProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { services, exporter, lock } = useNotebook();
  const requireAccess = useRequireAccess();
  const [run, setRun] = useState<ExportRun>({ done: 0, total: 1 });
  const [visible, setVisible] = useState(false);
  const stopperRef = useRef<AbortController>(null);

  async function exportNotes(ids: readonly string[]): Promise<boolean> {
    if (!(await requireAccess(ids)) || stopperRef.current) return false;
    stopperRef.current = new AbortController();
    const { signal } = stopperRef.current;
    const stride = Math.ceil(ids.length / PROGRESS_STEPS);
    const onProgress = (done: number) => {
      if (done % stride === 0) setRun({ done, total: ids.length });
    };

    const choose = () => lock.errand(() => services.folders.choose());
    const result = await withChosenFolder({ choose }, async folder => {
      // The lock closes during a very long stay in the chooser.
      await requireAccess(ids);
      onProgress(0);
      const cancelTimer = services.clock.after(PROGRESS_DELAY_MS, () =>
        setVisible(true),
      );
      return lock
        .keepKey(() => exporter.run(ids, folder, { signal, onProgress }))
        .finally(cancelTimer);
    }).catch(() => null);
    stopperRef.current = null;

    if (!result) {
      setVisible(false);
      toast(t('export.noAccess'));
      return false;
    }

    const count = result.written.length;
    const leftOut = result.failed.length + result.skipped.length;
    const finished = count + leftOut === ids.length;
    const summary = t(finished ? 'export.done' : 'export.stopped', { count });
    setVisible(leftOut > 0);
    if (leftOut > 0) setRun({ result, summary });
    else toast(summary);
    return finished && result.failed.length === 0;
  }

  return (
    <ExportContext value={{ exportNotes }}>
      {children}
      <ExportDialog
        run={run}
        visible={visible}
        onCancel={() => stopperRef.current?.abort()}
        onDismiss={() => setVisible(false)}
      />
    </ExportContext>
  );
}
