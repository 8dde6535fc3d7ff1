import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useFormat } from '../../i18n/format';
import { CODE_LENGTH, readRecoveryCode } from '../../lock/recoveryCode';
import { spacing } from '../../theme';
import { useSubmission } from './useSubmission';

interface Props {
  onSubmit: (code: string) => Promise<string | void>;
  children: ReactNode;
}

export function RecoveryForm({ onSubmit, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const { busy, refusal, submit, forgetRefusal } = useSubmission(async () => {
    const { length } = readRecoveryCode(typed);
    if (length === CODE_LENGTH) return onSubmit(typed);
    return t('lock.recover.length', {
      length: format.number(CODE_LENGTH),
      typed: format.number(length),
    });
  });
  return (
    <View style={styles.form}>
      <AppText color="muted">{t('lock.recover.message')}</AppText>
      <TextField
        autoFocus
        label={t('lock.recover.label')}
        value={typed}
        error={refusal}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
        onChangeText={text => {
          setTyped(text);
          forgetRefusal();
        }}
      />
      <Button
        label={t('backup.passphrase.submit')}
        disabled={busy}
        aria-busy={busy}
        onPress={submit}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.md },
});
