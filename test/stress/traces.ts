import assert from 'node:assert/strict';
import { Random } from '../../dev/notebook/random';
import { newNote } from '../../src/model/content';
import { startScrubbing } from '../../src/upkeep/scrubbing';
import { openTestStore } from '../store';
import { randomText } from './content';
import { assertSame } from './model';

/**
 * Gives every version of every note a marker. After a kill and the automatic
 * scrub, the files must hold the markers of what is still readable, and no others.
 */
export async function checkTraces(seed: number, operations: number) {
  const first = await openTestStore();
  const { store } = first;
  const random = new Random(seed);
  const notes = [];
  let markers = 0;

  function content(type) {
    const marked = words =>
      `${markerOf(markers++)} ${randomText(random, words)}`;
    const item = () => ({ id: random.uuid(), text: marked(5), checked: false });
    return {
      title: marked(2),
      body:
        type === 'text'
          ? { type, text: marked(random.logNormal(80, 1.4, 5000)) }
          : {
              type,
              items: Array.from({ length: random.between(1, 12) }, item),
            },
    };
  }

  for (let step = 0; step < operations; step++) {
    const at = random.between(0, notes.length - 1);
    const note = notes[at];
    const roll = note ? random.next() : 0;
    if (roll < 0.36) {
      notes.push(newNote(content(random.pick(['text', 'checklist'])), step));
      await store.notes.add(notes.slice(-1));
    } else if (roll < 0.7) {
      const before = { title: note.title, body: note.body };
      const after = content(note.type);
      const keepPrevious = !note.locked && random.chance(0.3);
      await store.notes.save({ id: note.id, before, after, keepPrevious });
      notes[at] = { ...note, ...after, ...(keepPrevious && { before }) };
      if (random.chance(0.5)) await store.notes.settle();
    } else if (roll < 0.76) {
      await store.notes.setLocked(note.id, true);
      notes[at] = { ...note, locked: true };
    } else {
      await store.notes.remove([note.id]);
      notes.splice(at, 1);
    }
  }
  await first.sql.kill();

  const next = await openTestStore(first.folder);
  const stop = startScrubbing({ ...next, busy: () => false });
  next.clock.advance(5000);
  for (let asked = 0; await next.store.upkeep.scrubOwed(); asked++) {
    assert.ok(asked < 100, 'The scrub never ran');
  }
  stop();

  const readable = markersIn(
    JSON.stringify(notes.map(note => (note.locked ? note.title : note))),
  );
  const found = markersIn(next.bytes());
  assertSame(
    [...found].filter(marker => !readable.has(marker)),
    [],
  );
  // The control. A few markers straddle two pages of the file.
  assert.ok(found.size > 0.99 * readable.size, 'The search is blind');
  await next.dispose();
  return { readable: readable.size, removed: markers - readable.size };
}

/** Letters only, so that it reads the same in search words and sort keys. */
function markerOf(count: number) {
  return `zq${String(count).replace(/\d/g, digit => 'abcdefghij'[digit])}qz`;
}

function markersIn(text: string) {
  return new Set(text.match(/zq[a-j]+qz/g));
}
