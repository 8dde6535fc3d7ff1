import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Cover, CoverContext, type Covering } from '../../components/Cover';
import { ProgressDialog } from '../../components/ProgressDialog';
import { Screen } from '../../components/Screen';
import { LockPromptsContext, useLockState } from '../../context/lock';
import { useNotebook } from '../../context/notebook';
import type { LockState } from '../../lock/Latch';
import { LockSheet } from './LockSheet';
import { PassphrasePage } from './PassphrasePage';
import { createPrompter, type Prompter } from './prompts';

/** Shows the lock's prompts, and stands before the whole app when the user has asked for that. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { lock, services } = useNotebook();
  const [prompter] = useState(() => createPrompter(lock, services.clock));
  const covering = useLockState(coveringOfApp);
  useEffect(() => prompter.follow(), [prompter]);
  return (
    <LockPromptsContext value={prompter}>
      <Cover covering={covering}>{children}</Cover>
      {covering === 'shut' && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>
            <PassphrasePage title={t('lock.open.app')} />
          </Screen>
        </View>
      )}
      <Prompts prompter={prompter} shut={covering === 'shut'} />
    </LockPromptsContext>
  );
}

/** The phone shows the last frame again before the app can look at the time, so that frame must be bare. */
function coveringOfApp(state: LockState): Covering {
  if (!state.guardsApp) return 'none';
  if (state.status === 'closed') return 'shut';
  return state.inBackground ? 'veiled' : 'none';
}

interface PromptsProps {
  prompter: Prompter;
  shut: boolean;
}

function Prompts({ prompter, shut }: PromptsProps): ReactElement {
  const { request, progress } = useStore(prompter.shown);
  const veil = useLockState(state => (state.inBackground ? 'veiled' : 'none'));
  return (
    <CoverContext value={shut ? 'shut' : veil}>
      {request && (
        <LockSheet
          key={request.id}
          purpose={request.purpose}
          onClosed={prompter.answer}
        />
      )}
      <ProgressDialog {...progress} />
    </CoverContext>
  );
}
