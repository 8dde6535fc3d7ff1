import {
  createContext,
  use,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { TextInput, View } from 'react-native';
import {
  radii,
  sizes,
  spacing,
  themedSheet,
  typeScale,
  useTheme,
} from '../theme';
import { AppText } from './AppText';
import { directionOf, useDirection } from './direction';
import { useAnnouncement } from './useAnnouncement';

/** True around fields whose words the keyboard should neither suggest nor check. */
export const PrivateTypingContext = createContext(false);

const PRIVATE_TYPING = { autoCorrect: false, spellCheck: false };

type Props = ComponentProps<typeof TextInput> & {
  label: string;
  error?: string;
  /** Only the text: no box, and a label that only a screen reader gets. */
  bare?: boolean;
  variant?: keyof typeof typeScale;
};

export function TextField({
  label,
  error,
  bare = false,
  variant = 'body',
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const isPrivate = use(PrivateTypingContext);
  const layout = useDirection();
  useAnnouncement(error);
  const input = (
    <TextInput
      aria-label={label}
      // What is typed here is not for an autofill service to read.
      autoComplete="off"
      importantForAutofill="no"
      disableFullscreenUI
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      {...(isPrivate && PRIVATE_TYPING)}
      {...rest}
      style={[
        typeScale[variant],
        styles.text,
        bare ? styles.bare : styles.box,
        error !== undefined && styles.invalid,
        {
          writingDirection:
            directionOf(rest.value ?? rest.defaultValue ?? '') ?? layout,
        },
        style,
      ]}
    />
  );
  if (bare) return input;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="muted">
        {label}
      </AppText>
      {input}
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  field: { gap: spacing.xs },
  text: { minHeight: sizes.target, minWidth: 0, color: colors.text },
  bare: { padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.outline,
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
