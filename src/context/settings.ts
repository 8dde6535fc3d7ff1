import { useQuery } from '@tanstack/react-query';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import { useFeedback } from './feedback';
import { useNotebook } from './notebook';

/** Undefined until the settings have been read. */
export function useStoredSettings(): Settings | undefined {
  const { store } = useNotebook();
  return useQuery({
    queryKey: ['settings'],
    queryFn: () => store.settings.get(),
  }).data;
}

export function useSettings(): Settings {
  return useStoredSettings() ?? DEFAULT_SETTINGS;
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { store } = useNotebook();
  const { attempt } = useFeedback();
  return changes => void attempt(() => store.settings.update(changes));
}
