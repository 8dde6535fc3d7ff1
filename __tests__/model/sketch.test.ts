import fc from 'fast-check';
import { sketchToSvg } from '../../src/export/svg';
import { emptyBody } from '../../src/model/content';
import { distance, pointOn, smoothCurves } from '../../src/model/sketch/curves';
import { LiveLine } from '../../src/model/sketch/LiveLine';
import { mergeNeighbours, strokePath } from '../../src/model/sketch/path';
import {
  SKETCH_LIMITS,
  strokesOf,
  withStrokes,
} from '../../src/model/sketch/strokes';
import { thumbnailOf } from '../../src/model/sketch/thumbnail';
import {
  FITTED,
  pagePoint,
  pinched,
  viewportOf,
} from '../../src/model/sketch/viewport';
import {
  withoutErasedInk,
  withoutIdleErasing,
} from '../../src/model/sketch/visible';
import {
  crowdedSketch,
  ink,
  line,
  PAGE,
  rubbing,
  sketchOf,
  word,
} from '../../test/sketches';

const PEN = { color: '#26323A', width: 5, erase: false };
const check = (property, numRuns = 100) =>
  fc.assert(property, { seed: 3, numRuns });
const pointWithin = side => fc.tuple(fc.nat(side), fc.nat(side));
const lineWithin = side =>
  fc.array(pointWithin(side), { minLength: 1, maxLength: 6 });

function distanceToLine(point, points) {
  return Math.min(
    ...points.map((a, index) => {
      const b = points[index + 1] ?? a;
      const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
      const along =
        ((point[0] - a[0]) * dx + (point[1] - a[1]) * dy) /
        (dx * dx + dy * dy || 1);
      const share = Math.min(1, Math.max(0, along));
      return distance(point, [a[0] + dx * share, a[1] + dy * share]);
    }),
  );
}

const flatten = curve =>
  Array.from({ length: 9 }, (_, step) => pointOn(curve, step / 8));
const pathsOf = svg =>
  [...svg.matchAll(/<path d="([^"]*)"/g)].map(match => match[1]);
