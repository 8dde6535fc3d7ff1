import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useBackup } from '../../context/backup';
import {
  useBackupStatus,
  useDismissBackupHint,
} from '../../context/backup/status';
import { useNotebook } from '../../context/notebook';
import { useFormat } from '../../i18n/format';
import { radii, spacing, themedSheet } from '../../theme';

/** Shows nothing until a backup is overdue. */
export function BackupHint(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { clock } = useNotebook().services;
  const { backUp } = useBackup();
  const dismiss = useDismissBackupHint();
  const status = useBackupStatus();
  if (!status?.overdue) return null;

  return (
    <View style={styles.hint}>
      <View style={styles.message}>
        <Icon name="backup" size={20} color="muted" />
        <AppText variant="detail" color="muted" style={styles.text}>
          {status.backedUpAt === null
            ? t('backup.hint.never')
            : t('backup.hint.since', {
                date: format.date(status.backedUpAt, clock.now()),
              })}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          variant="text"
          color="muted"
          label={t('backup.hint.dismiss')}
          onPress={dismiss}
        />
        <Button
          variant="text"
          label={t('backup.backUp')}
          onPress={() => void backUp()}
        />
      </View>
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 260,
    gap: 12,
    paddingVertical: spacing.sm,
    paddingHorizontal: 12,
  },
  text: { flex: 1 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
}));
