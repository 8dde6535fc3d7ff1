import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { barsIn, Waveform } from './Waveform';

interface Props {
  /** Newest last. */
  levels: readonly number[];
  live: boolean;
}

export function LiveLevels({ levels, live }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const count = barsIn(width);
  const shown = Array.from(
    { length: count },
    (_, index) => levels.at(index - count) ?? 0,
  );
  return (
    <View
      style={styles.strip}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Waveform levels={shown} lit={live ? count : 0} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', maxWidth: 360 },
});
