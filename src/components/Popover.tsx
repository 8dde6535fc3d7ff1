import {
  useLayoutEffect,
  useState,
  type ComponentRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { useDirection } from './direction';
import { Overlay, type OverlayProps } from './Overlay';

export type Anchor = ComponentRef<typeof View>;

interface Props extends OverlayProps {
  label: string;
  anchorRef: RefObject<Anchor | null>;
  /** `below` hangs from the button. `over` covers it, grows upwards and dims the screen. */
  placement: 'below' | 'over';
}

/** An overlay that lines up with the lower far corner of the button that opened it. */
export function Popover({
  anchorRef,
  placement,
  children,
  ...overlay
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { width: screenWidth } = useWindowDimensions();
  const mirrored = useDirection() === 'rtl';
  const [corner, setCorner] = useState<{ top: number; end: number }>();

  useLayoutEffect(() => {
    if (!overlay.visible) return;
    anchorRef.current?.measure((_x, _y, width, height, left, top) =>
      setCorner({
        top: top + height,
        end: mirrored ? left : screenWidth - left - width,
      }),
    );
  }, [anchorRef, mirrored, overlay.visible, screenWidth]);

  const height = corner && corner.top - insets.top;
  const room = {
    paddingEnd: Math.max(
      (corner?.end ?? 0) - Math.max(insets.left, insets.right),
      spacing.sm,
    ),
    paddingBottom: insets.bottom + spacing.sm,
  };
  return (
    <Overlay
      {...overlay}
      dimmed={placement === 'over'}
      style={[styles.room, room]}
    >
      {/* This part gives way, which lifts a menu that would pass the foot of the screen. */}
      <View style={[styles.upper, { height }]}>
        {placement === 'over' && children}
      </View>
      {placement === 'below' && children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'flex-end', paddingStart: spacing.sm },
  upper: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
