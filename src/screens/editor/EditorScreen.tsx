import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { LateSpinner } from '../../components/Spinner';
import { useFeedback } from '../../context/feedback';
import type { ScreenProps, StackRoutes } from '../../navigation/types';
import { useOpenEditor } from '../../navigation/useOpenEditor';
import { LockedNote, NoteGuard } from '../lock/LockedNote';
import { DamagedFile } from '../startup/DamagedFile';
import { EditorBody } from './EditorBody';
import { useOpenDraft } from './useOpenDraft';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const [tries, setTries] = useState(0);
  return (
    <Visit
      key={`${route.params.noteId} ${tries}`}
      params={route.params}
      onRetry={() => setTries(tries + 1)}
    />
  );
}

interface VisitProps {
  params: StackRoutes['Editor'];
  onRetry: () => void;
}

function Visit({ params, onRetry }: VisitProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const opening = useOpenDraft(params);

  const showList = useEffectEvent(() => {
    openEditor(null);
    toast(t('editor.missing'));
  });
  useEffect(() => {
    if (opening === 'missing') showList();
  }, [opening]);

  if (typeof opening === 'object') {
    return (
      <NoteGuard draft={opening} onOpened={onRetry}>
        <EditorBody draft={opening} />
      </NoteGuard>
    );
  }
  if (opening === 'locked') {
    return <LockedNote id={params.noteId} onOpened={onRetry} />;
  }
  return (
    <Screen>
      <Header onBack={() => navigation.goBack()} />
      {opening === 'loading' && <LateSpinner />}
      {opening === 'damaged' && (
        <EmptyState
          icon="warning"
          title={t('lock.damaged.title')}
          message={t('lock.damaged.message')}
        />
      )}
      {opening === 'fileDamaged' && <DamagedFile onRetry={onRetry} />}
      {opening === 'failed' && (
        <EmptyState
          icon="warning"
          title={t('editor.unreadable')}
          message={t('editor.unreadableHint')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </Screen>
  );
}
