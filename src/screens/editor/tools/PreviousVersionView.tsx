import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Spinner } from '../../../components/Spinner';
import { useFeedback } from '../../../context/feedback';
import { useNotebook } from '../../../context/notebook';
import { usePreviousVersion } from '../../../context/versions';
import type { Draft } from '../../../editing/Draft';
import { displayTitle, useFormat } from '../../../i18n/format';
import type { Body } from '../../../model/note';
import { radii, spacing, themedSheet } from '../../../theme';

interface Props {
  draft: Draft;
  onDone: () => void;
}

export function PreviousVersionView({ draft, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { clock } = useNotebook().services;
  const { toast, confirm, attempt } = useFeedback();
  const { version, discard } = usePreviousVersion(draft.id);

  if (version.isPending) return <Spinner />;
  if (version.isError) {
    return (
      <Banner
        message={t('tools.previous.unreadable')}
        action={{
          label: t('common.retry'),
          onPress: () => void version.refetch(),
        }}
      />
    );
  }
  if (!version.data) {
    return (
      <AppText color="muted" style={styles.content}>
        {t('tools.previous.none')}
      </AppText>
    );
  }

  const { title, body, updatedAt } = version.data;
  const restore = () => {
    onDone();
    draft.replace({ title, body });
    toast(t('tools.previous.restored'));
  };
  const askToDiscard = async () => {
    const agreed = await confirm({
      title: t('tools.previous.discardTitle'),
      message: t('tools.previous.discardMessage'),
      confirmLabel: t('tools.previous.discard'),
      danger: true,
    });
    if (!agreed || !(await attempt(discard))) return;
    onDone();
    toast(t('tools.previous.discarded'));
  };

  // The buttons come first, because the text below them may run for pages.
  return (
    <View style={styles.content}>
      <AppText variant="detail" color="muted">
        {t('tools.previous.edited', {
          when: format.dateTime(Date.parse(updatedAt), clock.now()),
        })}
      </AppText>
      <View style={styles.actions}>
        <Button
          icon="history"
          label={t('tools.previous.restore')}
          onPress={restore}
        />
        <Button
          variant="text"
          color="error"
          label={t('tools.previous.discard')}
          onPress={() => void askToDiscard()}
        />
      </View>
      <View style={styles.page}>
        <AppText ownSide selectable variant="strong">
          {displayTitle(t, { title, type: body.type })}
        </AppText>
        <AppText ownSide selectable>
          {readableText(body)}
        </AppText>
      </View>
    </View>
  );
}

function readableText(body: Body): string {
  if (body.type !== 'checklist') return body.type === 'text' ? body.text : '';
  return body.items
    .map(({ text, checked }) => `${checked ? '☑\ufe0e' : '☐'} ${text}`)
    .join('\n');
}

const useStyles = themedSheet(colors => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  page: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
