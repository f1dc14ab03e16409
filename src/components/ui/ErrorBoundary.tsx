import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface CrashScreenProps {
  header?: ReactNode;
  onRetry: () => void;
}

function CrashScreen({ header, onRetry }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  /** Shown above the error, so that a screen which keeps failing can still be left. */
  fallbackHeader?: ReactNode;
  onError?: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen header={this.props.fallbackHeader} onRetry={() => this.setState({ hasError: false })} />;
  }
}
