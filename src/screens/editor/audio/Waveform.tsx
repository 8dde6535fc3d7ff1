import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

const HEIGHT = 80;
const PITCH = 6;
const BAR = 3;

interface Props {
  /** One bar each, from 0 to 100. */
  levels: readonly number[];
  /** How many bars, from the first, are lit. */
  lit: number;
  width: number;
}

export function barsIn(width: number): number {
  return Math.floor(width / PITCH);
}

/** Two paths rather than a view for each bar, because it is redrawn ten times a second. */
export function Waveform({ levels, lit, width }: Props): ReactElement {
  const { colors } = useTheme();
  const bars = levels.map((level, index) => {
    const x = ((index + 0.5) * width) / levels.length;
    const length = Math.max(1, Math.round((level / 100) * (HEIGHT - BAR)));
    return `M${x.toFixed(1)} ${(HEIGHT - length) / 2}v${length}`;
  });
  const line = { strokeWidth: BAR, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={width} height={HEIGHT}>
        <Path
          {...line}
          d={bars.slice(0, lit).join('')}
          stroke={colors.primary}
        />
        <Path
          {...line}
          d={bars.slice(lit).join('')}
          stroke={colors.outline}
          opacity={0.6}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
});
