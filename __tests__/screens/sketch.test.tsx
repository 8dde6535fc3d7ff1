import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SKETCH_LIMITS } from '../../src/model/sketch/strokes';
import { addNotes, launchApp, restartApp, settle } from '../../test/app';
import { pressOn } from '../../test/lists';
import { createPhone } from '../../test/phone';
import { crowdedSketch, ink, line, PAGE, sketchOf } from '../../test/sketches';

const TOUCH = { down: 1, move: 2, up: 3 };

const control = name => screen.getByLabelText(name);
const press = name => pressOn(control(name));
const pressText = text => pressOn(screen.getByText(text));
const layOut = (layout = PAGE) =>
  fireEvent(control('Canvas'), 'layout', { nativeEvent: { layout } });

// The library's own test helper sends no raw touches.
function send(kind, [x, y]) {
  const { handlerTag, detectorCallbacks } = getByGestureTestId('canvas');
  const touches = [{ id: 0, x, y }];
  return act(() =>
    detectorCallbacks.jsEventHandler({
      handlerTag,
      eventType: TOUCH[kind],
      allTouches: touches,
      changedTouches: touches,
    }),
  );
}

async function draw(text) {
  const [first, last = first] = line(text);
  await send('down', first);
  await send('up', last);
}

/** How many strokes the settled, the recent and the live layer each show. */
function layers() {
  return screen
    .getByTestId('paper')
    .queryAll(node => node.type === 'RNSVGSvgView')
    .map(
      layer =>
        layer
          .queryAll(node => node.type === 'RNSVGPath')
          .flatMap(path => path.props.d.match(/M/g)).length,
    );
}

async function openSketch(body) {
  const phone = createPhone();
  const [{ id }] = await addNotes(phone, { title: 'Plan', body });
  const { store } = await launchApp(phone);
  await pressText('Plan');
  await layOut();
  const wait = ms => settle(() => phone.services.clock.advance(ms));
  const stored = async () => {
    await wait(1000);
    return (await store.notes.get(id)).body;
  };
  return { ...phone.services, wait, stored };
}

test('Acceptance check 6: of three strokes, one remains after two undos', async () => {
  const { phone } = await launchApp();
  await pressText('New note');
  await press('New sketch note');
  await layOut();
  for (const name of ['Undo', 'Redo', 'Clear'])
    expect(control(name)).toBeDisabled();
  for (const y of [10, 20, 30]) await draw(`10,${y} 90,${y}`);
  await press('Undo');
  await press('Undo');
  await press('Back');

  await restartApp(phone);
  expect(screen.getByText('1 stroke')).toBeVisible();
  expect(
    phone.services.sql.log.filter(({ sql }) => /FROM strokes/.test(sql)),
  ).toEqual([]);
  await pressText('Untitled sketch note');
  await layOut();
  expect(layers()).toEqual([1, 0, 0]);
});

test('each stroke takes the chosen pen, and choosing a colour puts the eraser down', async () => {
  const { stored } = await openSketch(sketchOf([]));
  await press('Green');
  await press('Thick');
  await draw('10,10 50,50');
  await press('Eraser');
  expect(control('Eraser')).toBeChecked();
  expect(control('Green')).not.toBeChecked();
  await draw('20,20');
  await press('Red');
  await press('Thin');
  await draw('30,30');
  expect((await stored()).strokes).toEqual([
    { color: '#3F8F4F', width: 10, erase: false, points: line('10,10 50,50') },
    { color: '#3F8F4F', width: 10, erase: true, points: line('20,20') },
    { color: '#C2414B', width: 2, erase: false, points: line('30,30') },
  ]);
});

test('rubbing a blank page keeps no note', async () => {
  await launchApp();
  await pressText('New note');
  await press('New sketch note');
  await layOut();
  await press('Eraser');
  await draw('10,10 90,90');
  await press('Back');
  expect(screen.getByText(/No notes yet/)).toBeOnTheScreen();
});

test('Clear asks first, and is one undo step', async () => {
  const body = crowdedSketch(3);
  const { stored } = await openSketch(body);
  await press('Clear');
  await pressText('Cancel');
  expect(layers()).toEqual([3, 0, 0]);
  await press('Clear');
  await pressText('Clear');
  expect(layers()).toEqual([0, 0, 0]);
  expect((await stored()).strokes).toEqual([]);
  await press('Undo');
  expect(layers()).toEqual([3, 0, 0]);
  expect(await stored()).toEqual(body);
});

test('on a turned screen, new ink lands in the same page and old points stay', async () => {
  const old = ink(line('10,10 350,550'));
  const { stored } = await openSketch(sketchOf([old]));
  await layOut({ width: 600, height: 280 });
  await draw('210,0 300,140');
  expect(await stored()).toEqual(sketchOf([old, ink(line('0,0 180,280'))]));
});

test('a new stroke writes only itself, and leaves the settled ink alone', async () => {
  const { sql, wait } = await openSketch(crowdedSketch(2000));
  await draw('5,5 9,9');
  await wait(1000);
  sql.log.length = 0;
  await send('down', [10, 10]);
  expect(layers()).toEqual([2000, 1, 1]);
  await send('up', [50, 50]);
  expect(layers()).toEqual([2000, 2, 0]);
  await wait(1000);
  const written = JSON.stringify(sql.log.map(({ params }) => params));
  expect(written).toContain('[[10,10],[50,50]]');
  expect(written.length).toBeLessThan(1024);
});

test('recent strokes settle only once the pen rests', async () => {
  const { wait } = await openSketch(sketchOf([]));
  for (let x = 0; x < 101; x++) await draw(`${x},10`);
  await send('down', [5, 50]);
  await wait(5000);
  expect(layers()).toEqual([0, 101, 1]);
  await send('up', [5, 50]);
  await wait(2000);
  expect(layers()).toEqual([52, 50, 0]);
});

test('a full sketch refuses a stroke and says so', async () => {
  const full = sketchOf(Array(SKETCH_LIMITS.strokes).fill(ink(line('1,1'))));
  const { stored } = await openSketch(full);
  await draw('10,10 50,50');
  expect(screen.getByText(/This sketch is full/)).toBeOnTheScreen();
  expect((await stored()).strokes).toHaveLength(SKETCH_LIMITS.strokes);
  expect(control('Undo')).toBeDisabled();
});

test('the sides of the screen belong to the canvas until the note is left', async () => {
  const { screenEdges } = await openSketch(sketchOf([]));
  expect(screenEdges.claimed).toBe(true);
  expect(
    screen.container.queryAll(node => node.type === 'RNSScreen').at(-1).props
      .gestureEnabled,
  ).toBe(false);
  await press('Back');
  expect(screenEdges.claimed).toBe(false);
});

test('a screen reader zooms and scrolls the page without a pinch', async () => {
  const { stored } = await openSketch(sketchOf([]));
  const offered = () =>
    control('Canvas').props.accessibilityActions.map(({ label }) => label);
  const choose = actionName =>
    fireEvent(control('Canvas'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  expect(offered()).toEqual(['Zoom in']);
  for (const action of ['zoomIn', 'right', 'down']) await choose(action);
  expect(offered()).toContain('Scroll left');
  await draw('0,0');
  expect((await stored()).strokes[0].points).toEqual([
    [PAGE.width / 2, PAGE.height / 2],
  ]);
  await choose('zoomOut');
  expect(offered()).toEqual(['Zoom in']);
});
