import type { Format } from '../format';
import { evernote } from './evernote';
import { fossify } from './fossify';
import { joplin } from './joplin';
import { keep } from './keep';
import { notallyJson } from './notally';
import { notallyDatabase } from './notallyDatabase';
import { notallyXml } from './notallyXml';
import { friendlyBackup, friendlyExport } from './privacyFriendly';
import { quillpad } from './quillpad';
import { simplenote } from './simplenote';
import { standardNotes } from './standardNotes';

/** The first that recognises a file reads it. What none does is tried as a loose file. */
export const FORMATS: readonly Format[] = [
  keep,
  evernote,
  simplenote,
  standardNotes,
  joplin,
  notallyDatabase,
  notallyJson,
  notallyXml,
  quillpad,
  friendlyBackup,
  friendlyExport,
  fossify,
];