const pointsOf = d =>
  [...d.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(match => [
    Number(match[1]),
    Number(match[2]),
  ]);

describe('paths', () => {
  test('a tap is a dot', () => {
    expect(strokePath(ink(line('10,20'))).d).toBe('M10 20h0.01');
    expect(strokesOf(PEN, line('10,20 10,20 10,20'), 1)).toEqual([
      ink(line('10,20')),
    ]);
  });

  test('a smoothed line runs from its first point to its last, close to every point', () => {
    check(
      fc.property(lineWithin(300), points => {
        const drawn = smoothCurves(points).flatMap(flatten);
        expect(drawn[0]).toEqual(points[0]);
        expect(drawn.at(-1)).toEqual(points.at(-1));
        for (const point of points)
          expect(distanceToLine(point, drawn)).toBeLessThan(1.8);
      }),
    );
  });

  test('a quickly drawn circle is all curves between its two ends', () => {
    const circle = Array.from({ length: 24 }, (_, step) => [
      100 + 60 * Math.cos(step / 4),
      100 + 60 * Math.sin(step / 4),
    ]);
    expect(strokePath(ink(circle)).d.replace(/[^A-Za-z]/g, '')).toMatch(
      /^MLQ{22}L$/,
    );
  });

  test('only neighbours with the same pen merge, so erasing keeps its order', () => {
    const dot = line('1,1');
    const merged = mergeNeighbours(
      [ink(dot), ink(dot), rubbing(dot), ink(dot)].map(strokePath),
    );
    expect(merged.map(path => path.color)).toEqual([
      '#26323A',
      '#FFFFFF',
      '#26323A',
    ]);
  });

  test('a long live line rebuilds only its last piece, and its pieces join', () => {
    const [first, ...rest] = word([0, 50], 600);
    const live = new LiveLine(PEN, first);
    rest.forEach(point => live.extend(point));
    const before = live.paths();
    live.extend([5, 5]);
    const after = live.paths();
    expect(after.map((path, index) => path === before[index])).toEqual([
      true,
      true,
      false,
    ]);
    expect(pointsOf(after[0].d).at(-1)).toEqual(pointsOf(after[1].d)[0]);
  });
});

describe('pen-up', () => {
  test('simplifying drops most points and moves the line by under half a pixel', () => {
    const raw = Array.from({ length: 400 }, (_, step) => [
      step / 2,
      50 + 30 * Math.sin(step / 40),
    ]);
    const [{ points }] = strokesOf(PEN, raw, 1);
    expect(points.length).toBeLessThan(50);
    expect(
      Math.max(...raw.map(point => distanceToLine(point, points))),
    ).toBeLessThan(0.5);
  });

  test('a circle flicked in twelve samples is round, and a box keeps its corners', () => {
    const samples = Array.from({ length: 13 }, (_, hour) => [
      120 * Math.cos((hour * Math.PI) / 6),
      120 * Math.sin((hour * Math.PI) / 6),
    ]);
    const [{ points }] = strokesOf(PEN, samples, 1);
    const errors = smoothCurves(points)
      .map(curve => pointOn(curve, 0.5))
      .filter(([x]) => x < 100)
      .map(point => Math.abs(distance(point, [0, 0]) - 120));
    expect(errors.length).toBeGreaterThan(10);
    expect(Math.max(...errors)).toBeLessThan(0.5);
    const box = line('0,0 120,0 120,90 0,90 0,0');
    expect(strokesOf(PEN, box, 1)[0].points).toEqual(box);
  });

  test('a very long line becomes joined strokes of bounded size', () => {
    const zigzag = Array.from({ length: 2500 }, (_, step) => [
      (step % 2) * 50,
      step,
    ]);
    const strokes = strokesOf(PEN, zigzag, 1);
    expect(strokes.map(stroke => stroke.points.length)).toEqual([
      1000, 1000, 502,
    ]);
    expect(
      strokes.flatMap((stroke, index) => stroke.points.slice(index ? 1 : 0)),
    ).toEqual(zigzag);
  });

  test('a sketch takes strokes and points up to its limits, and no more', () => {
    const dot = ink(line('1,1'));
    for (const nearlyFull of [
      sketchOf(Array(SKETCH_LIMITS.strokes - 1).fill(dot)),
      sketchOf([ink(Array(SKETCH_LIMITS.points - 1).fill([1, 1]))]),
    ]) {
      const full = withStrokes(nearlyFull, [dot], PAGE);
      expect(full.strokes.length).toBe(nearlyFull.strokes.length + 1);
      expect(withStrokes(full, [dot], PAGE)).toBeNull();
    }
  });
});

describe('the viewport', () => {
  const side = fc.integer({ min: 100, max: 1400 });
  const size = fc.record({ width: side, height: side });

  test('any page fits any frame whole and undistorted', () => {
    check(
      fc.property(size, size, (page, frame) => {
        const { width, height, scale } = viewportOf({
          page,
          frame,
          zoom: FITTED,
        });
        expect(width / scale).toBeCloseTo(page.width);
        expect(height / scale).toBeCloseTo(page.height);
        expect(
          Math.max(width / frame.width, height / frame.height),
        ).toBeCloseTo(1);
      }),
    );
  });

  test('a pinch keeps the same spot between the fingers', () => {
    const scene = { page: PAGE, frame: PAGE, zoom: FITTED };
    const zoom = pinched(
      scene,
      line('100,200 140,200'),
      line('80,260 200,260'),
    );
    expect(zoom.factor).toBe(3);
    expect(
      distance(pagePoint({ ...scene, zoom }, [140, 260]), [120, 200]),
    ).toBeCloseTo(0);
  });

  test('no pinch shows anything but the page', () => {
    const grip = fc.tuple(pointWithin(600), pointWithin(600));
    check(
      fc.property(size, grip, grip, (frame, from, to) => {
        const scene = { page: PAGE, frame, zoom: FITTED };
        const view = viewportOf({ ...scene, zoom: pinched(scene, from, to) });
        ['width', 'height'].forEach((length, axis) => {
          const fromMiddle = Math.abs(view.centre[axis] - PAGE[length] / 2);
          expect(2 * fromMiddle + view[length] / view.scale).toBeLessThan(
            PAGE[length] + 1e-6,
          );
        });
      }),
    );
  });
});

describe('the SVG', () => {
  test('has a viewBox, white paper and one path for each stroke', () => {
    expect(
      sketchToSvg(
        sketchOf([
          ink(line('10,10 90,40')),
          ink(line('5,5'), { color: '#C2414B', width: 10 }),
        ]),
      ).split('\n'),
    ).toEqual([
      '<svg xmlns="http://www.w3.org/2000/svg" width="360" height="560" viewBox="0 0 360 560" stroke-linecap="round" stroke-linejoin="round">',
      '  <rect width="360" height="560" fill="#FFFFFF"/>',
      '  <path d="M10 10L90 40" stroke="#26323A" stroke-width="5" fill="none"/>',
      '  <path d="M5 5h0.01" stroke="#C2414B" stroke-width="10" fill="none"/>',
      '</svg>',
      '',
    ]);
  });

  test('an erased word is not in the file, though no single eraser stroke covers it', () => {
    const paths = pathsOf(
      sketchToSvg(
        sketchOf([
          ink(word([50, 100])),
          ink(word([50, 300])),
          rubbing(line('30,85 160,85')),
          rubbing(line('30,115 160,115')),
        ]),
      ),
    );
    expect(paths).toEqual(['', strokePath(ink(word([50, 300]))).d, '', '']);
  });

  test('an eraser that followed a word does not spell it either', () => {
    const secret = word([50, 100]);
    expect(
      pathsOf(sketchToSvg(sketchOf([ink(secret), rubbing(secret)]))),
    ).toEqual(['', '']);
  });

  test('an erased word that ran off the page leaves nothing behind', () => {
    const body = sketchOf([
      ink(word([330, 100])),
      rubbing(line('310,100 360,100')),
    ]);
    expect(pathsOf(sketchToSvg(body))[0]).toBe('');
  });

  test('ink beside the page, which the canvas never showed, is not in the file', () => {
    const beside = word([-200, 100]);
    const svg = sketchToSvg(sketchOf([ink([...beside, [40, 100]])]));
    expect(svg).toMatch(/<path d="M-[23][\d.]* [\d.]+L40 100"/);
  });

  test('a line loses the part under the eraser, and later ink stays whole', () => {
    const across = line('0,100 300,100');
    const svg = sketchToSvg(
      sketchOf([ink(across), rubbing(line('150,0 150,200')), ink(across)]),
    );
    const [cut, , later] = pathsOf(svg);
    expect(cut).toBe('M0 100L133 100M167 100L300 100');
    expect(svg).toMatch(
      /<path d="M150 [^"]+" stroke="#FFFFFF" stroke-width="40"/,
    );
    expect(later).toBe('M0 100L300 100');
  });

  test('leaving ink out never changes the picture', () => {
    const stroke = fc.record({
      color: fc.constantFrom('#26323A', '#C2414B'),
      width: fc.constantFrom(2, 5, 10),
      erase: fc.boolean(),
      points: lineWithin(60),
    });
    const depthIn = (trace, spot) =>
      trace.width / 2 -
      Math.min(
        ...trace.curves.map(curve => distanceToLine(spot, flatten(curve))),
      );
    const colourAt = (traces, spot) =>
      traces.findLast(trace => depthIn(trace, spot) > 0)?.color ?? '#FFFFFF';
    check(
      fc.property(
        fc.array(stroke, { minLength: 2, maxLength: 6 }),
        fc.array(pointWithin(60), { minLength: 40 }),
        (strokes, spots) => {
          const whole = strokes.map(each => ({
            ...strokePath(each),
            curves: smoothCurves(each.points),
          }));
          const trimmed = withoutIdleErasing(
            withoutErasedInk(sketchOf(strokes), 2),
            PAGE,
            2,
          );
          const clearOfEdges = spots.filter(spot =>
            whole.every(trace => Math.abs(depthIn(trace, spot)) > 0.4),
          );
          expect(clearOfEdges.map(spot => colourAt(trimmed, spot))).toEqual(
            clearOfEdges.map(spot => colourAt(whole, spot)),
          );
        },
      ),
      25,
    );
  });

  test('a sketch with only a title is a blank page', () => {
    expect(sketchToSvg(emptyBody('sketch'))).toContain('viewBox="0 0 360 560"');
  });

  test('a stored colour cannot add markup', () => {
    expect(
      sketchToSvg(sketchOf([ink(line('1,1'), { color: '"/><g a="&' })])),
    ).toContain('stroke="&#34;/>&#60;g a=&#34;&#38;"');
  });
});

