import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Emblem } from '../../components/Emblem';
import { useLockPrompts } from '../../context/lock';
import { spacing } from '../../theme';
import { OpenForm } from './OpenForm';

/** Stands in the place of what the closed lock hides. */
export function PassphrasePage({ title }: { title: string }): ReactElement {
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
        <Emblem icon="lock" size={30} />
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  title: { paddingHorizontal: spacing.md, textAlign: 'center' },
  form: { width: '100%', maxWidth: 420 },
});
