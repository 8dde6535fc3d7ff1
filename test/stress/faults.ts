import assert from 'node:assert/strict';
import { Random } from '../../dev/notebook/random';
import { DatabaseDamaged, StorageFull } from '../../src/store/errors';
import { openTestStore } from '../store';
import { assertSound } from './agreement';
import { assertSame, Model, snapshotOf } from './model';
import { nextWrite } from './writes';

export const FAULTS = [
  ['database or disk is full', StorageFull],
  ['disk I/O error', StorageFull],
  ['unable to open database file', StorageFull],
  ['database disk image is malformed', DatabaseDamaged],
  ['database is locked', Error],
  ['attempt to write a readonly database', Error],
];

const failureOf = (attempt: Promise<unknown>) =>
  attempt.then(
    () => null,
    error => error,
  );

/** Fails each write of each operation in turn. It must name the fault, change nothing and succeed on a retry. */
export async function checkInjectedFaults(seed: number, operations: number) {
  const failed = new Set();
  let failures = 0;

  // No operation makes more than three writes.
  for (const nth of [1, 2, 3]) {
    const rig = await openTestStore();
    const model = new Model();
    const random = new Random(seed);
    for (let step = 0; step < operations; step++) {
      const write = nextWrite(model, random, 8);
      const [message, kind] = random.pick(FAULTS);
      rig.clock.set(model.now);
      const before = await snapshotOf(rig.store);
      rig.sql.failWrite(nth, message);
      const error = await failureOf(write.run(rig));
      rig.sql.failWrite(0);
      if (error) {
        assert.equal(error.constructor, kind);
        assertSame(await snapshotOf(rig.store), before);
        await write.run(rig);
        failed.add(write.name);
        failures++;
      }
      assertSame(await snapshotOf(rig.store), model.snapshot());
      rig.sql.log.length = 0;
    }
    await rig.dispose();
  }
  return { failures, kindsOfOperation: failed.size };
}

/** The same, in a file that SQLite itself finds full, often in the middle of a transaction. */
export async function checkFullDatabase(seed: number, operations: number) {
  const rig = await openTestStore();
  const [model, random] = [new Model(), new Random(seed)];
  // One write behind, to show what a refused write must leave.
  const [lagging, replay] = [new Model(), new Random(seed)];
  let refusals = 0;

  for (let step = 0; step < operations; step++) {
    const write = nextWrite(model, random, 100);
    await rig.sql.capSize(true);
    const error = await failureOf(write.run(rig));
    await rig.sql.capSize(false);
    if (error) {
      assert.equal(error.constructor, StorageFull);
      assertSame(await snapshotAt(rig, lagging.now), lagging.snapshot());
      await write.run(rig);
      refusals++;
    }
    nextWrite(lagging, replay, 100);
    rig.sql.log.length = 0;
  }
  assertSame(await snapshotOf(rig.store), model.snapshot());
  await assertSound(rig);
  await rig.dispose();
  return { refusals };
}

export function snapshotAt({ store, clock }, time: number) {
  clock.set(time);
  return snapshotOf(store);
}
