import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface Props {
  children: ReactNode;
}

/** Editors save as they unmount, so a crash beneath this guard costs no typing. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onReopen={() => this.setState({ crashed: false })} />;
  }
}

function CrashScreen({ onReopen }: { onReopen: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title={t('startup.crash.title')}
        message={t('startup.crash.message')}
        action={{ label: t('startup.crash.reopen'), onPress: onReopen }}
      />
    </Screen>
  );
}
