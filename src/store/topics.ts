import type { Topic } from './NoteStore';
import type { NoteRow } from './rows';

/** What a change to these notes touches. Pass `clipFile` when the write sets the file that they hold. */
export function topicsOf(
  rows: readonly NoteRow[],
  clipFile?: string | null,
): Topic[] {
  const topics: Topic[] = ['notes'];
  if (rows.some(row => row.reminder !== null)) topics.push('reminders');
  const dropsClip = ({ clip_file }: NoteRow) =>
    clip_file !== null && clip_file !== clipFile;
  if (clipFile !== undefined && rows.some(dropsClip)) topics.push('clips');
  return topics;
}
