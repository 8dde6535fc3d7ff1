import assert from 'node:assert/strict';
import { Random } from '../../dev/notebook/random';
import { createDrafts } from '../../src/editing/drafts';
import { NOTE_TYPES } from '../../src/model/note';
import { StorageFull } from '../../src/store/errors';
import { openTestStore } from '../store';
import { assertSound } from './agreement';
import { editBody } from './content';
import { FAULTS } from './faults';
import { assertSame } from './model';

const LONGEST_RETRY_MS = 30_000;

const contentOf = ({ title, body, categoryId }) => ({
  title,
  body,
  categoryId,
});

/**
 * Takes the faults through the drafts. A draft must name the fault, keep the edit
 * while the user types on or leaves, and store it by itself once the fault is gone.
 */
export async function checkEditing(seed: number, visits: number) {
  const rig = await openTestStore();
  const { store, sql, clock } = rig;
  const drafts = createDrafts(store.notes, clock);
  const random = new Random(seed);
  const category = await store.categories.add({ name: 'Work', color: '#000' });
  const ids = [];
  const failures = { injected: 0, reallyFull: 0 };

  async function open() {
    if (ids.length > 0 && random.chance(0.7)) {
      const id = random.pick(ids);
      await store.notes.setLocked(id, random.chance(0.2));
      return drafts.open(id);
    }
    const draft = drafts.create({ type: random.pick(NOTE_TYPES) });
    ids.push(draft.id);
    return draft;
  }

  async function editUnderAFault(draft, title, leaves) {
    const injected = random.chance(0.5);
    const [message, kind] = injected ? random.pick(FAULTS) : FAULTS[0];
    // A draft makes two writes at most: its content, then its category.
    if (injected) sql.failWrite(random.between(1, 2), message);
    else await sql.capSize(true);

    draft.setTitle(title);
    draft.edit(body => editBody(random, body));
    if (random.chance(0.3)) draft.setCategory(random.pick([null, category.id]));
    const typed = contentOf(draft.state.getState());
    const saved = await (leaves ? draft.release() : draft.flush());

    const failure = kind === StorageFull ? 'full' : 'other';
    assert.equal(drafts.failure.getState(), saved ? null : failure);
    assert.equal(draft.state.getState().status, saved ? 'saved' : 'failed');
    assertSame(contentOf(await drafts.read(draft.id)), typed);
    if (saved) assertSame(contentOf(await store.notes.get(draft.id)), typed);
    else failures[injected ? 'injected' : 'reallyFull']++;
    sql.failWrite(0);
    await sql.capSize(false);
    return typed;
  }

  for (let visit = 0; visit < visits; visit++) {
    const draft = await open();
    let typed;
    for (let left = random.between(0, 3); left >= 0; left--) {
      typed = await editUnderAFault(draft, `v${visit}e${left}`, left === 0);
    }
    clock.advance(LONGEST_RETRY_MS);
    // Waits its turn behind the retry.
    await drafts.read(draft.id);
    assert.equal(drafts.failure.getState(), null);
    assert.equal(drafts.anyOpen(), false);
    assertSame(contentOf(await store.notes.get(draft.id)), typed);
    const query = { shelf: 'notes', sort: 'title', search: typed.title };
    assertSame(await store.listing.ids(query), [draft.id]);
    sql.log.length = 0;
  }
  await assertSound(rig);
  await rig.dispose();
  return failures;
}
