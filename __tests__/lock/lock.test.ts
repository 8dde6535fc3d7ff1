import fc from 'fast-check';
import { createDecipheriv, scryptSync } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { readGuard } from '../../src/lock/guard';
import { NotesDamaged } from '../../src/lock/noteLocks';
import {
  groupsOf,
  newRecoveryCode,
  readRecoveryCode,
} from '../../src/lock/recoveryCode';
import { newNote } from '../../src/model/content';
import { MINUTE_MS } from '../../src/model/time';
import { duplicateNote } from '../../src/notebook/duplicate';
import { runNotebook } from '../../src/notebook/run';
import { LockClosed, SealBroken } from '../../src/ports/sealer';
import { StorageFull } from '../../src/store/errors';
import { fakeCrypto } from '../../test/fakes/crypto';
import { bytesIn } from '../../test/folder';
import {
  PASSPHRASE,
  RECORDING,
  SECRET_NOTES,
  tamper,
  tracesIn,
} from '../../test/lock';
import { createPhone } from '../../test/phone';

const OTHER = 'quite another passphrase';
const [DIARY, GIFTS, MEMO, MAP] = ['diary', 'gifts', 'memo', 'map'];
const ALL = [DIARY, GIFTS, MEMO, MAP];

async function idle() {
  for (let turn = 0; turn < 150; turn++) await setImmediate();
}

/** Counts every write to the database or a file, and lets one of them fail, or be the last that the process tries. */
function wireFaults(rig, services) {
  let dead = false;
  const guarded =
    call =>
    async (...args) => {
      if (!dead && --rig.fault.writesLeft === 0) {
        if (rig.fault.kind === 'failure') throw new Error('disk I/O error');
        dead = true;
        rig.fault.onDeath();
      }
      return dead ? new Promise(() => {}) : call(...args);
    };
  const { files, sql } = services;
  const { open } = sql;
  sql.open = async path => {
    const database = await open(path);
    return { ...database, batch: guarded(database.batch) };
  };
  services.files = {
    ...files,
    append: guarded(files.append),
    move: guarded(files.move),
    remove: guarded(files.remove),
  };
  rig.disk = files;
}

/** The notebook without its screens, with one note of each type. */
async function setUp({ on = true, locked = ALL } = {}) {
  const phone = createPhone();
  const rig = {
    phone,
    fault: { writesLeft: 0 },
    async launch() {
      wireFaults(rig, phone.services);
      const notebook = await phone.notebook();
      Object.assign(rig, phone.services, notebook, { notices: [] });
      rig.audio.notices.receive(notice => rig.notices.push(notice.kind));
      rig.stop = runNotebook(notebook);
      await idle();
    },
    async restart() {
      await phone.kill();
      rig.fault = { writesLeft: 0 };
      await rig.launch();
    },
    status: () => rig.lock.state.getState().status,
    body: async id => (await rig.store.notes.get(id)).body,
    clipAt: async id =>
      join(phone.folder, 'audio', (await rig.body(id)).clip.file),
    async sound(id) {
      const clip = await rig.vault.borrow(id, (await rig.body(id)).clip.file);
      const bytes = readFileSync(join(phone.folder, clip.path));
      await clip.release();
      return bytes.toString('latin1');
    },
    async scrub() {
      for (let round = 0; round < 3; round++) {
        await idle();
        rig.clock.advance(5000);
      }
      await idle();
    },
    async record(id) {
      const draft = await rig.drafts.open(id);
      await rig.audio.recording.start(draft);
      phone.services.audio.pass(3000);
      await draft.release();
    },
    /** Timers stand still meanwhile. */
    async leaveFor(ms) {
      rig.lifecycle.go('background');
      rig.clock.set(rig.clock.now() + ms);
      rig.lifecycle.go('foreground');
      const atOnce = rig.status();
      await idle();
      return atOnce;
    },
  };
  await rig.launch();
  await rig.files.append('audio/memo.m4a', RECORDING);
  await rig.store.notes.add(
    SECRET_NOTES.map((note, index) =>
      newNote({ ...note, id: ALL[index] }, rig.clock.now()),
    ),
  );
  if (on) {
    const fresh = await rig.lock.prepare(PASSPHRASE);
    await fresh.turnOn();
    rig.code = fresh.recoveryCode;
    await rig.lock.setLocked(locked, true);
    await idle();
  }
  return rig;
}

