import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '../../components/Row';
import { useNotebook } from '../../context/notebook';
import type { Draft } from '../../editing/Draft';
import { displayTitle } from '../../i18n/format';
import { radii, spacing, themedSheet } from '../../theme';

interface Props {
  onOpen: (id: string) => void;
}

/** A new note that could not be saved has no row, and this is the way back to it. */
export function UnlistedNotes({ onOpen }: Props): ReactElement | null {
  const styles = useStyles();
  const drafts = useStore(useNotebook().drafts.unlisted);
  if (drafts.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.card}>
      {drafts.map(draft => (
        <UnlistedNote key={draft.id} draft={draft} onOpen={onOpen} />
      ))}
    </ScrollView>
  );
}

function UnlistedNote({
  draft,
  onOpen,
}: Props & { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const title = useStore(draft.state, state => state.title);
  const type = useStore(draft.state, state => state.body.type);
  return (
    <Row
      icon={type}
      label={displayTitle(t, { title, type })}
      detail={t('editor.unlisted')}
      chevron
      onPress={() => onOpen(draft.id)}
    />
  );
}

const useStyles = themedSheet(colors => ({
  card: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '30%',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
