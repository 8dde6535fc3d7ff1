import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLockPrompts } from '../../context/lock';
import { radii, spacing, themedSheet } from '../../theme';
import { OpenForm } from './OpenForm';

/** Stands in the place of what the closed lock hides. */
export function PassphrasePage({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const { ask } = useLockPrompts();
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.fill}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.badge}>
          <Icon name="lock" size={32} color="onPrimaryContainer" />
        </View>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.form}>
          <OpenForm
            onOpened={withCode => {
              if (withCode) void ask('renew');
            }}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedSheet(colors => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  badge: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  title: { paddingHorizontal: spacing.md, textAlign: 'center' },
  form: { width: '100%', maxWidth: 420 },
}));
