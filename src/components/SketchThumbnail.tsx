import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Thumbnail } from '../model/listing';
import { PAPER } from '../model/sketch/pens';
import { InkPaths } from './InkPaths';

interface Props {
  /** Blank paper holds the place until there is one. */
  readonly thumbnail: Thumbnail | null | undefined;
  readonly size: number;
}

export function SketchThumbnail({ thumbnail, size }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.paper, { width: size, height: size }]}>
      {thumbnail && (
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${thumbnail.width} ${thumbnail.height}`}
        >
          <InkPaths paths={thumbnail.paths} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    backgroundColor: PAPER,
    borderRadius: 12,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
