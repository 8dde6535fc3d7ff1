import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { Draft } from '../../../editing/Draft';
import { isBlank } from '../../../model/content';
import { spacing } from '../../../theme';
import { Toolbar, UndoRedo } from '../frame/Toolbar';
import type { Find } from './useFind';

interface Props {
  draft: Draft;
  find: Find;
  /** Shown at the far end. */
  children: ReactNode;
}

export function WritingToolbar({ draft, find, children }: Props): ReactElement {
  const { t } = useTranslation();
  if (find.search !== null) return <FindBar {...find} search={find.search} />;
  return (
    <Toolbar>
      <UndoRedo draft={draft} />
      <IconButton
        icon="search"
        label={t('tools.find.open')}
        onPress={() => find.setSearch('')}
      />
      <View style={styles.end}>{children}</View>
    </Toolbar>
  );
}

function FindBar({
  search,
  matches,
  index,
  setSearch,
  step,
}: Find & { search: string }): ReactElement {
  const { t } = useTranslation();
  const total = matches.length;
  const outcome =
    total > 0
      ? t('tools.find.position', { position: index + 1, total })
      : t('tools.find.none');
  const count = isBlank(search) ? undefined : outcome;
  useAnnouncement(count);
  return (
    <Toolbar>
      <IconButton
        icon="close"
        label={t('tools.find.close')}
        onPress={() => setSearch(null)}
      />
      <TextField
        bare
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        maxFontSizeMultiplier={1.5}
        label={t('tools.find.open')}
        placeholder={t('tools.find.open')}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => step(1)}
        style={styles.field}
      />
      <AppText
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.5}
        style={styles.count}
      >
        {count}
      </AppText>
      <IconButton
        icon="chevronUp"
        label={t('tools.find.previous')}
        disabled={total === 0}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="chevronDown"
        label={t('tools.find.next')}
        disabled={total === 0}
        onPress={() => step(1)}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  end: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  field: { flex: 1 },
  count: { maxWidth: '30%', marginHorizontal: spacing.xs },
});
