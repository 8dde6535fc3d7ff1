import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { checkCategoryName, type Category } from '../model/category';
import { useFeedback } from './feedback';
import { useNotebook } from './notebook';

export type CategoryFields = Pick<Category, 'name' | 'color'>;

const NONE: readonly Category[] = [];

export function useCategoriesQuery(): UseQueryResult<Category[]> {
  const { store } = useNotebook();
  return useQuery({
    queryKey: ['categories'],
    queryFn: () => store.categories.all(),
  });
}

export function useCategories(): readonly Category[] {
  return useCategoriesQuery().data ?? NONE;
}

export function useCategoryCounts(): ReadonlyMap<string, number> | undefined {
  const { store } = useNotebook();
  return useQuery({
    queryKey: ['notes', 'counts'],
    queryFn: () => store.categories.counts(),
    enabled: useIsFocused(),
  }).data;
}

/** Adds a category, or changes the one with `id`. It gives the category's id. */
export function useSaveCategory(
  id?: string,
): UseMutationResult<string, Error, CategoryFields> {
  const { t } = useTranslation();
  const { store } = useNotebook();
  return useMutation({
    mutationFn: async fields => {
      // The store knows the two fixed chips only by their English names.
      checkCategoryName(fields.name, [
        t('notes.all'),
        t('common.uncategorised'),
      ]);
      if (id === undefined) return (await store.categories.add(fields)).id;
      await store.categories.update(id, fields);
      return id;
    },
  });
}

export function useDeleteCategory(): (category: Category) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useNotebook();
  const { attempt, confirm } = useFeedback();
  return async ({ id, name }) => {
    const agreed = await confirm({
      title: t('categories.deleteTitle', { name }),
      message: t('categories.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) await attempt(() => store.categories.remove(id));
  };
}