async function expectAllReadable(rig) {
  for (const [index, { body }] of SECRET_NOTES.entries()) {
    const expected = body.clip
      ? { ...body, clip: { ...body.clip, file: expect.any(String) } }
      : body;
    expect(await rig.body(ALL[index])).toEqual(expected);
  }
  expect((await rig.sound(MEMO)) === RECORDING.toString('latin1')).toBe(true);
}

const typeInto = (draft, text) => draft.edit(body => ({ ...body, text }));

describe('locking', () => {
  test('a byte search of every file finds no trace of a locked note', async () => {
    const rig = await setUp({ locked: [] });
    const draft = await rig.drafts.open(DIARY);
    typeInto(draft, 'zqlater');
    await draft.release();
    expect(tracesIn(rig.phone)).toHaveLength(8);

    await rig.lock.setLocked(ALL, true);
    await rig.scrub();
    expect(tracesIn(rig.phone)).toEqual([]);
    expect(bytesIn(rig.phone.folder)).not.toContain(PASSPHRASE);
    expect(bytesIn(rig.phone.folder)).not.toContain(rig.code);
  });

  test('edits, a new recording and playing it leave no trace either', async () => {
    const rig = await setUp();
    await rig.scrub();
    const draft = await rig.drafts.open(DIARY);
    typeInto(draft, 'zqlater');
    await draft.release();
    await rig.record(MEMO);
    await rig.audio.recording.stop();
    const playback = rig.audio.playback(MEMO, (await rig.body(MEMO)).clip);
    await playback.play();
    expect(playback.state.getState().playing).toBe(true);
    await playback.stop();
    expect(tracesIn(rig.phone)).toEqual([]);

    await playback.play();
    await rig.lock.close();
    expect(tracesIn(rig.phone)).toEqual([]);
  });

  test('only the title is listed and searched, and a reminder loses even that', async () => {
    const rig = await setUp({ locked: [] });
    await rig.reminders.set(DIARY, { at: rig.clock.now() + 5 * MINUTE_MS });
    await rig.lock.setLocked(ALL, true);
    await idle();
    const find = search =>
      rig.store.listing.page({ shelf: 'notes', sort: 'title', search });
    expect((await find('zq')).notes).toEqual([]);
    expect((await find('diary')).notes).toMatchObject([{ preview: null }]);
    expect(await rig.store.listing.thumbnail(MAP)).toBeNull();
    expect(rig.alarms.armed()).toMatchObject([
      { title: 'You have a reminder' },
    ]);
  });

  test('a duplicate stays locked, with a recording of its own', async () => {
    const rig = await setUp();
    await duplicateNote(rig, MEMO, title => `${title} copy`);
    await rig.store.notes.remove(ALL);
    await rig.scrub();
    const [copy] = await rig.store.notes.lockedIds();
    expect(await rig.sound(copy)).toContain('zqvoice');
    expect(tracesIn(rig.phone)).toEqual([]);
  });

  test('turning the lock off unlocks archived and trashed notes too', async () => {
    const rig = await setUp();
    const trashedAt = new Date(rig.clock.now()).toISOString();
    await rig.store.notes.file([DIARY], { archived: true });
    await rig.store.notes.file([MEMO], { trashedAt });
    await rig.lock.setGuardsApp(true);
    await rig.lock.turnOff();
    await rig.restart();
    expect(rig.lock.state.getState()).toMatchObject({
      status: 'off',
      guardsApp: false,
    });
    await expectAllReadable(rig);
  });

  test('a recording with no room for its copy is refused, and one with no file is no obstacle', async () => {
    const rig = await setUp({ locked: [] });
    rig.disk.room = 1000;
    await expect(rig.lock.setLocked([MEMO], true)).rejects.toThrow(StorageFull);
    rmSync(await rig.clipAt(MEMO));
    await rig.lock.setLocked([MEMO], true);
    await rig.lock.turnOff();
    expect(rig.status()).toBe('off');
  });

  test('changes wait for a running backup, and need the lock open', async () => {
    const rig = await setUp();
    const release = await rig.gate.acquire();
    const unlocking = rig.lock.setLocked([DIARY], false);
    await rig.lock.close();
    expect(await rig.store.notes.lockedIds()).toContain(DIARY);
    await expect(rig.lock.turnOff()).rejects.toThrow(LockClosed);
    await expect(rig.lock.changePassphrase(OTHER)).rejects.toThrow(LockClosed);
    await expect(rig.lock.setGuardsApp(false)).rejects.toThrow(LockClosed);
    release();
    await unlocking;
    expect((await rig.body(DIARY)).text).toContain('zqtext');
    await expect(rig.body(GIFTS)).rejects.toThrow(LockClosed);
  });
});

