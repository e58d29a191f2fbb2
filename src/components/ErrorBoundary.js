import { Component } from 'react';

import { i18n } from '../i18n';
import ErrorState from './ErrorState';

/** Replaces a crashed subtree with a Retry screen. React supports this only in a class. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorState
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
