import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useOverlay } from '../../components/useOverlay';
import { useChangeSettings, useSettings } from '../../context/settings';
import { SORT_ORDERS } from '../../model/settings';

export function SortRow(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const change = useChangeSettings();
  const sheet = useOverlay();
  return (
    <>
      <Row
        icon="sort"
        label={t('settings.sort')}
        detail={t(`settings.sortBy.${settings.sort}`)}
        chevron
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('settings.sort')}>
        <View role="radiogroup" aria-label={t('settings.sort')}>
          {SORT_ORDERS.map(sort => (
            <Row
              key={sort}
              label={t(`settings.sortBy.${sort}`)}
              selected={sort === settings.sort}
              onPress={() => sheet.closeThen(() => change({ sort }))}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
