import { Mutex } from 'async-mutex';
import fc from 'fast-check';
import { createAudio } from '../../src/audio';
import { levelOf, outline, resample } from '../../src/audio/levels';
import { createPlainVault } from '../../src/audio/vault';
import { createDrafts } from '../../src/editing/drafts';
import { createI18n } from '../../src/i18n';
import { clipPath } from '../../src/model/paths';
import { MINUTE_MS } from '../../src/model/time';
import { openStore } from '../../src/store/open';
import { fakeAudio } from '../../test/fakes/audio';
import { fakeClock } from '../../test/fakes/clock';
import { fakeDisplay } from '../../test/fakes/display';
import { fakeFiles } from '../../test/fakes/files';
import { fakeLifecycle } from '../../test/fakes/lifecycle';
import { playable } from '../../test/fakes/sound';
import { fakeSql } from '../../test/fakes/sql';
import { makeFolder, removeFolder } from '../../test/folder';

const { t } = createI18n('en');
const rigs = [];

/** The audio rules on a real store and real files, with one new audio note open. */
async function setUp({ os = 'android', vault = {} } = {}) {
  const root = makeFolder();
  const files = fakeFiles(root);
  const busy = new Set();
  let run = 0;

  /** Tracks a port's calls, and leaves those of a killed run hanging. */
  function watched(port, names) {
    const own = run;
    const watch =
      name =>
      async (...args) => {
        if (own !== run) return new Promise(() => {});
        const call = port[name](...args);
        busy.add(call);
        return call.finally(() => busy.delete(call));
      };
    return {
      ...port,
      ...Object.fromEntries(names.map(name => [name, watch(name)])),
    };
  }

  const rig = {
    root,
    files,
    async launch() {
      const clock = fakeClock();
      const lifecycle = fakeLifecycle();
      const sql = fakeSql(root);
      const open = async path =>
        watched(await sql.open(path), ['query', 'batch']);
      const store = await openStore({ sql: { ...sql, open }, clock });
      const drafts = createDrafts(store.notes, clock);
      const ports = {
        clock,
        lifecycle,
        files: watched(files, [
          'list',
          'size',
          'read',
          'append',
          'remove',
          'freeBytes',
        ]),
      };
      const phone = fakeAudio(ports, os);
      const display = fakeDisplay();
      const audio = createAudio({
        ...ports,
        devices: phone,
        display,
        store,
        drafts,
        vault: { ...createPlainVault(files), ...vault },
        gate: new Mutex(),
        onErrand: () => rig.onErrand,
        t,
      });
      const { recording } = audio;
      const notices = [];
      audio.notices.receive(notice => notices.push(notice));
      Object.assign(rig, {
        clock,
        lifecycle,
        sql,
        store,
        drafts,
        phone,
        display,
        audio,
        recording,
        notices,
      });
      audio.run();
      await rig.settle();
    },
    async settle() {
      do {
        await Promise.allSettled([...busy]);
        await new Promise(setImmediate);
      } while (busy.size > 0);
    },
    async kill() {
      run += 1;
      await rig.settle();
      await rig.sql.kill();
    },
    async restart() {
      await rig.kill();
      await rig.launch();
    },
    async record(ms) {
      await rig.recording.start(rig.draft);
      rig.phone.pass(ms);
      await rig.settle();
    },
    async stop() {
      await rig.recording.stop();
      await rig.settle();
    },
    async storeClip(ms = 5000) {
      await rig.record(ms);
      await rig.stop();
      return rig.clip();
    },
    state: () => rig.recording.state.getState(),
    clip: async (id = rig.draft.id) =>
      (await rig.store.notes.get(id))?.body.clip,
    onDisk: () => files.list('audio'),
    deleteNote: () =>
      rig.drafts.remove([rig.draft.id], () =>
        rig.store.notes.remove([rig.draft.id]),
      ),
  };
  await rig.launch();
  rig.draft = rig.drafts.create({ type: 'audio' });
  rigs.push(rig);
  return rig;
}

