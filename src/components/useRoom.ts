import { useWindowDimensions } from 'react-native';

interface Room {
  /** A phone on its side. */
  readonly short: boolean;
  /** Words need the width that decoration takes. */
  readonly largeText: boolean;
}

export function useRoom(): Room {
  const { width, height, fontScale } = useWindowDimensions();
  return { short: width > height && height < 480, largeText: fontScale >= 1.5 };
}
