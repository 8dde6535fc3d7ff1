import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { radii, shadow, spacing, themedSheet } from '../theme';
import { Appear } from './Appear';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Popover, type Anchor } from './Popover';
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
  const overlay = useOverlay();
  const buttonRef = useRef<Anchor>(null);
  return (
    <>
      <IconButton
        ref={buttonRef}
        icon="more"
        label={label}
        aria-expanded={overlay.props.visible}
        onPress={overlay.open}
      />
      <Popover
        {...overlay.props}
        label={label}
        anchorRef={buttonRef}
        placement="below"
      >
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
      </Popover>
    </>
  );
}

const useStyles = themedSheet(colors => ({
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
