import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A category's colour. It always stands beside the category's name. */
export function Dot({
  color,
  size = 9,
}: {
  color: string;
  size?: number;
}): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color,
      }}
    />
  );
}
