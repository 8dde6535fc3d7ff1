import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { faultOf } from '../../src/backup/faults';
import { newNote } from '../../src/model/content';
import { clipPath } from '../../src/model/paths';
import { DAY, NOW, openRig, text } from '../../test/backup/notebooks';
import { withFlippedBit } from '../../test/streams';

const SECRET = 'quokkaberry';
const TRACES = /quokkaberry|777\.7/;

async function withLock(passphrase: string) {
  const rig = await openRig();
  await (await rig.lock.prepare(passphrase)).turnOn();
  return rig;
}

async function addSecrets(rig) {
  const stroke = {
    color: '#26323A',
    width: 2,
    erase: false,
    points: [[777.7, 1]],
  };
  const notes = [
    await rig.add('Text', text(SECRET)),
    await rig.add('List', {
      type: 'checklist',
      items: [{ id: 'a', text: SECRET, checked: false }],
    }),
    await rig.add('Memo', await rig.audio(SECRET.repeat(20_000), 'aac')),
    await rig.add('Plan', {
      type: 'sketch',
      width: 800,
      height: 560,
      strokes: [stroke],
    }),
  ];
  return notes.map(note => note.id);
}

async function tidy(rig) {
  rig.notebook.audio.run()();
  await rig.gate.waitForUnlock();
  await rig.store.upkeep.scrub();
}

async function withLockedSecrets() {
  const rig = await withLock('the old lock');
  await rig.lock.setLocked(await addSecrets(rig), true);
  await tidy(rig);
  return rig;
}

function filesWithTraces({ phone: { folder } }) {
  return [...readdirSync(folder, { recursive: true })].filter(name => {
    const path = join(folder, name);
    return statSync(path).isFile() && TRACES.test(readFileSync(path, 'latin1'));
  });
}

/** Searches the whole disk whenever a file is about to be deleted, so that a passing copy is found too. */
function watchDisk(rig) {
  const found = [];
  const { remove } = rig.files;
  rig.files.remove = path => {
    found.push(...filesWithTraces(rig));
    return remove(path);
  };
  return found;
}

test("locked notes move to another phone's lock without touching either disk in plain", async () => {
  const old = await withLockedSecrets();
  const fresh = await withLock('the new lock');
  const traces = [watchDisk(old), watchDisk(fresh)];
  const { bytes } = await old.backUp();

  expect(await fresh.restore(bytes)).toMatchObject({ added: 4 });
  expect(await fresh.restore(bytes)).toMatchObject({ added: 0 });
  expect(await fresh.everything()).toEqual(await old.everything());
  expect(traces).toEqual([[], []]);
});

test('they leave only encrypted, and neither leave nor arrive with the lock closed', async () => {
  const old = await withLockedSecrets();
  const { bytes, fileName } = await old.backUp();
  expect(await old.backUp(null).catch(faultOf)).toBe('mustBeEncrypted');
  await old.lock.close();
  expect(await old.backUp().catch(faultOf)).toBe('lockClosed');
  expect(old.folders.names()).toEqual([fileName]);

  const fresh = await openRig();
  expect(await fresh.restore(bytes).catch(faultOf)).toBe('lockClosed');
  expect(await fresh.notes()).toEqual([]);
});

test("a version from the backup is locked if the phone's is", async () => {
  const rig = await withLock('the only lock');
  const ids = await addSecrets(rig);
  const { bytes } = await rig.backUp();
  await rig.edit(ids[0], text('changed'));
  await rig.edit(ids[2], await rig.audio('changed'));
  await rig.lock.setLocked(ids, true);
  await tidy(rig);

  const traces = watchDisk(rig);
  expect(await rig.restore(bytes)).toMatchObject({ copies: 2, known: 2 });
  expect(await rig.store.notes.lockedIds()).toHaveLength(6);
  expect(traces).toEqual([]);
});

test("the phone's version is locked and scrubbed if the backup's is", async () => {
  const old = await withLock('the old lock');
  const ids = await addSecrets(old);
  const rig = await withLock('the new lock');
  await rig.restore((await old.backUp()).bytes);
  await rig.edit(ids[0], text(`${SECRET} jam`));
  expect(filesWithTraces(rig)).not.toEqual([]);

  await old.lock.setLocked(ids, true);
  expect(await rig.restore((await old.backUp()).bytes)).toMatchObject({
    copies: 1,
    known: 3,
  });
  await tidy(rig);
  expect((await rig.notes()).slice(1, 4)).toEqual((await old.notes()).slice(1));
  expect(await rig.store.notes.lockedIds()).toHaveLength(5);
  expect(filesWithTraces(rig)).toEqual([]);
});

test('a broken seal costs the backup only that note or recording', async () => {
  const old = await withLockedSecrets();
  const clip = join(old.phone.folder, clipPath(old.filesIn('audio')[0]));
  writeFileSync(clip, withFlippedBit(readFileSync(clip), 200_000));
  const database = await old.sql.open('notes.db');
  await database.query('UPDATE sealed SET body = zeroblob(50) WHERE note = 1');

  const { bytes, notes, leftOut } = await old.backUp();
  expect(leftOut.map(({ note, part }) => [note.title, part])).toEqual([
    ['Text', 'note'],
    ['Memo', 'recording'],
  ]);
  expect(notes).toBe(3);
  expect(await (await withLock('the new lock')).restore(bytes)).toMatchObject({
    added: 3,
  });
});

test('an imported note that has been locked does not come back in plain', async () => {
  const rig = await withLock('the only lock');
  await rig.lock.setLocked([(await rig.add('Text', text(SECRET))).id], true);
  await rig.lock.close();
  rig.clock.advance(DAY);
  const staging = await rig.stage('import');
  await staging.add(newNote({ title: 'Text', body: text(SECRET) }, NOW));
  expect(await staging.tally()).toMatchObject({ added: 0, known: 1 });
  await staging.close();
});
