import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useBackupBoard } from '../../context/backup/board';
import { JobDialog } from './JobDialog';
import { PromptSheet } from './PromptSheet';

/** Stands beside the navigator, so that a job outlasts the screen that started it. */
export function BackupDialogs(): ReactElement {
  const { prompt, job } = useStore(useBackupBoard());
  return (
    <>
      {prompt && <PromptSheet prompt={prompt} />}
      {job && <JobDialog job={job} />}
    </>
  );
}