describe('the passphrase and the recovery code', () => {
  test("the files and the passphrase are all it takes, whatever became of the phone's own screen lock", async () => {
    const rig = await setUp();
    await rig.restart();
    await expect(rig.body(DIARY)).rejects.toThrow(LockClosed);
    rig.sql.log.length = 0;
    expect(await rig.lock.open(OTHER)).toBe(false);
    expect(await rig.lock.recover(PASSPHRASE)).toBe(false);
    expect([rig.status(), rig.sql.log]).toEqual(['closed', []]);
    expect(await rig.lock.open(PASSPHRASE)).toBe(true);
    await expectAllReadable(rig);
  });

  test('the documented format opens with nothing but OpenSSL', async () => {
    const rig = await setUp({ locked: [DIARY, MEMO] });
    const open = (key, bytes, owner) => {
      const nonce = bytes.subarray(0, 12);
      const cipher = createDecipheriv('chacha20-poly1305', key, nonce);
      cipher.setAAD(Buffer.from(owner)).setAuthTag(bytes.subarray(-16));
      return Buffer.concat([
        cipher.update(bytes.subarray(12, -16)),
        cipher.final(),
      ]);
    };
    const { salt, workFactor, key } = (await rig.store.memo('lock').get())
      .passphrase;
    const wrapping = scryptSync(PASSPHRASE, Buffer.from(salt, 'base64'), 32, {
      N: 2 ** workFactor,
    });
    const lockKey = open(wrapping, Buffer.from(key, 'base64'), 'lock key');
    const [{ body }] = await tamper(rig.phone, 'SELECT body FROM sealed');
    expect(JSON.parse(open(lockKey, Buffer.from(body), DIARY))).toEqual(
      SECRET_NOTES[0].body,
    );

    const clip = readFileSync(await rig.clipAt(MEMO));
    const owner = `recording ${(await rig.body(MEMO)).clip.file}`;
    const clipKey = open(lockKey, clip.subarray(0, 60), owner);
    const first = Buffer.concat([Buffer.alloc(12), clip.subarray(60, 65_612)]);
    expect(open(clipKey, first, '').equals(RECORDING.subarray(0, 65_536))).toBe(
      true,
    );
  });

  test('a new passphrase re-wraps the key only, and the old wrapping leaves the files', async () => {
    const rig = await setUp();
    const before = await rig.store.memo('lock').get();
    await rig.scrub();
    rig.sql.log.length = 0;
    await rig.lock.changePassphrase(OTHER);
    expect(rig.sql.log.filter(({ sql }) => /sealed/.test(sql))).toEqual([]);
    expect(await rig.store.upkeep.scrubOwed()).toBe(true);
    await rig.scrub();
    expect(bytesIn(rig.phone.folder)).not.toContain(before.passphrase.key);

    await rig.restart();
    expect(await rig.lock.open(PASSPHRASE)).toBe(false);
    expect(await rig.lock.recover(rig.code)).toBe(true);
    expect(await rig.lock.open(OTHER)).toBe(true);
    const code = await rig.lock.replaceRecoveryCode();
    expect(await rig.lock.recover(rig.code)).toBe(false);
    expect(await rig.lock.recover(code)).toBe(true);
    await expectAllReadable(rig);
  });

  test.each([
    ['caf\u00e9 au lait', 'cafe\u0301 au lait'],
    ['\ud55c\uae00 pass', '\u1112\u1161\u11ab\u1100\u1173\u11af pass'],
    ['\uff50\uff41\uff53\uff53\u3000word', 'pass word'],
  ])('%s opens in another Unicode form', async (chosen, typed) => {
    const { lock } = await setUp({ locked: [] });
    await lock.changePassphrase(chosen);
    expect(await lock.open(typed)).toBe(true);
    expect(await lock.open(typed.toUpperCase())).toBe(false);
  });

  test('a recovery code survives case, spacing and look-alikes', () => {
    const crypto = fakeCrypto();
    const alike = {
      0: 'oOD\u043e\u0660',
      1: 'lIi',
      2: 'z',
      5: 'sS',
      6: 'G',
      8: 'B',
      V: 'u',
      C: '\u0441',
      A: '\uff41',
    };
    const spacing = fc.constantFrom('', ' ', '-', ' \u2013 ', '\n', '\u200f');
    fc.assert(
      fc.property(fc.nat(), spacing, (pick, gap) => {
        const code = newRecoveryCode(crypto);
        const typed = [...groupsOf(code).join(gap)].map(
          symbol =>
            alike[symbol]?.[pick % alike[symbol].length] ??
            symbol.toLowerCase(),
        );
        expect(code).toMatch(/^[0-9A-Z]{24}$/);
        expect(readRecoveryCode(` ${typed.join('')} `)).toBe(code);
      }),
      { seed: 10 },
    );
  });

  test('a second lock never replaces the first, even one whose record is damaged', async () => {
    const rig = await setUp();
    const second = async () => (await rig.lock.prepare(OTHER)).turnOn();
    await expect(second()).rejects.toThrow('on already');
    for (const value of [
      '{"pass',
      '{"passphrase":{"workFactor":40,"salt":"","key":""}}',
    ]) {
      await tamper(
        rig.phone,
        "UPDATE memos SET value = ? WHERE key = 'lock'",
        value,
      );
      await rig.restart();
      await expect(rig.lock.open(PASSPHRASE)).rejects.toThrow(SealBroken);
      await expect(second()).rejects.toThrow('on already');
    }
  });
});

