import { useMaking } from './making';
import { useRestoring } from './restoring';

/** Each runs from its first question to its report, never rejects, and gives true on success. */
interface BackupFlows {
  backUp: () => Promise<boolean>;
  /** Takes a private file that `isBackup` has recognised, and leaves it there. */
  restore: (path: string) => Promise<boolean>;
}

export function useBackup(): BackupFlows {
  return { backUp: useMaking(), restore: useRestoring() };
}
