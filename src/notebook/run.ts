import { followLocale } from '../i18n';
import { TEMP_FOLDER } from '../model/paths';
import type { PrivateFiles } from '../ports/files';
import { startScrubbing } from '../upkeep/scrubbing';
import type { Notebook } from './assemble';

/** Starts the work that goes on while the app has a screen, and returns the function that stops it. */
export function runNotebook({
  services,
  i18n,
  store,
  drafts,
  reminders,
  audio,
  capture,
  gate,
  lock,
}: Notebook): () => void {
  const { clock, files, lifecycle } = services;
  // What cannot be removed now is tried again at the next launch.
  gate.runExclusive(() => emptyTempFolder(files)).catch(() => undefined);
  const stops = [
    lifecycle.subscribe(() => void drafts.flushAll()),
    lifecycle.subscribe(() => void followLocale(i18n, services.locale())),
    reminders.start(lifecycle),
    audio.run(),
    lock.run(lifecycle),
    capture.run(),
    startScrubbing({
      store,
      clock,
      lifecycle,
      busy: () => drafts.anyOpen() || gate.isLocked(),
    }),
  ];
  return () => stops.forEach(stop => stop());
}

async function emptyTempFolder(files: PrivateFiles): Promise<void> {
  const names = await files.list(TEMP_FOLDER);
  await Promise.all(names.map(name => files.remove(`${TEMP_FOLDER}/${name}`)));
}
