import { Component, type ReactNode } from 'react';

import { t } from '../i18n';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './Screen';

interface ErrorBoundaryProps {
  /** Removes stored state that may have caused the error, before the children mount again. */
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly resetError = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <EmptyState
          title={t('errors.crashTitle')}
          text={t('errors.crashText')}
          action={{ label: t('errors.restart'), variant: 'primary', onPress: this.resetError }}
        />
      </ScreenFrame>
    );
  }
}
