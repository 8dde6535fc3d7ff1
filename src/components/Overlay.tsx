import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedSheet } from '../theme';
import { Appear } from './Appear';
import { Coverable, CoverContext } from './Cover';
import { LeavingContext, useLeaving } from './motion';

/**
 * What every overlay draws above its own content. A modal is a window of its
 * own, so a toast or a second dialog is only seen if it is drawn from inside.
 */
export const AboveOverlayContext = createContext<ReactNode>(null);

export interface OverlayProps {
  visible: boolean;
  /** Back, Escape or a tap outside. */
  onClose: () => void;
  /** It has left the screen. Until then iOS cannot present a picker or another modal. */
  onClosed?: () => void;
  /** An action is waiting for `onClosed`, so it leaves without motion. */
  hurried?: boolean;
  /** Ignores a tap outside, which is too easy a way to lose what was typed. */
  holdsInput?: boolean;
  children?: ReactNode;
}

interface Props extends OverlayProps {
  label: string;
  dimmed?: boolean;
  /** Places the children in the room that the status bar and the keyboard leave. */
  style?: ViewProps['style'];
}

export function Overlay({
  visible,
  onClose,
  onClosed,
  label,
  hurried = false,
  holdsInput = false,
  dimmed = true,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const above = use(AboveOverlayContext);
  const shut = use(CoverContext) === 'shut';
  const leaving = useLeaving(visible, hurried || shut);
  const contentRef = useClosing(visible, onClosed);
  // Back must not undo the answer that is closing it.
  const close = () => {
    if (visible) onClose();
  };
  return (
    <Modal
      visible={(visible || leaving) && !shut}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={close}
      aria-label={label}
    >
      <Coverable>
        <View
          ref={contentRef}
          aria-hidden={leaving}
          style={styles.window}
          onAccessibilityEscape={close}
        >
          <LeavingContext value={leaving}>
            {dimmed && (
              <Appear style={[StyleSheet.absoluteFill, styles.scrim]} />
            )}
            <Pressable
              testID="backdrop"
              accessible={false}
              importantForAccessibility="no"
              tabIndex={-1}
              onPress={holdsInput ? () => Keyboard.dismiss() : onClose}
              style={StyleSheet.absoluteFill}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.passive}>
              <View
                style={[
                  styles.passive,
                  {
                    marginTop: insets.top,
                    marginHorizontal: Math.max(insets.left, insets.right),
                  },
                  style,
                ]}
              >
                {children}
              </View>
            </KeyboardAvoidingView>
            {above}
          </LeavingContext>
          {/* Takes the second tap of a double tap. */}
          {leaving && (
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          )}
        </View>
      </Coverable>
    </Modal>
  );
}

/** A modal's content unmounts once it is dismissed, whereas only iOS calls `onDismiss`. */
function useClosing(
  visible: boolean,
  onClosed?: () => void,
): (content: unknown) => void {
  const [content, setContent] = useState<unknown>(null);
  const openedRef = useRef(false);
  const closed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    const open = visible || content !== null;
    if (openedRef.current && !open) closed();
    openedRef.current = open;
  }, [visible, content]);
  return setContent;
}

const useStyles = themedSheet(colors => ({
  window: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  passive: { flex: 1, pointerEvents: 'box-none' },
}));
