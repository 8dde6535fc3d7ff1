import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useLockState } from '../../context/lock';

export function LockRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const off = useLockState(({ status }) => status === 'off');
  return (
    <Row
      icon="lock"
      label={t('lock.title')}
      detail={t('lock.summary')}
      value={t(off ? 'lock.off' : 'lock.on')}
      chevron
      onPress={() => navigation.navigate('Lock')}
    />
  );
}
