import type { SettingsPage } from '../ports/systemSettings';
import { useFeedback } from './feedback';
import { useNotebook } from './notebook';

/** Opens the phone's settings, once every edit is saved. */
export function useOpenSettings(): (page?: SettingsPage) => void {
  const { drafts, services } = useNotebook();
  const { attempt } = useFeedback();
  return page =>
    void attempt(async () => {
      await drafts.flushAll();
      await services.systemSettings.open(page);
    });
}
