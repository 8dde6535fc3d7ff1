import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Omissions } from '../../components/Omissions';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Board, Report } from '../../context/backup/board';

export function JobDialog({
  job,
}: {
  job: NonNullable<Board['job']>;
}): ReactElement {
  const { t } = useTranslation();
  const [read, setRead] = useState<Report>();
  useAnnouncement(job.title);

  if ('share' in job) {
    return (
      <Dialog
        visible
        title={job.title}
        message={job.message}
        onClose={() => undefined}
        actions={
          <Button
            key="cancel"
            variant="text"
            label={t('common.cancel')}
            disabled={!job.cancel}
            onPress={job.cancel}
          />
        }
      >
        <ProgressBar value={job.share} label={job.title} />
      </Dialog>
    );
  }

  const { paragraphs, advice, leftOut = [] } = job;
  return (
    <Dialog
      visible={read !== job}
      holdsInput
      title={job.title}
      onClose={() => setRead(job)}
      onClosed={job.dismissed}
      actions={<Button label={t('common.ok')} onPress={() => setRead(job)} />}
    >
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} color="muted">
          {paragraph}
        </AppText>
      ))}
      {leftOut.length > 0 && (
        <Omissions items={leftOut.map(one => ({ ...one, failed: true }))} />
      )}
      {advice !== undefined && (
        <Banner tone="info" message={advice} style={styles.advice} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  advice: { marginHorizontal: 0, marginBottom: 0 },
});