async function tearDown() {
  for (const rig of rigs.splice(0)) {
    await rig.kill();
    removeFolder(rig.root);
  }
}

afterEach(tearDown);

function expectAtRest({ phone, display, state }) {
  expect(state().phase).toBe('idle');
  expect(phone).toMatchObject({
    hasFocus: false,
    sound: { recorder: null, player: null, ticking: false, leakedRecorders: 0 },
  });
  expect(display.keptOn).toBe(false);
}

async function expectOnlyClip(rig, clip) {
  expect(await rig.clip()).toEqual(clip);
  expect(await rig.onDisk()).toEqual([clip.file]);
}

describe.each(['android', 'ios'])('recording on %s', os => {
  test('asks for the microphone on the Record tap, and its dialog stops nothing', async () => {
    const rig = await setUp({ os });
    expect(rig.phone.requests).toBe(0);
    await rig.record(5000);
    expect(rig.phone.requests).toBe(1);
    expect(rig.state()).toMatchObject({ phase: 'recording', elapsedMs: 5000 });
    expect(rig.phone.sound.recorder).toMatchObject({
      path: expect.stringMatching(/^\/data\/notebook\/audio\/[\w-]+\.m4a$/),
      format: { AudioChannels: 1, AudioEncodingBitRate: 64_000 },
    });
  });

  test('stores the length and the loudness, without the paused time', async () => {
    const rig = await setUp({ os });
    await rig.record(2000);
    await rig.recording.pause();
    rig.phone.pass(MINUTE_MS);
    await rig.recording.resume();
    rig.phone.pass(1000, -160);
    await rig.stop();
    expect(await rig.clip()).toMatchObject({
      durationMs: 3000,
      waveform: [...Array(20).fill(64), ...Array(10).fill(0)],
    });
    expect(rig.notices).toEqual([]);
    expectAtRest(rig);
  });

  const cuts = {
    background: rig => rig.lifecycle.go('background'),
    call: rig => rig.phone.ring(),
    left: rig => [rig.draft.release(), rig.recording.leave(rig.draft.id)],
  };

  test.each(
    Object.keys(cuts).flatMap(reason => [
      [reason, 'recording'],
      [reason, 'paused'],
    ]),
  )('keeps the clip and says why on "%s" while %s', async (reason, phase) => {
    const rig = await setUp({ os });
    await rig.record(4000);
    if (phase === 'paused') await rig.recording.pause();
    cuts[reason](rig);
    await rig.settle();
    expect(await rig.clip()).toMatchObject({ durationMs: 4000 });
    expect(rig.notices).toMatchObject([{ kind: 'stopped', reason }]);
    expectAtRest(rig);
  });

  test("goes on behind the app's own dialog, until the user leaves from it", async () => {
    const rig = await setUp({ os });
    await rig.record(2000);
    rig.onErrand = true;
    if (os === 'android') rig.lifecycle.go('background');
    await rig.settle();
    rig.phone.pass(3000);
    rig.phone.leaveDialog();
    await rig.settle();
    expect(await rig.clip()).toMatchObject({ durationMs: 5000 });
    expect(rig.notices).toMatchObject([{ reason: 'background' }]);
    expectAtRest(rig);
  });

  test('stops at 60 minutes', async () => {
    const rig = await setUp({ os });
    await rig.record(60 * MINUTE_MS - 100);
    expect(rig.state().phase).toBe('recording');
    rig.phone.pass(100);
    await rig.settle();
    const clip = await rig.clip();
    expect(clip.durationMs).toBe(60 * MINUTE_MS);
    expect(clip.waveform).toHaveLength(96);
    expect(rig.notices).toMatchObject([{ reason: 'limit' }]);
    expectAtRest(rig);
  });

  test('double taps make one take and one clip', async () => {
    const rig = await setUp({ os });
    const { recording, draft } = rig;
    await Promise.all([
      recording.start(draft),
      recording.start(draft),
      recording.stop(),
    ]);
    rig.phone.pass(200);
    await recording.stop();
    rig.phone.pass(1800);
    await Promise.all([recording.pause(), recording.pause()]);
    await Promise.all([recording.resume(), recording.resume()]);
    await Promise.all([recording.stop(), recording.stop()]);
    expect(await rig.clip()).toMatchObject({ durationMs: 2000 });
    expect(await rig.onDisk()).toHaveLength(1);
    expect(rig.phone.requests).toBe(1);
    expectAtRest(rig);
  });

  test('a disk that fills all at once costs the take but not the old clip', async () => {
    const rig = await setUp({ os });
    const old = await rig.storeClip();
    await rig.record(2000);
    rig.files.room = 0;
    await rig.stop();
    await expectOnlyClip(rig, old);
    expect(rig.notices).toEqual([{ kind: 'failed' }]);
    expectAtRest(rig);
  });
});

