// Prints the notes that an import would find: npm run -s read-notes -- FILE...
import { statSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { createI18n } from '../src/i18n';
import type { ReadNote } from '../src/import/Reading';
import { isChange, Refused, type Remark } from '../src/import/remarks';
import { reasonText } from '../src/import/wording';
import { readNotes } from '../test/import/readNotes';

const { t } = createI18n('en');
// npm runs a script in the project's root, wherever it was typed.
const paths = process.argv
  .slice(2)
  .map(path => resolve(process.env.INIT_CWD ?? '', path));

if (paths.length === 0) refuse('Usage: npm run -s read-notes -- FILE...');
for (const path of paths) {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found?.isFile()) refuse(`${path} is not a file.`);
}

const { notes, remarks } = await readNotes(
  paths.map(path => ({
    name: basename(path),
    create: target => symlink(path, target),
  })),
  t,
).catch((error: unknown) => {
  if (error instanceof Refused) refuse(reasonText(t, error.reason));
  throw error;
});

if (notes.length === 0) refuse(remarks.map(lineOf).join('\n'));
for (const change of remarks.filter(isChange)) console.error(lineOf(change));
const leftOut = remarks.filter(remark => !isChange(remark)).map(worded);
console.log(JSON.stringify({ notes: notes.map(printed), leftOut }, null, 2));

function printed(note: ReadNote) {
  const { body, title, category, pinned, archived, trashed } = note;
  return {
    type: body.type,
    title,
    text: body.type === 'text' ? body.text : '',
    items: body.type === 'checklist' ? body.items : [],
    category,
    pinned,
    archived,
    trashed,
  };
}

function worded({ name, reason }: Remark) {
  return {
    name: name || t('importing.untitled'),
    reason: reasonText(t, reason),
  };
}

function lineOf(remark: Remark): string {
  const { name, reason } = worded(remark);
  return `${name}: ${reason}`;
}

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}
