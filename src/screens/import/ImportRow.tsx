import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="import"
      label={t('importing.title')}
      detail={t('importing.summary')}
      chevron
      onPress={() => navigation.navigate('Import')}
    />
  );
}
