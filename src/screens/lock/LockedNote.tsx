import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Cover } from '../../components/Cover';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { PrivateTypingContext } from '../../components/TextField';
import { useFeedback } from '../../context/feedback';
import { useLockState } from '../../context/lock';
import { useNoteHeads } from '../../context/notes';
import type { Draft } from '../../editing/Draft';
import { displayTitle } from '../../i18n/format';
import { SaveFailureBanner } from '../editor/frame/SaveFailureBanner';
import { PassphrasePage } from './PassphrasePage';

interface GuardProps {
  draft: Draft;
  /** The lock is open again, and the draft has to be opened anew. */
  onOpened: () => void;
  children: ReactNode;
}

/** All that differs on screen for a locked note, so that no editor has to know. */
export function NoteGuard({
  draft,
  onOpened,
  children,
}: GuardProps): ReactElement {
  const locked = useStore(draft.state, state => state.locked);
  const sealed = useStore(draft.state, state => state.sealed);
  const closed = useLockState(state => locked && state.status === 'closed');
  const veiled = useLockState(state => locked && state.inBackground);
  const { t } = useTranslation();
  const { toast } = useFeedback();
  // Also replaces an Undo toast, which would keep deleted items in memory.
  const announce = useEffectEvent(() => toast(t('lock.closedNow')));
  useEffect(() => {
    if (closed) announce();
  }, [closed]);

  if (sealed || closed) return <LockedNote id={draft.id} onOpened={onOpened} />;
  return (
    <PrivateTypingContext value={locked}>
      <Cover covering={veiled ? 'veiled' : 'none'}>{children}</Cover>
    </PrivateTypingContext>
  );
}

interface Props extends Pick<GuardProps, 'onOpened'> {
  id: string;
}

export function LockedNote({ id, onOpened }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [note] = useNoteHeads([id]);
  const open = useLockState(({ status }) => status === 'open');
  const opened = useEffectEvent(onOpened);
  useLayoutEffect(() => {
    if (open) opened();
  }, [open]);
  return (
    <Screen>
      <Header
        title={note && displayTitle(t, note)}
        onBack={() => navigation.goBack()}
      />
      <SaveFailureBanner />
      <PassphrasePage title={t('lock.open.note')} />
    </Screen>
  );
}
