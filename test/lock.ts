import { playable } from './fakes/sound';
import { bytesIn } from './folder';

export const PASSPHRASE = 'four unrelated test words';

/** Long enough for several chunks. */
export const RECORDING = Buffer.concat([
  Buffer.from('zqvoice '.repeat(20_000)),
  playable(5000),
]);

/** One of each type. Everything in them but the titles shows up in `tracesIn`. */
export const SECRET_NOTES = [
  { title: 'Diary', body: { type: 'text', text: 'zqtext \u00e9 \u{1f511}' } },
  {
    title: 'Gifts',
    body: {
      type: 'checklist',
      items: [{ id: 'a', text: 'zqitem', checked: false }],
    },
  },
  {
    title: 'Memo',
    body: {
      type: 'audio',
      clip: { file: 'memo.m4a', durationMs: 5000, waveform: [97, 3, 89, 7] },
    },
  },
  {
    title: 'Map',
    body: {
      type: 'sketch',
      width: 400,
      height: 600,
      strokes: [
        {
          color: '#8A56B0',
          width: 5,
          erase: false,
          points: [
            [123, 321],
            [231, 213],
          ],
        },
      ],
    },
  },
];

export function tracesIn({ folder }) {
  const marks = /zq(text|item|voice|later)|mdat |97,3,89,7|#8A56B0|123,321/g;
  return [...new Set(bytesIn(folder).match(marks))].sort();
}

/** Changes the database behind the app's back. */
export async function tamper(phone, sql, ...params) {
  const database = await phone.services.sql.open('notes.db');
  return database.query(sql, params).finally(database.close);
}
