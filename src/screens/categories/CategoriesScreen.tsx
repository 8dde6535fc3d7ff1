import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import {
  clearOfFloatingButton,
  FloatingButton,
} from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useOverlay } from '../../components/useOverlay';
import {
  useCategoriesQuery,
  useCategoryCounts,
} from '../../context/categories';
import { CategoryDialog } from './CategoryDialog';
import { CategoryRow } from './CategoryRow';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const creating = useOverlay();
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
    <FlatList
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
