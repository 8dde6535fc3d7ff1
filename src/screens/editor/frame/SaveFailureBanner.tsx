import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useNotebook } from '../../../context/notebook';

export function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { drafts } = useNotebook();
  const failure = useStore(drafts.failure);
  if (!failure) return null;
  return (
    <Banner
      message={t(
        failure === 'full' ? 'common.storageFull' : 'editor.saveFailed',
      )}
      action={{
        label: t('common.retry'),
        onPress: () => void drafts.flushAll(),
      }}
    />
  );
}
