import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dot } from '../../components/Dot';
import { Icon } from '../../components/Icon';
import { useFormat } from '../../i18n/format';
import type { Category } from '../../model/category';
import type { NoteHead } from '../../model/note';
import { nextRing } from '../../model/reminder';
import type { SortOrder } from '../../model/settings';
import { spacing, type ColorRole } from '../../theme';

export interface NoteFactsProps {
  note: NoteHead;
  category: Category | undefined;
  sort: SortOrder;
  now: number;
}

/** A row's last line: its pin and date, its category and its bell. */
export function NoteFacts({
  note,
  category,
  sort,
  now,
}: NoteFactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const date = Date.parse(sort === 'created' ? note.createdAt : note.updatedAt);
  const ring = note.trashedAt === null ? nextRing(note.reminder, now) : null;
  return (
    <View style={styles.facts}>
      <Fact text={format.listDate(date, now)}>
        {note.pinned && (
          <Icon name="pin" size={13} color="muted" label={t('notes.pinned')} />
        )}
      </Fact>
      {category && (
        <Fact text={category.name}>
          <Dot color={category.color} />
        </Fact>
      )}
      {ring !== null && (
        <Fact text={format.reminderTime(ring, now)} color="primary">
          <Icon
            name="bell"
            size={13}
            color="primary"
            label={t('notes.reminder')}
          />
        </Fact>
      )}
    </View>
  );
}

function Fact({
  text,
  color = 'muted',
  children,
}: {
  text: string;
  color?: ColorRole;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.fact}>
      {children}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
