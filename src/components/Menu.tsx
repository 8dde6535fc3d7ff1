import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import {
  I18nManager,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadow, spacing, themedSheet } from '../theme';
import { Appear } from './Appear';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';
import { useOverlay } from './useOverlay';

export interface MenuItem {
  readonly icon: IconName;
  readonly label: string;
  /** Runs once the menu has closed. */
  readonly onPress: () => void;
  readonly danger?: boolean;
  readonly disabled?: boolean;
}

interface Props {
  /** The name of the three-dot button that opens the menu. */
  label: string;
  items: readonly MenuItem[];
}

export function Menu({ label, items }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const overlay = useOverlay();
  const buttonRef = useRef<ComponentRef<typeof View>>(null);
  const [corner, setCorner] = useState({ top: 0, end: 0 });

  const open = () => {
    buttonRef.current?.measure((_x, _y, width, height, left, top) => {
      const end = I18nManager.getConstants().isRTL
        ? left
        : window.width - left - width;
      setCorner({
        top: top + height - insets.top,
        end: end - Math.max(insets.left, insets.right),
      });
    });
    overlay.open();
  };

  return (
    <>
      <IconButton
        ref={buttonRef}
        icon="more"
        label={label}
        aria-expanded={overlay.props.visible}
        onPress={open}
      />
      <Overlay
        {...overlay.props}
        label={label}
        dimmed={false}
        style={[
          styles.room,
          {
            paddingEnd: Math.max(corner.end, spacing.sm),
            paddingBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        {/* This gap gives way, which lifts a menu that would pass the foot of the screen. */}
        <View style={[styles.gap, { height: corner.top }]} />
        <Appear motion="drop" style={styles.card}>
          <ScrollView
            role="menu"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.items}
          >
            {items.map(item => (
              <Touchable
                key={item.label}
                role="menuitem"
                disabled={item.disabled}
                onPress={() => overlay.closeThen(item.onPress)}
                style={styles.item}
              >
                <Icon
                  name={item.icon}
                  size={20}
                  color={item.danger ? 'error' : 'muted'}
                />
                <AppText
                  color={item.danger ? 'error' : 'text'}
                  style={styles.label}
                >
                  {item.label}
                </AppText>
              </Touchable>
            ))}
          </ScrollView>
        </Appear>
      </Overlay>
    </>
  );
}

const useStyles = themedSheet(colors => ({
  room: { alignItems: 'flex-end', paddingStart: spacing.sm },
  gap: { flexShrink: 1 },
  card: {
    ...shadow,
    minWidth: 208,
    maxWidth: '100%',
    maxHeight: '100%',
    borderRadius: radii.button,
    backgroundColor: colors.floating,
  },
  items: { padding: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 12,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
}));
