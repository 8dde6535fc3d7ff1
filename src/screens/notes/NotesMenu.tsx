import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, type MenuItem } from '../../components/Menu';
import { useLockNow } from '../../context/lock';
import { useSettings } from '../../context/settings';

export function NotesMenu({ select }: { select: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keepDeleted } = useSettings();
  const items: (MenuItem | false)[] = [
    select,
    {
      icon: 'bell',
      label: t('reminders.list.title'),
      onPress: () => navigation.navigate('Reminders'),
    },
    {
      icon: 'archive',
      label: t('notes.archive'),
      onPress: () => navigation.navigate('Archive'),
    },
    keepDeleted && {
      icon: 'delete',
      label: t('notes.trash'),
      onPress: () => navigation.navigate('Trash'),
    },
    useLockNow() ?? false,
  ];
  return (
    <Menu
      label={t('common.moreOptions')}
      items={items.filter(item => item !== false)}
    />
  );
}
