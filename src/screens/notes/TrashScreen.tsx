import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Menu } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { useTrash } from '../../context/trash';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { NoteBrowser } from './NoteBrowser';

export function TrashScreen({
  navigation,
}: ScreenProps<'Trash'>): ReactElement {
  const { t } = useTranslation();
  const trash = useTrash();
  const [search, setSearch] = useState('');
  return (
    <Screen bottomInset={false}>
      <NoteBrowser
        shelf="trash"
        search={search}
        onSearch={setSearch}
        header={select => (
          <Header title={t('notes.trash')} onBack={() => navigation.goBack()}>
            <Menu
              label={t('common.moreOptions')}
              items={[
                select,
                {
                  icon: 'delete',
                  label: t('actions.emptyTrash'),
                  danger: true,
                  disabled: select.disabled,
                  onPress: trash.empty,
                },
              ]}
            />
          </Header>
        )}
        hint={
          <AppText variant="detail" color="muted" style={styles.hint}>
            {t('notes.trashHint')}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: spacing.lg,
    paddingBottom: 12,
    textAlign: 'center',
  },
});