describe('tampering', () => {
  const WHERE = `WHERE note = (SELECT k FROM notes WHERE id = '${DIARY}')`;

  test.each([
    ['cut short', 'substr(body, 1, 40)'],
    ['cut inside its nonce', 'substr(body, 1, 5)'],
    ['zeroed', 'zeroblob(length(body))'],
    [
      "swapped for another note's",
      '(SELECT body FROM sealed ORDER BY note DESC)',
    ],
  ])('a body that is %s is refused and never overwritten', async (_, body) => {
    const rig = await setUp();
    const stored = () =>
      tamper(rig.phone, `SELECT hex(body) FROM sealed ${WHERE}`);
    await tamper(rig.phone, `UPDATE sealed SET body = ${body} ${WHERE}`);
    const before = await stored();
    await expect(rig.drafts.open(DIARY)).rejects.toThrow(SealBroken);
    await expect(rig.lock.turnOff()).rejects.toThrow(NotesDamaged);
    expect([rig.status(), await stored()]).toEqual(['open', before]);

    await rig.store.notes.remove([DIARY]);
    await rig.lock.turnOff();
    expect(rig.status()).toBe('off');
  });

  test.each([
    [
      'a flipped bit',
      bytes => bytes.map((byte, at) => (at === 70_000 ? byte ^ 1 : byte)),
    ],
    ['its last chunk gone', bytes => bytes.subarray(0, 60 + 2 * 65_552)],
    ['no content', bytes => bytes.subarray(0, 0)],
  ])(
    'a recording with %s is refused, and no part of it is left in the open',
    async (_, damage) => {
      const rig = await setUp();
      const path = await rig.clipAt(MEMO);
      writeFileSync(path, damage(readFileSync(path)));
      await expect(rig.sound(MEMO)).rejects.toThrow(SealBroken);
      await expect(rig.lock.setLocked([MEMO], false)).rejects.toThrow(
        SealBroken,
      );
      await rig.scrub();
      expect([await rig.clipAt(MEMO), tracesIn(rig.phone)]).toEqual([path, []]);
    },
  );
});

