import { createStore } from 'zustand/vanilla';
import type { Draft } from '../../../editing/Draft';
import type { Point, SketchBody } from '../../../model/note';
import { distance } from '../../../model/sketch/curves';
import { LiveLine } from '../../../model/sketch/LiveLine';
import type { InkPath } from '../../../model/sketch/path';
import { PEN_COLORS, type Pen } from '../../../model/sketch/pens';
import { strokesOf, withStrokes } from '../../../model/sketch/strokes';
import {
  FITTED,
  pagePoint,
  pinched,
  viewportOf,
  type Grip,
  type Scene,
  type Size,
  type Zoom,
} from '../../../model/sketch/viewport';
import type { Clock } from '../../../ports/clock';

interface Finger {
  readonly id: number;
  readonly x: number;
  readonly y: number;
}

interface EaselState {
  readonly pen: Pen;
  readonly frame: Size;
  /** The page that a first stroke would get. */
  readonly blank: Size;
  readonly zoom: Zoom;
  /** The zoom at which the fingers now on the page began to pinch. */
  readonly pinchedFrom: Zoom | null;
  readonly live: { paths: readonly InkPath[]; tip: Point; pen: Pen } | null;
}

/** An interrupted line is kept once it is this old and this long. Before that, it was the start of a gesture. */
const DELIBERATE = { ms: 500, pixels: 48 };
const UNMEASURED = { width: 0, height: 0 };

/** What two fingers do, in steps: how far they spread, and how many half frames they travel. */
export const VIEW_STEPS = {
  zoomIn: [2, 0, 0],
  zoomOut: [0.5, 0, 0],
  left: [1, 1, 0],
  right: [1, -1, 0],
  up: [1, 0, 1],
  down: [1, 0, -1],
} as const;

export type ViewStep = keyof typeof VIEW_STEPS;

/** Turns fingers into ink and zoom: one draws, and two move the page. */
export class Easel {
  readonly state = createStore<EaselState>(() => ({
    pen: { color: PEN_COLORS[0].color, width: 5, erase: false },
    frame: UNMEASURED,
    blank: UNMEASURED,
    zoom: FITTED,
    pinchedFrom: null,
    live: null,
  }));
  private readonly fingers = new Map<number, Point>();
  private stroke: { line: LiveLine; scene: Scene; began: number } | null = null;
  private pinch: { grip: Grip; scene: Scene } | null = null;
  private nextFrame: number | null = null;

  constructor(
    private readonly draft: Draft<SketchBody>,
    private readonly clock: Clock,
  ) {}

  choose(change: Partial<Pen>): void {
    this.state.setState(({ pen }) => ({ pen: { ...pen, ...change } }));
  }

  fit(): void {
    this.state.setState({ zoom: FITTED });
  }

  step(name: ViewStep): void {
    const scene = this.scene();
    if (scene.frame === UNMEASURED) return;
    const [spread, across, down] = VIEW_STEPS[name];
    const grip = (reach: number, x: number, y: number): Grip => [
      [x - reach, y],
      [x + reach, y],
    ];
    const x = scene.frame.width / 2;
    const y = scene.frame.height / 2;
    const to = grip(x * spread, x * (1 + across), y * (1 + down));
    this.state.setState({ zoom: pinched(scene, grip(x, x, y), to) });
  }

  resize(size: Size): void {
    const width = Math.floor(size.width);
    const height = Math.floor(size.height);
    const { frame, blank } = this.state.getState();
    if (width < 1 || height < 1) return;
    if (width === frame.width && height === frame.height) return;
    this.interrupt();
    // A keyboard or a banner takes height only for a while, and must not leave the page short.
    const squeezed = width === blank.width && height < blank.height;
    this.state.setState({
      frame: { width, height },
      blank: squeezed ? blank : { width, height },
    });
  }

  press(touches: readonly Finger[]): void {
    if (this.state.getState().frame === UNMEASURED) return;
    for (const { id, x, y } of touches) this.fingers.set(id, [x, y]);
    const [first, second] = this.fingers.values();
    if (second) {
      this.interrupt();
      this.regrip();
    } else if (first) {
      const scene = this.scene();
      const { pen } = this.state.getState();
      const line = new LiveLine(pen, pagePoint(scene, first));
      this.stroke = { line, scene, began: this.clock.now() };
      this.showLine();
    }
  }

  move(touches: readonly Finger[]): void {
    for (const { id, x, y } of touches) {
      if (this.fingers.has(id)) this.fingers.set(id, [x, y]);
    }
    const [first, second] = this.fingers.values();
    if (this.stroke && first) {
      this.stroke.line.extend(pagePoint(this.stroke.scene, first));
      this.nextFrame ??= requestAnimationFrame(() => this.showLine());
    } else if (this.pinch && first && second) {
      const { scene, grip } = this.pinch;
      this.state.setState({ zoom: pinched(scene, grip, [first, second]) });
    }
  }

  /** False when the sketch was too full to take the stroke. */
  lift(touches: readonly Finger[]): boolean {
    this.move(touches);
    for (const { id } of touches) this.fingers.delete(id);
    this.regrip();
    return this.finish();
  }

  /** The system took the touches away. */
  cancel(): void {
    this.fingers.clear();
    this.interrupt();
    this.regrip();
  }

  private scene(): Scene {
    const { frame, blank, zoom } = this.state.getState();
    const { body } = this.draft.state.getState();
    return { page: body.width > 0 ? body : blank, frame, zoom };
  }

  private regrip(): void {
    const [first, second] = this.fingers.values();
    const scene = this.scene();
    this.pinch = first && second ? { grip: [first, second], scene } : null;
    this.state.setState({ pinchedFrom: this.pinch && scene.zoom });
  }

  private interrupt(): void {
    if (!this.stroke) return;
    const { line, scene, began } = this.stroke;
    const reach = DELIBERATE.pixels / viewportOf(scene).scale;
    const deliberate =
      this.clock.now() - began > DELIBERATE.ms &&
      line.points.some(point => distance(point, line.tip) > reach);
    if (!deliberate) this.stroke = null;
    this.finish();
  }

  private finish(): boolean {
    const { stroke } = this;
    this.stroke = null;
    this.showLine();
    if (!stroke?.line.marks(stroke.scene.page)) return true;
    const { line, scene } = stroke;
    const before = this.draft.state.getState().body;
    // Rubbing blank paper must not count as content, or a note with nothing to see would be kept.
    if (line.pen.erase && before.strokes.length === 0) return true;
    const body = withStrokes(
      before,
      strokesOf(line.pen, line.points, viewportOf(scene).scale),
      scene.page,
    );
    if (body) this.draft.edit(() => body);
    return body !== null;
  }

  private showLine(): void {
    if (this.nextFrame !== null) cancelAnimationFrame(this.nextFrame);
    this.nextFrame = null;
    const line = this.stroke?.line;
    this.state.setState({
      live: line ? { paths: line.paths(), tip: line.tip, pen: line.pen } : null,
    });
  }
}
