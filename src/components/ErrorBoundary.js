import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { ART } from '../assets/art';
import { useServices } from '../services/ServicesContext';
import { EmptyState, Screen } from './common';

function RecoveryScreen({ onRetry }) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <EmptyState
        art={ART.seedling}
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
        secondaryAction={{
          label: t('recovery.restart'),
          onPress: () => system.restartApp(),
        }}
      />
    </Screen>
  );
}

/** React logs the error itself; this only replaces the blank screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return (
        <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}