test("a recording that was swapped for another note's is refused", async () => {
  const rig = await setUp({ locked: [MEMO] });
  await duplicateNote(rig, MEMO, title => title);
  const copy = (await rig.store.notes.lockedIds()).find(id => id !== MEMO);
  writeFileSync(await rig.clipAt(MEMO), readFileSync(await rig.clipAt(copy)));
  await expect(rig.sound(MEMO)).rejects.toThrow(SealBroken);
  expect(await rig.sound(copy)).toContain('zqvoice');
});

test('the guard outside the database follows the lock, and a launch mends it', async () => {
  const rig = await setUp({ locked: [] });
  const admitted = async () => {
    const guard = await readGuard(rig);
    const secrets = [PASSPHRASE, OTHER, rig.code.toLowerCase()];
    return guard && Promise.all(secrets.map(guard.admits));
  };
  expect(await admitted()).toBeNull();
  await rig.lock.setGuardsApp(true);
  expect(await admitted()).toEqual([true, false, true]);
  await rig.lock.changePassphrase(OTHER);
  expect(await admitted()).toEqual([false, true, true]);

  writeFileSync(join(rig.phone.folder, 'guard.json'), '{"pass');
  await rig.restart();
  expect(await admitted()).toEqual([false, true, true]);
  await rig.lock.open(OTHER);
  await rig.lock.turnOff();
  expect(await rig.files.size('guard.json')).toBeNull();
});

