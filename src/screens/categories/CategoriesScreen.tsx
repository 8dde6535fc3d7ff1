import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { EmptyState } from '../../components/EmptyState';
import {
  clearOfFloatingButton,
  FLOATING_BUTTON_REACH,
  FloatingButton,
} from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { useRowMotion } from '../../components/motion';
import { Screen } from '../../components/Screen';
import { useOverlay } from '../../components/useOverlay';
import {
  useCategoriesQuery,
  useCategoryCounts,
} from '../../context/categories';
import { useToastClearance } from '../../context/feedback';
import { CategoryDialog } from './CategoryDialog';
import { CategoryRow } from './CategoryRow';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const creating = useOverlay();
  useToastClearance(FLOATING_BUTTON_REACH);
  return (
    <Screen bottomInset={false}>
      <Header title={t('categories.title')} />
      <CategoryList />
      <FloatingButton label={t('categories.new')} onPress={creating.open} />
      <CategoryDialog {...creating.props} />
    </Screen>
  );
}

function CategoryList(): ReactElement {
  const { t } = useTranslation();
  const { data: categories, isError, refetch } = useCategoriesQuery();
  const counts = useCategoryCounts();
  const rowMotion = useRowMotion();
  if (isError) {
    return (
      <EmptyState
        icon="warning"
        title={t('categories.unreadable')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (categories?.length === 0)
    return <EmptyState icon="categories" title={t('categories.empty')} />;
  return (
    <Animated.FlatList
      itemLayoutAnimation={rowMotion}
      data={categories}
      renderItem={({ item }) => (
        <CategoryRow
          category={item}
          count={counts && (counts.get(item.id) ?? 0)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={clearOfFloatingButton}
    />
  );
}
