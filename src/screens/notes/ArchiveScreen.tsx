import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Menu } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { NoteBrowser } from './NoteBrowser';

export function ArchiveScreen({
  navigation,
  route,
}: ScreenProps<'Archive'>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState(route.params?.search ?? '');
  return (
    <Screen bottomInset={false}>
      <NoteBrowser
        shelf="archive"
        search={search}
        onSearch={setSearch}
        header={select => (
          <Header title={t('notes.archive')} onBack={() => navigation.goBack()}>
            <Menu label={t('common.moreOptions')} items={[select]} />
          </Header>
        )}
      />
    </Screen>
  );
}