describe('the key', () => {
  test.each([
    ['stays for 59 seconds', 59_000, 'open'],
    ['goes after a minute', MINUTE_MS, 'closed'],
    ['goes when the clock was put back', -10_000, 'closed'],
    ['stays when the network nudged the clock', -500, 'open'],
  ])('%s in the background', async (_, ms, status) => {
    const rig = await setUp({ locked: [DIARY] });
    expect(await rig.leaveFor(ms)).toBe(status);
    const readable = await rig.body(DIARY).then(Boolean, () => false);
    expect(readable).toBe(status === 'open');
  });

  test('goes when the clock was put back to just after leaving, or without a return where timers run', async () => {
    const { clock, lifecycle, lock, status } = await setUp({ locked: [] });
    const left = clock.now();
    lifecycle.go('background');
    clock.advance(30_000);
    clock.set(left + 5000);
    lifecycle.go('foreground');
    expect(status()).toBe('closed');

    await lock.open(PASSPHRASE);
    lifecycle.go('background');
    clock.advance(MINUTE_MS);
    expect(status()).toBe('closed');
  });

  test("outlasts a stay in the app's own picker, but not one that was abandoned", async () => {
    const rig = await setUp({ locked: [] });
    const stay = ms =>
      rig.lock.errand(async () => {
        rig.lifecycle.go('background');
        rig.clock.set(rig.clock.now() + ms);
      });
    await stay(4 * MINUTE_MS);
    rig.lifecycle.go('foreground');
    expect(rig.status()).toBe('open');
    await stay(60 * MINUTE_MS);
    expect(rig.status()).toBe('closed');
  });

  test('goes when Android ends the screen and keeps the process', async () => {
    const rig = await setUp();
    rig.stop();
    await idle();
    await expect(rig.body(DIARY)).rejects.toThrow(LockClosed);
  });

  test('is not taken from a passphrase that was sent just before a long absence', async () => {
    const rig = await setUp({ locked: [] });
    await rig.lock.close();
    await Promise.all([
      rig.lock.open(PASSPHRASE),
      rig.leaveFor(60 * MINUTE_MS),
    ]);
    expect(rig.status()).toBe('closed');
  });

  test('dropping it saves what is pending, and clears the body and the undo history', async () => {
    const rig = await setUp({ locked: [DIARY] });
    const [draft, plain] = [
      await rig.drafts.open(DIARY),
      await rig.drafts.open(GIFTS),
    ];
    typeInto(draft, 'zqlater');
    plain.setTitle('Presents');
    await rig.lock.close();
    draft.undo();
    expect(JSON.stringify([draft, draft.state.getState()])).not.toContain('zq');
    expect(plain.state.getState().canUndo).toBe(true);
    await expect(rig.drafts.read(DIARY)).rejects.toThrow(LockClosed);
    await draft.release();

    await rig.restart();
    await rig.lock.open(PASSPHRASE);
    expect((await rig.body(DIARY)).text).toBe('zqlater');
  });

  test('a new, untitled note outlives the dropping of the key', async () => {
    const rig = await setUp({ locked: [] });
    const draft = rig.drafts.create({ type: 'text' });
    typeInto(draft, 'zqlater');
    await draft.flush();
    await rig.lock.setLocked([draft.id], true);
    await rig.lock.close();
    await draft.release();
    await rig.lock.open(PASSPHRASE);
    expect((await rig.body(draft.id)).text).toBe('zqlater');
  });

  describe('with a draft that failed to save', () => {
    async function failAndClose() {
      const rig = await setUp();
      const draft = await rig.drafts.open(DIARY);
      rig.sql.full = true;
      typeInto(draft, 'zqlater');
      draft.setTitle('Journal');
      await draft.release();
      await rig.lock.close();
      expect(JSON.stringify([draft, draft.state.getState()])).not.toContain(
        'zq',
      );
      expect(() => rig.lock.sealer.seal(DIARY, RECORDING)).toThrow(LockClosed);
      expect(rig.drafts.failure.getState()).toBe('full');
      return rig;
    }

    async function expectStoredWithoutKey(rig) {
      rig.sql.full = false;
      rig.clock.advance(30_000);
      await idle();
      expect(rig.drafts.anyOpen()).toBe(false);
      await rig.restart();
      await rig.lock.open(PASSPHRASE);
      expect(await rig.store.notes.get(DIARY)).toMatchObject({
        title: 'Journal',
        body: { text: 'zqlater' },
      });
    }

    test('it is stored later, without the key', async () => {
      await expectStoredWithoutKey(await failAndClose());
    });

    test('it comes back with the key while the disk is still full', async () => {
      const rig = await failAndClose();
      await rig.lock.open(PASSPHRASE);
      expect((await rig.drafts.read(DIARY)).body.text).toBe('zqlater');
      await expect(rig.lock.turnOff()).rejects.toThrow(StorageFull);
      await rig.lock.close();
      await expectStoredWithoutKey(rig);
    });
  });

  test.each([false, true])(
    'a recording under way is sealed first (full disk: %s)',
    async full => {
      const rig = await setUp();
      await rig.scrub();
      await rig.record(MEMO);
      rig.sql.full = full;
      await rig.lock.close();
      expect(tracesIn(rig.phone)).toEqual([]);
      rig.sql.full = false;
      rig.clock.advance(30_000);
      await idle();
      await rig.lock.open(PASSPHRASE);
      expect(await rig.sound(MEMO)).toMatch(/moov 3000$/);
      expect(await rig.files.list('audio')).toHaveLength(1);
    },
  );

  test('any run of edits, faults, locking and closing keeps the last word', async () => {
    const steps = [
      'type',
      'leave',
      'fill',
      'free',
      'lock',
      'unlock',
      'close',
      'open',
      'wait',
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...steps), { minLength: 10, maxLength: 30 }),
        async run => {
          const rig = await setUp({ locked: [DIARY] });
          let { text } = SECRET_NOTES[0].body;
          const held = [];
          const actions = {
            async type(index) {
              held.push(await rig.drafts.open(DIARY));
              typeInto(held.at(-1), (text = `zqlater ${index}`));
            },
            leave: () =>
              Promise.all(held.splice(0).map(draft => draft.release())),
            fill: async () => (rig.sql.full = true),
            free: async () => (rig.sql.full = false),
            lock: () => rig.lock.setLocked([DIARY], true),
            unlock: () => rig.lock.setLocked([DIARY], false),
            close: () => rig.lock.close(),
            open: () => rig.lock.open(PASSPHRASE),
            wait: async () => rig.clock.advance(5000),
          };
          for (const [index, step] of [
            ...run,
            'close',
            'free',
            'leave',
          ].entries()) {
            await actions[step](index).catch(error => {
              if (!(
                error instanceof LockClosed || error instanceof StorageFull
              ))
                throw error;
            });
          }
          expect(await rig.drafts.flushAll()).toBe(true);
          await rig.lock.open(PASSPHRASE);
          expect((await rig.body(DIARY)).text).toBe(text);
          await rig.phone.dispose();
        },
      ),
      { seed: 10, numRuns: 40 },
    );
  });
});

