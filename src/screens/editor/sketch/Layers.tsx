import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';
import { InkPaths } from '../../../components/InkPaths';
import type { Stroke } from '../../../model/note';
import { mergeNeighbours, strokePath } from '../../../model/sketch/path';
import { paintOf } from '../../../model/sketch/pens';
import { useTheme } from '../../../theme';
import type { Easel } from './Easel';

interface LayerProps {
  readonly viewBox: string;
}

/** Any change repaints a whole `Svg`, so ink that changes at different times has one each. */
function Layer({
  viewBox,
  children,
}: LayerProps & { readonly children: ReactNode }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

interface StrokesProps extends LayerProps {
  readonly strokes: readonly Stroke[];
}

export function SettledLayer({ viewBox, strokes }: StrokesProps): ReactElement {
  return (
    <Layer viewBox={viewBox}>
      <InkPaths paths={mergeNeighbours(strokes.map(strokePath))} />
    </Layer>
  );
}

export function RecentLayer({ viewBox, strokes }: StrokesProps): ReactElement {
  return (
    <Layer viewBox={viewBox}>
      <InkPaths paths={strokes.map(strokePath)} />
    </Layer>
  );
}

interface LiveProps extends LayerProps {
  readonly easel: Easel;
  readonly scale: number;
}

export function LiveLayer({ viewBox, easel, scale }: LiveProps): ReactElement {
  const { colors } = useTheme();
  const live = useStore(easel.state, state => state.live);
  return (
    <Layer viewBox={viewBox}>
      {live && <InkPaths paths={live.paths} />}
      {live?.pen.erase && (
        <Circle
          cx={live.tip[0]}
          cy={live.tip[1]}
          r={paintOf(live.pen).width / 2}
          stroke={colors.outline}
          strokeWidth={1 / scale}
          fill="none"
        />
      )}
    </Layer>
  );
}
