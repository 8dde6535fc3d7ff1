import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Random } from '../../dev/notebook/random';
import { DatabaseDamaged, DatabaseTooNew } from '../../src/store/errors';
import { makeFolder, removeFolder } from '../folder';
import { openTestStore } from '../store';
import { assertSound } from './agreement';
import { Model, snapshotOf } from './model';
import { nextWrite } from './writes';

const PAGE = 2048;
const VERSION_OFFSET = 60;
const ROW_COUNT_OFFSET = 3;

const HARMS = [
  [
    DatabaseTooNew,
    (file, random) => withVersion(file, random.between(100, 9999)),
  ],
  [DatabaseDamaged, file => withVersion(file, 0)],
  [DatabaseDamaged, (file, random) => file.fill(random.between(0, 255), 0, 16)],
  [
    DatabaseDamaged,
    (file, random) => file.fill(random.between(14, 255), 100, PAGE),
  ],
  [
    DatabaseDamaged,
    (file, random) => file.subarray(0, random.between(2, file.length - PAGE)),
  ],
  [
    DatabaseDamaged,
    (file, random) => file.fill(0, PAGE * random.between(1, 3)),
  ],
];

/** A damaged database, or one from a newer version, is named as such and left byte for byte as it was. */
export async function checkUnreadableFiles(seed: number, files: number) {
  const random = new Random(seed);
  const source = await openTestStore();
  const model = new Model();
  for (let step = 0; step < 100; step++)
    await nextWrite(model, random, 40).run(source);
  await source.inspect('PRAGMA wal_checkpoint(TRUNCATE)');
  const sound = readFileSync(join(source.folder, 'notes.db'));
  await source.dispose();

  for (let index = 0; index < files; index++) {
    const [expected, harm] = HARMS[index % HARMS.length];
    const harmed = harm(Buffer.from(sound), random);
    const folder = makeFolder();
    writeFileSync(join(folder, 'notes.db'), harmed);
    await assert.rejects(async () => {
      const { store } = await openTestStore(folder);
      await snapshotOf(store).finally(store.close);
    }, expected);
    assertUnchanged(folder, harmed);
    removeFolder(folder);
  }
  return {
    files,
    scrubsRefused: await checkScrubOfDamage(sound, random, files),
  };
}

/** Damage deep in a file goes unseen at launch. The scrub must not write over what could still be recovered, nor a backup pass for whole. */
async function checkScrubOfDamage(
  sound: Buffer,
  random: Random,
  files: number,
) {
  let refused = 0;
  for (let index = 0; index < files; index++) {
    const start = PAGE * random.between(1, sound.length / PAGE - 1);
    const harmed = Buffer.from(sound);
    if (index % 2) harmed.fill(0, start, start + PAGE);
    else harmed.writeUInt16BE(1, start + ROW_COUNT_OFFSET);
    const folder = makeFolder();
    writeFileSync(join(folder, 'notes.db'), harmed);
    const rig = await openTestStore(folder).catch(() => null);
    if (
      rig &&
      !(await assertSound(rig).then(
        () => true,
        () => false,
      ))
    ) {
      await assert.rejects(rig.store.upkeep.scrub(), DatabaseDamaged);
      await assert.rejects(
        rig.store.transfer.snapshot('copy.db'),
        DatabaseDamaged,
      );
      await rig.store.close();
      assertUnchanged(folder, harmed);
      refused++;
    }
    await rig?.dispose();
    removeFolder(folder);
  }
  return refused;
}

function assertUnchanged(folder: string, before: Buffer) {
  assert.ok(
    readFileSync(join(folder, 'notes.db')).equals(before),
    'The file was changed',
  );
}

function withVersion(file: Buffer, version: number) {
  file.writeUInt32BE(version, VERSION_OFFSET);
  return file;
}
