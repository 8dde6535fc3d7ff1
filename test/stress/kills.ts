import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { Random } from '../../dev/notebook/random';
import { makeFolder, removeFolder } from '../folder';
import { openTestStore } from '../store';
import { assertSound } from './agreement';
import { snapshotAt } from './faults';
import { assertSame, Model } from './model';
import { nextWrite } from './writes';

const SIZE = 40;

/** After every SIGKILL the files hold each acknowledged write, and all or nothing of the next one. */
export async function checkKills(seed: number, kills: number) {
  const folder = makeFolder();
  const model = new Model();
  const random = new Random(seed);
  const timing = new Random(-seed);
  let stored = 0;
  const advance = () => {
    nextWrite(model, random, SIZE);
    stored++;
  };

  for (let kill = 0; kill < kills; kill++) {
    const job = { folder, seed, size: SIZE, stored };
    const acknowledged = await writeUntilKilled(job, timing.between(0, 60));
    for (let write = 0; write < acknowledged; write++) advance();

    // A copy, so that the next writer has to recover the files too.
    const copy = makeFolder();
    cpSync(folder, copy, { recursive: true });
    const rig = await openTestStore(copy);
    const assertModelled = async () =>
      assertSame(await snapshotAt(rig, model.now), model.snapshot());
    await assertModelled().catch(() => {
      advance();
      return assertModelled();
    });
    const query = { shelf: 'notes', sort: 'title', search: 'milk' };
    assertSame(
      await rig.store.listing.ids(query),
      model.list(query).map(({ id }) => id),
    );
    await assertSound(rig);
    await rig.dispose();
  }
  removeFolder(folder);
  return { kills, writes: stored };
}

async function writeUntilKilled(job, afterMs: number) {
  const writer = spawn(
    process.execPath,
    ['scripts/run-ts.mjs', 'test/stress/writer.ts', JSON.stringify(job)],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  let acknowledged = 0;
  writer.stdout.on('data', dots => (acknowledged += dots.length));
  writer.stdout.once('data', () =>
    setTimeout(() => writer.kill('SIGKILL'), afterMs),
  );
  const [, signal] = await once(writer, 'close');
  assert.equal(signal, 'SIGKILL');
  return acknowledged;
}
