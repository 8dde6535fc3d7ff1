import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Screen } from './src/components/Screen';
import { BackupProvider } from './src/context/backup/board';
import { ExportProvider } from './src/context/export';
import { FeedbackProvider } from './src/context/feedback';
import { NotebookProvider } from './src/context/NotebookProvider';
import { useOpening } from './src/context/opening';
import { AppNavigator } from './src/navigation/AppNavigator';
import { wordingFor } from './src/notebook/wording';
import type { Services } from './src/ports/services';
import { BackupDialogs } from './src/screens/backup/BackupDialogs';
import { LockGate } from './src/screens/lock/LockGate';
import { CrashGuard } from './src/screens/startup/CrashGuard';
import { OpenFailedScreen } from './src/screens/startup/OpenFailedScreen';
import { useTheme } from './src/theme';

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactElement {
  const { dark } = useTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={wordingFor(services)}>
            <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
            <Notebook services={services} />
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Notebook({ services }: Props): ReactElement {
  const opening = useOpening(services);
  switch (opening.status) {
    case 'opening':
      return <Screen />;
    case 'failed':
      return (
        <FeedbackProvider>
          <OpenFailedScreen
            services={services}
            error={opening.error}
            onRetry={opening.retry}
          />
        </FeedbackProvider>
      );
    case 'open':
      return (
        <NotebookProvider notebook={opening.notebook}>
          <LockGate>
            <FeedbackProvider>
              <CrashGuard>
                <ExportProvider>
                  <BackupProvider>
                    <AppNavigator />
                    <BackupDialogs />
                  </BackupProvider>
                </ExportProvider>
              </CrashGuard>
            </FeedbackProvider>
          </LockGate>
        </NotebookProvider>
      );
  }
}
