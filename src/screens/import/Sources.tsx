import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { GIGABYTE, IMPORT_LIMITS, MEGABYTE } from '../../import/limits';
import { spacing } from '../../theme';

const FILES = ['backup', 'text'] as const;
const APPS = [
  'keep',
  'evernote',
  'simplenote',
  'standardNotes',
  'joplin',
  'notally',
  'quillpad',
  'privacyFriendly',
  'fossify',
] as const;

/** Says which file to fetch from each app. The app itself is recognised, so none has to be picked. */
export function Sources(): ReactElement {
  const { t } = useTranslation();
  const wordsFor = (source: (typeof FILES | typeof APPS)[number]) => ({
    label: t(`importing.sources.${source}.name`),
    detail: t(`importing.sources.${source}.file`),
  });
  return (
    <>
      <Section title={t('importing.start.files')}>
        {FILES.map(source => (
          <Row key={source} icon={source} {...wordsFor(source)} />
        ))}
      </Section>
      <Section title={t('importing.start.apps')}>
        {APPS.map(source => (
          <Row key={source} {...wordsFor(source)} />
        ))}
      </Section>
      <AppText variant="detail" color="muted" style={styles.limits}>
        {t('importing.start.limits', {
          notes: IMPORT_LIMITS.notes,
          gigabytes: IMPORT_LIMITS.fileBytes / GIGABYTE,
          megabytes: IMPORT_LIMITS.textBytes / MEGABYTE,
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  limits: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
