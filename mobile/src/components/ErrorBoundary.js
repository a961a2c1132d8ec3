import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';
import { Column } from './Stack.js';

function CrashFallback({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Column isFlexible padding="lg">
        <EmptyState
          icon="whistle-outline"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.restart'), onPress: onRestart }}
        />
      </Column>
    </Screen>
  );
}

/** React itself logs the error that this catches. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    this.props.onCrash();
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashFallback onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
