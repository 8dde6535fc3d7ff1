import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Draft } from '../../../editing/Draft';
import type { SketchBody } from '../../../model/note';
import { PAPER } from '../../../model/sketch/pens';
import { viewportOf, type Viewport } from '../../../model/sketch/viewport';
import { radii } from '../../../theme';
import type { Easel } from './Easel';
import { LiveLayer, RecentLayer, SettledLayer } from './Layers';
import { useSettledStrokes } from './useSettledStrokes';

/** More strokes cannot be repainted in a frame, so a pinch stretches their picture until it ends. */
const MOST_REPAINTED = 50;

interface Props {
  readonly draft: Draft<SketchBody>;
  readonly easel: Easel;
}

export function Paper({ draft, easel }: Props): ReactElement | null {
  const body = useStore(draft.state, state => state.body);
  const frame = useStore(easel.state, state => state.frame);
  const blank = useStore(easel.state, state => state.blank);
  const zoom = useStore(easel.state, state => state.zoom);
  const pinchedFrom = useStore(easel.state, state => state.pinchedFrom);
  const drawing = useStore(easel.state, state => state.live !== null);
  const { strokes } = body;
  const settled = useSettledStrokes(strokes, drawing || pinchedFrom !== null);
  if (frame.width === 0) return null;

  const page = body.width > 0 ? body : blank;
  const shown = viewportOf({ page, frame, zoom });
  const painted =
    pinchedFrom && strokes.length > MOST_REPAINTED
      ? viewportOf({ page, frame, zoom: pinchedFrom })
      : shown;
  const viewBox = viewBoxOf(painted);
  const stretch = {
    width: painted.width,
    height: painted.height,
    transform: [
      { translateX: (painted.centre[0] - shown.centre[0]) * shown.scale },
      { translateY: (painted.centre[1] - shown.centre[1]) * shown.scale },
      { scale: shown.scale / painted.scale },
    ],
  };
  return (
    <View
      testID="paper"
      style={[styles.paper, { width: shown.width, height: shown.height }]}
    >
      <View style={stretch}>
        <SettledLayer viewBox={viewBox} strokes={settled} />
        <RecentLayer
          viewBox={viewBox}
          strokes={strokes.slice(settled.length)}
        />
        <LiveLayer viewBox={viewBox} easel={easel} scale={painted.scale} />
      </View>
    </View>
  );
}

function viewBoxOf({ centre, width, height, scale }: Viewport): string {
  const [across, down] = [width / scale, height / scale];
  return `${centre[0] - across / 2} ${centre[1] - down / 2} ${across} ${down}`;
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PAPER,
    borderRadius: radii.chip,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
