import { emptyBody } from '../../model/content';
import type { Body, Clip, NoteType } from '../../model/note';
import { cleanText } from '../../model/text';
import type { SqlStatement } from '../../ports/sql';
import type { Reader } from '../Connection';
import type { NoteRow } from '../rows';
import { KEY_OF_ID, newRow, statement } from '../statements';
import { itemChanges, readItems } from './items';
import { readSketch, sketchChanges } from './strokes';

const TABLES: Record<NoteType, readonly string[]> = {
  text: ['texts'],
  checklist: ['items'],
  audio: ['recordings'],
  sketch: ['sketches', 'strokes'],
};

/** An empty body has no rows. */
export async function readPlain(reader: Reader, row: NoteRow): Promise<Body> {
  const { type, k } = row;
  switch (type) {
    case 'text': {
      const [found] = await reader.query<{ text: string }>(
        'SELECT text FROM texts WHERE note = ?',
        [k],
      );
      return { type, text: found?.text ?? '' };
    }
    case 'checklist':
      return { type, items: await readItems(reader, k) };
    case 'audio':
      return { type, clip: await readClip(reader, row) };
    case 'sketch':
      return readSketch(reader, k);
  }
}

export function insertPlain(id: string, body: Body): SqlStatement[] {
  return plainChanges(id, emptyBody(body.type), body);
}

export function deletePlain(id: string, type: NoteType): SqlStatement[] {
  return TABLES[type].map(table =>
    statement(`DELETE FROM ${table} WHERE note = ${KEY_OF_ID}`, id),
  );
}

/** Empty when the two bodies hold the same. */
export function plainChanges(
  id: string,
  before: Body,
  after: Body,
): SqlStatement[] {
  const converted = () => [
    ...deletePlain(id, before.type),
    ...insertPlain(id, after),
  ];
  switch (after.type) {
    case 'text':
      if (before.type !== 'text') return converted();
      if (before.text === after.text) return [];
      return [newRow(WRITE_TEXT, `${KEY_OF_ID}, ?`, id, cleanText(after.text))];
    case 'checklist':
      if (before.type !== 'checklist') return converted();
      return itemChanges(id, before.items, after.items);
    case 'audio':
      if (before.type !== 'audio') return converted();
      return clipChanges(id, before.clip, after.clip);
    case 'sketch':
      if (before.type !== 'sketch') return converted();
      return sketchChanges(id, before, after);
  }
}

async function readClip(reader: Reader, row: NoteRow): Promise<Clip | null> {
  if (row.clip_file === null) return null;
  const [found] = await reader.query<{ duration_ms: number; waveform: string }>(
    'SELECT duration_ms, waveform FROM recordings WHERE note = ?',
    [row.k],
  );
  return {
    file: row.clip_file,
    durationMs: found?.duration_ms ?? 0,
    waveform: found ? (JSON.parse(found.waveform) as number[]) : [],
  };
}

function clipChanges(id: string, before: Clip | null, after: Clip | null) {
  if (JSON.stringify(before) === JSON.stringify(after)) return [];
  if (!after) return deletePlain(id, 'audio');
  const waveform = JSON.stringify(after.waveform);
  return [
    newRow(WRITE_CLIP, `${KEY_OF_ID}, ?, ?`, id, after.durationMs, waveform),
  ];
}

const WRITE_TEXT = 'REPLACE INTO texts (note, text)';

const WRITE_CLIP = 'REPLACE INTO recordings (note, duration_ms, waveform)';