describe('the thumbnail', () => {
  test('frames the ink without distorting it', () => {
    expect(
      thumbnailOf(sketchOf([ink(line('12,100 348,100 348,268'))])),
    ).toEqual({
      width: 200,
      height: 200,
      paths: [{ color: '#26323A', width: 3, d: 'M16 58L184 58L184 142' }],
    });
  });

  test('shows a lone dot, and nothing for a blank page', () => {
    expect(thumbnailOf(sketchOf([ink(line('7,9'))])).paths[0].d).toBe(
      'M100 100h0.01',
    );
    expect(thumbnailOf(emptyBody('sketch')).paths).toEqual([]);
  });

  test('does not join a line that left the page to where it came back', () => {
    const body = sketchOf([ink(line('50,100 50,-80 300,-80 300,100'))]);
    expect(thumbnailOf(body).paths[0].d).toBe('M16 134L16 66M184 66L184 134');
  });

  test('holds no erased ink', () => {
    const body = sketchOf([
      ink(word([50, 100])),
      rubbing(line('30,100 160,100')),
    ]);
    expect(thumbnailOf(body).paths).toEqual([]);
  });

  test.each([
    ['the most strokes', () => crowdedSketch(SKETCH_LIMITS.strokes)],
    [
      'one endless scribble',
      () =>
        sketchOf([
          ink(crowdedSketch(400).strokes.flatMap(stroke => stroke.points)),
        ]),
    ],
    [
      'dots',
      () =>
        sketchOf(
          crowdedSketch(4000).strokes.map(stroke => ({
            ...stroke,
            points: stroke.points.slice(0, 1),
          })),
        ),
    ],
  ])(
    'of %s is small, and still has ink wherever the sketch has',
    (_name, make) => {
      const { paths } = thumbnailOf(make());
      expect(JSON.stringify(paths).length).toBeLessThan(24 * 1024);
      expect(paths.length).toBeLessThanOrEqual(24);
      const lines = paths.flatMap(path =>
        path.d.split('M').slice(1).map(pointsOf),
      );
      for (const spot of line('60,25 140,25 100,100 60,175 130,175')) {
        expect(
          Math.min(...lines.map(points => distanceToLine(spot, points))),
        ).toBeLessThan(8);
      }
    },
  );
});