describe('recording', () => {
  test('the screen stays on for five minutes, and locking it by hand keeps the clip and says why', async () => {
    const rig = await setUp();
    await rig.record(5 * MINUTE_MS);
    expect(rig.display.keptOn).toBe(true);
    rig.lifecycle.go('background');
    await rig.settle();
    expect(await rig.clip()).toMatchObject({ durationMs: 5 * MINUTE_MS });
    expect(rig.notices).toMatchObject([{ reason: 'background' }]);
    expectAtRest(rig);
  });

  test.each([120, -120])(
    'ignores the clock moving by %i minutes',
    async minutes => {
      const rig = await setUp();
      await rig.record(2000);
      rig.phone.sound.recorder.skew = minutes * MINUTE_MS;
      rig.phone.pass(2000);
      await rig.settle();
      expect(rig.state()).toMatchObject({
        phase: 'recording',
        elapsedMs: 4000,
      });
    },
  );

  test('stops at the limit even when the ticks have stalled', async () => {
    const rig = await setUp();
    await rig.record(MINUTE_MS);
    rig.phone.sound.ticking = false;
    rig.phone.pass(59 * MINUTE_MS);
    await rig.settle();
    expect(await rig.clip()).toMatchObject({ durationMs: 60 * MINUTE_MS });
  });

  test('stops while there is still room to finish the file', async () => {
    const rig = await setUp();
    await rig.record(5000);
    rig.files.room = 1_000_000;
    rig.phone.pass(5000);
    await rig.settle();
    expect(await rig.clip()).toMatchObject({ durationMs: 10_000 });
    expect(rig.notices).toMatchObject([{ reason: 'storage' }]);
  });

  test.each([
    [
      'denied access',
      'microphone',
      rig => (rig.phone.microphoneAllowed = false),
    ],
    ['a call', 'busy', rig => rig.phone.ring()],
    ['a nearly full disk', 'storage', rig => (rig.files.room = 1_000_000)],
    ['a full database', 'storage', rig => (rig.sql.full = true)],
    [
      'a broken recorder',
      'failed',
      rig => (rig.phone.sound.failNext = 'start'),
    ],
  ])('%s refuses a take and leaves the old clip', async (_, refusal, spoil) => {
    const rig = await setUp();
    const old = await rig.storeClip();
    spoil(rig);
    await rig.record(2000);
    expect(rig.state().refusal).toBe(refusal);
    await expectOnlyClip(rig, old);
    expectAtRest(rig);
  });

  test('leaving before access is granted never opens the microphone', async () => {
    const rig = await setUp();
    const start = jest.spyOn(rig.phone.recorder, 'start');
    await Promise.all([
      rig.recording.start(rig.draft),
      rig.recording.leave(rig.draft.id),
    ]);
    expect(start).not.toHaveBeenCalled();
    expect(rig.notices).toEqual([]);
    expectAtRest(rig);
  });

  test('going to the background while the recorder starts closes the microphone', async () => {
    const rig = await setUp();
    const release = rig.sql.hold(/loose_clips/);
    const starting = rig.recording.start(rig.draft);
    await new Promise(setImmediate);
    rig.lifecycle.go('background');
    release();
    await starting;
    expectAtRest(rig);
  });

  test('deleting a note removes its clip and the take in progress', async () => {
    const rig = await setUp();
    await rig.storeClip();
    await rig.record(2000);
    await rig.deleteNote();
    await rig.recording.leave(rig.draft.id);
    await rig.settle();
    expect(await rig.onDisk()).toEqual([]);
    expect(await rig.store.clips.discarded()).toEqual([]);
    expect(rig.notices).toEqual([]);
    expectAtRest(rig);
  });

  test('deleting a note removes a take that it failed to save', async () => {
    const rig = await setUp();
    await rig.record(2000);
    rig.sql.full = true;
    await rig.stop();
    rig.sql.full = false;
    await rig.deleteNote();
    await rig.settle();
    await rig.restart();
    expect(await rig.onDisk()).toEqual([]);
    expect(rig.notices).toEqual([]);
  });

  test('a file that cannot be deleted is swept at the next launch', async () => {
    const rig = await setUp();
    await rig.storeClip();
    jest.spyOn(rig.files, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
    await rig.deleteNote();
    await rig.settle();
    expect(await rig.onDisk()).toHaveLength(1);
    await rig.restart();
    expect(await rig.onDisk()).toEqual([]);
  });

  test('the note stores what the vault made of the take, and the take goes', async () => {
    async function keep(_, file) {
      await rig.files.copy(clipPath(file), clipPath(`${file}.sealed`));
      return `${file}.sealed`;
    }
    const rig = await setUp({ vault: { keep } });
    const clip = await rig.storeClip();
    expect(clip.file).toMatch(/\.sealed$/);
    await expectOnlyClip(rig, clip);
  });
});

describe('re-recording', () => {
  test('removes the old clip only once the new one is stored', async () => {
    const rig = await setUp();
    const old = await rig.storeClip();
    await rig.record(2000);
    rig.sql.full = true;
    await rig.stop();
    expect(await rig.clip()).toEqual(old);
    expect(await rig.onDisk()).toHaveLength(2);

    rig.sql.full = false;
    rig.clock.advance(MINUTE_MS);
    await rig.settle();
    expect(await rig.clip()).toMatchObject({ durationMs: 2000 });
    await expectOnlyClip(rig, await rig.clip());
  });

  test('a failed stop leaves the old clip', async () => {
    const rig = await setUp();
    const old = await rig.storeClip();
    await rig.record(2000);
    rig.phone.sound.failNext = 'stop';
    await rig.stop();
    await expectOnlyClip(rig, old);
    expect(rig.notices).toEqual([{ kind: 'failed' }]);
    expectAtRest(rig);
  });

  test('a take that plays despite a failed stop becomes a note beside the old one', async () => {
    const rig = await setUp();
    rig.draft.setTitle('Talk');
    const old = await rig.storeClip();
    await rig.record(2000);
    rig.phone.sound.failNext = 'stop after writing';
    await rig.stop();
    expect(await rig.clip()).toEqual(old);
    expect(await rig.store.notes.get(rig.notices[0].noteIds[0])).toMatchObject({
      title: 'Talk',
      body: { clip: { durationMs: 2000 } },
    });
  });

  test('a killed app leaves the old clip, and reports the take once', async () => {
    const rig = await setUp();
    const old = await rig.storeClip();
    await rig.record(2000);
    await rig.restart();
    await expectOnlyClip(rig, old);
    expect(rig.notices).toEqual([{ kind: 'unfinished' }]);
    await rig.restart();
    expect(rig.notices).toEqual([]);
  });
});

describe('launch', () => {
  test.each([
    ['its own note', 'Talk', 'Talk'],
    ['a new note', '', 'Recovered recording'],
  ])(
    'recovers a finished but unsaved take into %s',
    async (_, typed, title) => {
      const rig = await setUp();
      rig.draft.setTitle(typed);
      await rig.record(3000);
      rig.sql.full = true;
      await rig.stop();
      await rig.restart();
      const noteIds = await rig.store.listing.ids({
        shelf: 'notes',
        sort: 'title',
      });
      expect(rig.notices).toEqual([{ kind: 'recovered', noteIds }]);
      expect(await rig.store.notes.get(noteIds[0])).toMatchObject({
        title,
        body: { clip: { durationMs: 3000 } },
      });
    },
  );

  test('recovers unknown clips as notes, playable or not, and leaves other files alone', async () => {
    const rig = await setUp();
    await rig.files.append('audio/found.m4a', playable(7000));
    await rig.files.append('audio/foreign.3gp', Buffer.from('#!AMR'));
    await rig.files.append('audio/.nomedia', Buffer.from(''));
    await rig.restart();
    const clips = await Promise.all(
      rig.notices[0].noteIds.map(id => rig.clip(id)),
    );
    expect(clips.map(clip => [clip.file, clip.durationMs]).sort()).toEqual([
      ['foreign.3gp', 0],
      ['found.m4a', 7000],
    ]);
    await rig.restart();
    expect(rig.notices).toEqual([]);
    expect(await rig.onDisk()).toHaveLength(3);
  });
});

describe.each(['android', 'ios'])('playback on %s', os => {
  async function openPlayer(vault) {
    const rig = await setUp({ os, vault });
    const clip = await rig.storeClip(MINUTE_MS);
    const playback = rig.audio.playback(rig.draft.id, clip);
    const detach = playback.attach();
    await rig.settle();
    return { rig, clip, playback, detach, shown: playback.state.getState };
  }

  test('applies a seek and a speed chosen before the start, and rewinds at the end', async () => {
    const { rig, playback, shown } = await openPlayer();
    await playback.seek(30_000);
    await playback.changeSpeed();
    await Promise.all([playback.play(), playback.play()]);
    rig.phone.pass(2000);
    expect(shown()).toMatchObject({ playing: true, positionMs: 33_000 });
    rig.phone.pass(MINUTE_MS);
    await rig.settle();
    expect(shown()).toMatchObject({ playing: false, positionMs: 0 });
    expectAtRest(rig);
  });

  test('stays silent when the speed or the position changes during a pause', async () => {
    const { rig, playback, shown } = await openPlayer();
    await playback.play();
    rig.phone.pass(1000);
    await playback.pause();
    await playback.changeSpeed();
    await playback.changeSpeed();
    await playback.skip(10_000);
    expect(rig.phone).toMatchObject({
      hasFocus: false,
      sound: { player: { playing: false } },
    });
    await playback.play();
    rig.phone.pass(1000);
    expect(shown().positionMs).toBe(13_000);
  });

  test('keeps the screen on only while it plays', async () => {
    const { rig, playback } = await openPlayer();
    await playback.play();
    expect(rig.display.keptOn).toBe(true);
    await playback.pause();
    expect(rig.display.keptOn).toBe(false);
  });

  test('skips no further than either end', async () => {
    const { playback, shown } = await openPlayer();
    await playback.play();
    await playback.skip(-10_000);
    expect(shown()).toMatchObject({ playing: true, positionMs: 0 });
    await playback.skip(2 * MINUTE_MS);
    expect(shown()).toMatchObject({ playing: false, positionMs: MINUTE_MS });
    await playback.play();
    expect(shown()).toMatchObject({ playing: true, positionMs: 0 });
  });

  test.each([
    ['a call', ({ rig }) => rig.phone.ring()],
    ['the background', ({ rig }) => rig.lifecycle.go('background')],
    ['unplugging headphones', ({ rig }) => rig.phone.unplugHeadphones()],
    ['leaving', ({ detach }) => detach()],
  ])('%s stops it where it was, and gives the file back', async (_, cut) => {
    const release = jest.fn();
    const borrow = async (_id, file) => ({ path: clipPath(file), release });
    const player = await openPlayer({ borrow });
    await player.playback.play();
    player.rig.phone.pass(3000);
    cut(player);
    await player.rig.settle();
    expect(player.shown()).toMatchObject({ playing: false, positionMs: 3000 });
    expect(release).toHaveBeenCalledTimes(1);
    expectAtRest(player.rig);
  });

  test('tells a call, a missing file and a damaged one apart', async () => {
    const { rig, clip, playback, shown } = await openPlayer();
    rig.phone.ring();
    await playback.play();
    expect(shown().fault).toBe('busy');
    rig.phone.onCall = false;
    await rig.files.remove(clipPath(clip.file));
    await playback.play();
    expect(shown().fault).toBe('missing');
    await rig.files.append(clipPath(clip.file), Buffer.from('noise'));
    await playback.play();
    expect(shown()).toMatchObject({ playing: false, fault: 'unplayable' });
    expectAtRest(rig);
  });
});

describe('properties', () => {
  const EVENTS = {
    start: rig => rig.recording.start(rig.draft),
    record: rig =>
      rig.recording.start(rig.draft).then(() => rig.phone.pass(1500)),
    stop: rig => rig.recording.stop(),
    pause: rig => rig.recording.pause(),
    resume: rig => rig.recording.resume(),
    wait: rig => rig.phone.pass(6000),
    leave: rig => rig.recording.leave(rig.draft.id),
    background: rig => rig.lifecycle.go('background'),
    foreground: rig => rig.lifecycle.go('foreground'),
    call(rig) {
      rig.phone.ring();
      rig.phone.onCall = false;
    },
    failStart: rig => (rig.phone.sound.failNext = 'start'),
    failStop: rig => (rig.phone.sound.failNext = 'stop'),
    failLate: rig => (rig.phone.sound.failNext = 'stop after writing'),
    failWrite: rig => rig.sql.failWrite(1),
    toggleDisk(rig) {
      rig.sql.full = rig.files.room > 0;
      rig.files.room = rig.sql.full ? 0 : Number.MAX_SAFE_INTEGER;
    },
  };
  const step = fc.record({
    event: fc.oneof(
      fc.constantFrom('record', 'stop'),
      fc.constantFrom('kill', ...Object.keys(EVENTS)),
    ),
    /** How far the event gets before the next one: some turns of the event loop, or all the way. */
    turns: fc.option(fc.nat(12), { freq: 2 }),
  });

  test('no run of events, faults and kills loses a stored clip or strands a file', async () => {
    let replacements = 0;
    await fc.assert(
      fc
        .asyncProperty(
          fc.constantFrom('android', 'ios'),
          fc.array(step, { minLength: 10, maxLength: 30 }),
          async (os, steps) => {
            const rig = await setUp({ os });
            let stored = await rig.storeClip();
            const { remove } = rig.files;
            const removed = [];
            rig.files.remove = path => (removed.push(path), remove(path));

            for (const { event, turns } of steps) {
              if (event === 'kill') {
                await rig.restart();
                rig.draft = await rig.drafts.open(rig.draft.id);
              } else EVENTS[event](rig);
              for (let turn = 0; turn < turns; turn++)
                await new Promise(setImmediate);
              if (turns !== null) continue;

              await rig.settle();
              const clip = await rig.clip();
              expect(removed).not.toContain(clipPath(clip.file));
              expect(await rig.phone.durationOf(clipPath(clip.file))).toBe(
                clip.durationMs,
              );
              if (clip.file !== stored.file) replacements += 1;
              stored = clip;
              if (rig.state().phase === 'idle') expectAtRest(rig);
            }

            await rig.restart();
            const held = await rig.store.clips.held();
            expect(held).toContain((await rig.clip()).file);
            expect((await rig.onDisk()).sort()).toEqual(held.sort());
          },
        )
        .afterEach(tearDown),
      { seed: 4, numRuns: 60 },
    );
    expect(replacements).toBeGreaterThan(20);
  });

  test('any readings draw the asked number of bars, within the height', () => {
    fc.assert(
      fc.property(
        fc.array(fc.double(), { maxLength: 300 }),
        fc.nat(150),
        (decibels, count) => {
          const bars = outline(resample(decibels.map(levelOf), 96), count);
          expect(bars).toHaveLength(count);
          expect(bars.filter(bar => !(bar >= 0 && bar <= 100))).toEqual([]);
        },
      ),
      { seed: 4 },
    );
  });
});
