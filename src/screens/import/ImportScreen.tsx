import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useImport } from '../../context/importing';
import type { ScreenProps } from '../../navigation/types';
import { Counts } from './Counts';
import { Page, type PageProps } from './Page';
import { Remarks } from './Remarks';
import { Sources } from './Sources';

export function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { step, choose, cancel } = useImport(useIsFocused());

  const showNotes = () =>
    navigation.popTo('Tabs', {
      screen: 'Notes',
      params: { categoryId: undefined },
    });
  const pick = () => void choose().then(restored => restored && showNotes());
  const again = { label: t('importing.chooseOthers'), onPress: pick };
  const stop = { label: t('common.cancel'), onPress: cancel };

  function page(): PageProps {
    switch (step.kind) {
      case 'start':
        return {
          title: t('importing.start.title'),
          detail: t('importing.start.detail'),
          main: { label: t('importing.start.choose'), onPress: pick },
        };
      case 'reading':
        return {
          title: t('importing.reading'),
          detail: t('importing.readingDetail'),
          other: stop,
          activity: step.share ? (
            <ProgressBar value={step.share} label={t('importing.reading')} />
          ) : (
            <Spinner />
          ),
        };
      case 'found':
        return {
          title: t('importing.found', { count: step.findings.added }),
          detail: t('importing.foundDetail'),
          main: {
            label: t('importing.confirm', { count: step.findings.added }),
            onPress: step.accept,
          },
          other: stop,
        };
      case 'writing':
        return { title: t('importing.writing'), activity: <Spinner /> };
      case 'imported':
        return {
          icon: 'check',
          title: t('importing.imported', { count: step.findings.added }),
          detail: t('importing.importedDetail'),
          main: { label: t('importing.showNotes'), onPress: showNotes },
          other: again,
        };
      case 'nothingToAdd': {
        const count = step.findings.known;
        const why = count > 0 ? 'nothingNew' : 'nothingFound';
        return {
          icon: count > 0 ? 'info' : 'warning',
          title: t(`importing.${why}`),
          detail: t(`importing.${why}Detail`, { count }),
          main: again,
        };
      }
      case 'failed':
        return {
          icon: 'warning',
          title: t('importing.failed'),
          detail: step.message,
          main: { ...again, label: t('importing.start.choose') },
        };
    }
  }

  return (
    <Screen>
      <Header title={t('importing.title')} onBack={() => navigation.goBack()} />
      <Page key={step.kind} {...page()}>
        {step.kind === 'start' && <Sources />}
        {'findings' in step && (
          <>
            {step.findings.added > 0 && <Counts findings={step.findings} />}
            <Remarks remarks={step.findings.remarks} />
          </>
        )}
      </Page>
    </Screen>
  );
}
