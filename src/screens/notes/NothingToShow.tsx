import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { NoteQuery } from '../../model/listing';

const SHELF_ICONS = {
  notes: 'write',
  archive: 'archive',
  trash: 'delete',
} as const;

interface Props {
  query: NoteQuery;
  onSearchAll: () => void;
  children?: ReactNode;
}

export function NothingToShow({
  query: { shelf, search, categoryId },
  onSearchAll,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (categoryId !== undefined) {
    const searchAll = { label: t('notes.searchAll'), onPress: onSearchAll };
    return (
      <EmptyState
        icon="category"
        title={t('notes.emptyCategory')}
        action={search ? searchAll : undefined}
      >
        {children}
      </EmptyState>
    );
  }
  if (search) {
    return (
      <EmptyState icon="search" title={t('notes.noMatch', { search })}>
        {children}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SHELF_ICONS[shelf]}
      title={t(`notes.empty.${shelf}.title`)}
      message={t(`notes.empty.${shelf}.message`)}
    />
  );
}
