import fc from 'fast-check';
import { Easel } from '../../src/screens/editor/sketch/Easel';
import { cleared } from '../../src/model/sketch/strokes';
import { phoneScreenEdges } from '../../src/phone/screenEdges';
import { createPhone } from '../../test/phone';
import { line, PAGE } from '../../test/sketches';

const finger = (id, x, y) => [{ id, x, y }];

function setUp(draft, clock) {
  const easel = new Easel(draft, clock);
  easel.resize(PAGE);
  return { easel, draft, clock, body: () => draft.state.getState().body };
}

async function newSketch() {
  const { drafts, services } = await createPhone().notebook();
  return setUp(drafts.create({ type: 'sketch' }), services.clock);
}

test('draw, undo, redo, clear, save and reopen agree with a simple model', async () => {
  const { drafts, store, services } = await createPhone().notebook();
  const run = fc.tuple(
    fc.constantFrom(
      'draw',
      'draw',
      'erase',
      'undo',
      'redo',
      'clear',
      'save',
      'reopen',
    ),
    fc.constantFrom(1, 1, 2, 3, 55),
  );
  const marksOf = body =>
    body.strokes.map(({ points, erase }) => `${points[0][0]} ${erase}`);

  await fc.assert(
    fc.asyncProperty(
      fc.array(run, { minLength: 8, maxLength: 20 }),
      async runs => {
        let visit = setUp(drafts.create({ type: 'sketch' }), services.clock);
        const { id } = visit.draft;
        visit.draft.setTitle('Plan');
        let pages = [[]];
        let at = 0;
        let x = 0;
        const record = page => {
          pages = [...pages.slice(0, at + 1), page].slice(-51);
          at = pages.length - 1;
        };
        const tap = erase => {
          visit.easel.choose({ erase });
          visit.easel.press(finger(0, ++x, 5));
          visit.easel.lift(finger(0, x, 5));
          if (!erase || pages[at].length > 0)
            record([...pages[at], `${x} ${erase}`]);
        };
        const steps = {
          draw: () => tap(false),
          erase: () => tap(true),
          undo() {
            visit.draft.undo();
            at = Math.max(0, at - 1);
          },
          redo() {
            visit.draft.redo();
            at = Math.min(pages.length - 1, at + 1);
          },
          clear() {
            visit.draft.edit(cleared);
            if (pages[at].length > 0) record([]);
          },
          save: () => visit.draft.flush(),
          async reopen() {
            await visit.draft.release();
            visit = setUp(await drafts.open(id), services.clock);
            [pages, at] = [[pages[at]], 0];
          },
        };
        for (const [name, times] of runs) {
          for (let left = name === 'reopen' ? 1 : times; left > 0; left--)
            await steps[name]();
          expect(marksOf(visit.body())).toEqual(pages[at]);
          expect(visit.draft.state.getState()).toMatchObject({
            canUndo: at > 0,
            canRedo: at < pages.length - 1,
          });
        }
        await visit.draft.release();
        expect(marksOf((await store.notes.get(id)).body)).toEqual(pages[at]);
      },
    ),
    { seed: 6, numRuns: 40 },
  );
});

test('a pinch leaves no mark, even when one finger lingers after it', async () => {
  const { easel, body } = await newSketch();
  easel.press(finger(0, 100, 100));
  easel.move(finger(0, 160, 100));
  easel.press(finger(1, 200, 100));
  easel.move(finger(1, 240, 100));
  easel.lift(finger(1, 240, 100));
  easel.move(finger(0, 10, 300));
  easel.lift(finger(0, 10, 300));
  expect(easel.state.getState()).toMatchObject({
    zoom: { factor: 2 },
    live: null,
    pinchedFrom: null,
  });
  expect(body().strokes).toEqual([]);
});

test.each([
  ['a palm', easel => easel.press(finger(1, 300, 400))],
  ['the system', easel => easel.cancel()],
  ['a turn of the screen', easel => easel.resize({ width: 600, height: 280 })],
])(
  'a deliberate line is kept when %s interrupts it',
  async (_cause, interrupt) => {
    const { easel, clock, body } = await newSketch();
    easel.press(finger(0, 10, 10));
    clock.advance(600);
    easel.move(finger(0, 200, 10));
    interrupt(easel);
    easel.lift(finger(0, 250, 90));
    expect(body()).toMatchObject({
      ...PAGE,
      strokes: [{ points: line('10,10 200,10') }],
    });
  },
);

test('a keyboard does not shorten the page of a new sketch', async () => {
  const { easel, body } = await newSketch();
  easel.resize({ width: PAGE.width, height: PAGE.height / 2 });
  easel.press(finger(0, 180, 140));
  easel.lift(finger(0, 180, 140));
  expect(body()).toMatchObject({
    ...PAGE,
    strokes: [{ points: line('180,280') }],
  });
});

test('a touch beside the page adds no stroke, but a line across it does', async () => {
  const { easel, body } = await newSketch();
  easel.resize({ width: PAGE.width, height: PAGE.height / 2 });
  easel.press(finger(0, 10, 10));
  easel.lift(finger(0, 20, 200));
  expect(body().strokes).toHaveLength(0);
  easel.press(finger(0, 10, 10));
  easel.move(finger(0, 180, 10));
  easel.lift(finger(0, 350, 10));
  expect(body().strokes).toHaveLength(1);
});

test("the phone's edges are claimed through the Android module, which iOS lacks", () => {
  const native = { setClaimed: jest.fn() };
  for (const edges of [phoneScreenEdges(native), phoneScreenEdges(null)]) {
    edges.claim();
    edges.release();
  }
  expect(native.setClaimed.mock.calls).toEqual([[true], [false]]);
});
