import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { useCategories } from '../../context/categories';
import type { NoteQuery } from '../../model/listing';
import { spacing } from '../../theme';

type Choice = NoteQuery['categoryId'];

interface Props {
  value: Choice;
  onChange: (categoryId: Choice) => void;
}

export function CategoryChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const choices: { id: Choice; name: string; color?: string }[] = [
    { id: undefined, name: t('notes.all') },
    ...useCategories(),
    { id: null, name: t('common.uncategorised') },
  ];

  // The Categories tab can choose a chip that is out of sight.
  const rowRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const [middles, setMiddles] = useState<ReadonlyMap<Choice, number>>(
    () => new Map(),
  );
  const middle = middles.get(value);
  useEffect(() => {
    if (middle !== undefined && width > 0)
      rowRef.current?.scrollTo({
        x: Math.max(0, middle - width / 2),
        animated: false,
      });
  }, [middle, width]);

  return (
    <ScrollView
      ref={rowRef}
      horizontal
      role="radiogroup"
      aria-label={t('notes.filter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={styles.chips}
    >
      {choices.map(({ id, name, color }) => (
        <Chip
          key={String(id)}
          label={name}
          dot={color}
          selected={id === value}
          onPress={() => onChange(id)}
          onLayout={({ nativeEvent: { layout } }) =>
            setMiddles(known =>
              new Map(known).set(id, layout.x + layout.width / 2),
            )
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
