import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dot } from '../../components/Dot';
import { Menu } from '../../components/Menu';
import { Touchable } from '../../components/Touchable';
import { useOverlay } from '../../components/useOverlay';
import { useDeleteCategory } from '../../context/categories';
import type { Category } from '../../model/category';
import { radii, spacing, themedSheet } from '../../theme';
import { CategoryDialog } from './CategoryDialog';

interface Props {
  category: Category;
  count: number | undefined;
}

export function CategoryRow({ category, count }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const editing = useOverlay();
  const deleteCategory = useDeleteCategory();
  return (
    <View style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Notes',
            params: { categoryId: category.id },
          })
        }
        style={styles.main}
      >
        <Dot color={category.color} size={20} />
        <View style={styles.words}>
          <AppText variant="strong">{category.name}</AppText>
          <AppText variant="detail" color="muted">
            {count === undefined ? ' ' : t('categories.count', { count })}
          </AppText>
        </View>
      </Touchable>
      <Menu
        label={t('categories.options', { name: category.name })}
        items={[
          { icon: 'edit', label: t('categories.edit'), onPress: editing.open },
          {
            icon: 'delete',
            label: t('common.delete'),
            danger: true,
            onPress: () => void deleteCategory(category),
          },
        ]}
      />
      <CategoryDialog {...editing.props} category={category} />
    </View>
  );
}

const useStyles = themedSheet(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingStart: 20,
    paddingVertical: 15,
    borderRadius: radii.card,
  },
  words: { flexShrink: 1 },
}));
