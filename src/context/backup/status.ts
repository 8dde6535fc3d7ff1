import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { BackupStatus } from '../../backup/history';
import { useFeedback } from '../feedback';
import { useNotebook } from '../notebook';

/** Undefined until it has been read. */
export function useBackupStatus(): BackupStatus | undefined {
  const { services, backups } = useNotebook();
  const { data, refetch } = useQuery({
    queryKey: ['memos', 'backup'],
    queryFn: () => backups.status(),
  });
  // Time alone can make a backup overdue.
  useEffect(
    () => services.lifecycle.subscribe(() => void refetch()),
    [services, refetch],
  );
  return data;
}

export function useDismissBackupHint(): () => void {
  const { backups } = useNotebook();
  const { attempt } = useFeedback();
  return () => void attempt(() => backups.dismissHint());
}