describe.each(['failure', 'kill'])('a %s at each write', kind => {
  /** Runs `action` on a fresh phone for every write that it makes, and then restarts that phone. */
  async function atEachWrite(arrange, action, check) {
    for (let nth = 1; ; nth++) {
      const rig = await arrange();
      await new Promise(onDeath => {
        rig.fault = { kind, writesLeft: nth, onDeath };
        action(rig).then(onDeath, onDeath);
      });
      await idle();
      const struck = rig.fault.writesLeft <= 0;
      await rig.restart();
      await check(rig);
      await rig.phone.dispose();
      if (!struck) return expect(nth).toBeGreaterThan(1);
    }
  }

  test.each([
    [
      'setting up',
      { on: false },
      async ({ lock }) => (await lock.prepare(PASSPHRASE)).turnOn(),
    ],
    ['locking', { locked: [] }, ({ lock }) => lock.setLocked(ALL, true)],
    ['unlocking', {}, ({ lock }) => lock.setLocked(ALL, false)],
    ['changing the passphrase', {}, ({ lock }) => lock.changePassphrase(OTHER)],
    ['turning off', {}, ({ lock }) => lock.turnOff()],
  ])('of %s leaves every note readable', (_, options, action) =>
    atEachWrite(
      () => setUp(options),
      action,
      async rig => {
        const locked = await rig.store.notes.lockedIds();
        expect(tracesIn(rig.phone).includes('zqvoice')).toBe(
          !locked.includes(MEMO),
        );
        if (rig.status() !== 'off') {
          expect(
            (await rig.lock.open(PASSPHRASE)) || (await rig.lock.open(OTHER)),
          ).toBe(true);
          await idle();
        }
        await expectAllReadable(rig);
        expect(await rig.files.list('audio')).toHaveLength(1);
        expect(rig.notices).toEqual([]);
      },
    ),
  );

  test('of storing a locked recording keeps it, sealed and only once', () =>
    atEachWrite(
      async () => {
        const rig = await setUp({ locked: [MEMO] });
        await rig.record(MEMO);
        return rig;
      },
      ({ audio }) => audio.recording.stop(),
      async rig => {
        await rig.lock.open(PASSPHRASE);
        await idle();
        const ids = await rig.store.notes.lockedIds();
        const sounds = await Promise.all(ids.map(rig.sound));
        expect(sounds.filter(sound => /moov 3000$/.test(sound))).toHaveLength(
          1,
        );
        expect(await rig.files.list('audio')).toHaveLength(ids.length);
        expect(tracesIn(rig.phone)).not.toContain('mdat ');
      },
    ));
});

test('a set-up that fails or is abandoned leaves the lock off', async () => {
  const rig = await setUp({ on: false });
  const fresh = await rig.lock.prepare(PASSPHRASE);
  rig.sql.failWrite(1);
  await expect(fresh.turnOn()).rejects.toThrow(StorageFull);
  expect(rig.status()).toBe('off');
  await expectAllReadable(rig);
  await fresh.turnOn();
  expect(rig.status()).toBe('open');
});

test('a sealed file that no note holds waits for the key, and becomes a locked note', async () => {
  const rig = await setUp({ locked: [MEMO] });
  const stray = await rig.clipAt(MEMO);
  const bytes = readFileSync(stray);
  await rig.store.notes.remove([MEMO]);
  await idle();
  writeFileSync(stray, bytes);
  await rig.restart();
  expect(rig.notices).toEqual([]);
  await rig.lock.open(PASSPHRASE);
  await idle();
  const found = (await rig.store.notes.lockedIds()).find(id => id !== MEMO);
  expect(rig.notices).toEqual(['recovered']);
  await rig.lock.turnOff();
  expect(await rig.sound(found)).toContain('zqvoice');
});
