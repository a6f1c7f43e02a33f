import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '#shared/components';
import { i18n } from '#shared/i18n';

interface ErrorBoundaryProps {
  onBack?: () => void;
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

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <Screen isScrollable>
        <EmptyState
          illustration="error"
          title={i18n.t('shell:crash.title')}
          message={i18n.t('shell:crash.message')}
          action={{
            label: i18n.t('actions.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        >
          {onBack && <Button label={i18n.t('actions.back')} variant="plain" onPress={onBack} />}
        </EmptyState>
      </Screen>
    );
  }
}
