import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SketchThumbnail } from '../../components/SketchThumbnail';
import { Touchable } from '../../components/Touchable';
import { useThumbnail } from '../../context/notes';
import { displayTitle } from '../../i18n/format';
import { isBlank } from '../../model/content';
import type { NoteSummary } from '../../model/listing';
import { radii, spacing, themedSheet } from '../../theme';
import { MarkedLine } from './MarkedLine';
import { NoteFacts, type NoteFactsProps } from './NoteFacts';
import { PreviewLine } from './PreviewLine';

const THUMBNAIL = 60;

interface Props extends NoteFactsProps {
  note: NoteSummary;
  search: string;
  /** Undefined while the list is not selecting. */
  selected: boolean | undefined;
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
}

export function NoteRow({
  note,
  search,
  selected,
  onOpen,
  onToggle,
  category,
  sort,
  now,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selecting = selected !== undefined;
  const toggle = () => onToggle(note.id);
  return (
    <Touchable
      testID="note-row"
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={selecting ? toggle : () => onOpen(note.id)}
      onLongPress={toggle}
      accessibilityActions={[
        { name: 'longpress', label: t('notes.selectOne') },
      ]}
      onAccessibilityAction={toggle}
      style={[styles.card, selected && styles.selectedCard]}
    >
      <View style={[styles.badge, selected && styles.selectedBadge]}>
        <Icon
          name={selected ? 'check' : note.type}
          size={20}
          color={selected ? 'onPrimary' : 'onPrimaryContainer'}
          label={t(`notes.type.${note.type}`)}
        />
      </View>
      <View style={styles.words}>
        <MarkedLine
          variant="strong"
          text={displayTitle(t, note)}
          search={isBlank(note.title) ? '' : search}
        />
        <PreviewLine note={note} search={search} />
        <NoteFacts note={note} category={category} sort={sort} now={now} />
      </View>
      {note.locked && <Icon name="lock" size={20} color="muted" />}
      {note.preview?.type === 'sketch' && note.preview.strokes > 0 && (
        <RowThumbnail id={note.id} />
      )}
    </Touchable>
  );
}

/** Holds the place of a row whose page is being read again. */
export function BlankRow(): ReactElement {
  return <View style={useStyles().card} />;
}

function RowThumbnail({ id }: { id: string }): ReactElement {
  const styles = useStyles();
  const thumbnail = useThumbnail(id);
  return (
    <View style={styles.thumbnail}>
      {thumbnail && <SketchThumbnail thumbnail={thumbnail} size={THUMBNAIL} />}
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 90,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  selectedCard: { backgroundColor: colors.primaryContainer },
  badge: {
    padding: 10,
    borderRadius: radii.chip,
    backgroundColor: colors.primaryContainer,
  },
  selectedBadge: { backgroundColor: colors.primary },
  words: { flex: 1, gap: 1 },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL },
}));
