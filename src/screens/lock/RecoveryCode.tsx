import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { groupsOf } from '../../lock/recoveryCode';
import { radii, spacing, themedSheet } from '../../theme';
import { useSubmission } from './useSubmission';

interface Props {
  code: string;
  onDone: () => Promise<string | void>;
}

export function RecoveryCode({ code, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { busy, refusal, submit } = useSubmission(onDone);
  const groups = groupsOf(code);
  const lines = [groups.slice(0, 3), groups.slice(3)];
  return (
    <View style={styles.form}>
      <AppText color="muted">{t('lock.code.message')}</AppText>
      <View style={styles.card}>
        <AppText
          selectable
          testID="recovery-code"
          variant="title"
          color="onPrimaryContainer"
          style={styles.code}
        >
          {lines.map(line => line.join(' ')).join('\n')}
        </AppText>
      </View>
      <AppText variant="strong">{t('lock.code.warning')}</AppText>
      {refusal !== undefined && (
        <Banner message={refusal} style={styles.refusal} />
      )}
      <Button label={t('lock.code.done')} disabled={busy} onPress={submit} />
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  form: { gap: spacing.md, paddingHorizontal: spacing.md },
  card: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  code: {
    writingDirection: 'ltr',
    textAlign: 'center',
    lineHeight: 40,
    letterSpacing: 2,
    fontVariant: ['tabular-nums'],
  },
  refusal: { marginHorizontal: 0, marginBottom: 0 },
}));
