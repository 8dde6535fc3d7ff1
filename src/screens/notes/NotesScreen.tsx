import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigationState,
  type CompositeScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useBackToEnd } from '../../context/backButton';
import { useCategories } from '../../context/categories';
import { useArchiveHasHits } from '../../context/notes';
import { newId } from '../../model/id';
import type { ScreenProps, TabRoutes } from '../../navigation/types';
import { BackupHint } from '../backup/BackupHint';
import { NewNoteMenu } from './NewNoteMenu';
import { NoteBrowser } from './NoteBrowser';
import { NotesMenu } from './NotesMenu';

type Props = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, 'Notes'>,
  ScreenProps<'Tabs'>
>;

export function NotesScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const categories = useCategories();
  const [search, setSearch] = useState('');
  const wanted = route.params?.categoryId;
  const categoryId = wanted && categories.find(({ id }) => id === wanted)?.id;
  const archiveHasHits = useArchiveHasHits(search);
  useBackToEnd(search !== '', () => setSearch(''));
  // A search that outlived a visit to another tab would hide the notes of a category chosen there.
  const onTab = useNavigationState(
    ({ routes, index }) => routes[index]?.key === route.key,
  );
  if (!onTab && search !== '') setSearch('');

  return (
    <Screen bottomInset={false}>
      <NoteBrowser
        shelf="notes"
        search={search}
        onSearch={setSearch}
        categoryId={categoryId}
        onCategory={id => navigation.setParams({ categoryId: id })}
        header={select => (
          <Header title={t('notes.title')}>
            <NotesMenu select={select} />
          </Header>
        )}
        hint={
          archiveHasHits ? (
            <Button
              variant="text"
              icon="archive"
              label={t('notes.archiveHits')}
              onPress={() => navigation.navigate('Archive', { search })}
            />
          ) : search === '' && categoryId === undefined ? (
            <BackupHint />
          ) : undefined
        }
        floating={
          <NewNoteMenu
            onChoose={type => {
              // The new note would seem lost among the hits of an old search.
              setSearch('');
              navigation.navigate('Editor', {
                noteId: newId(),
                create: { type, categoryId },
              });
            }}
          />
        }
      />
    </Screen>
  );
}
