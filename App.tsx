import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DirectionContext } from './src/components/direction';
import { Screen } from './src/components/Screen';
import { LateSpinner } from './src/components/Spinner';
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
            <LanguageDirection>
              <Notebook services={services} />
            </LanguageDirection>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LanguageDirection({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { i18n } = useTranslation();
  return (
    <DirectionContext value={i18n.dir(i18n.language)}>
      {children}
    </DirectionContext>
  );
}

function Notebook({ services }: Props): ReactElement {
  const opening = useOpening(services);
  switch (opening.status) {
    case 'opening':
      return (
        <Screen>
          <LateSpinner />
        </Screen>
      );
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
