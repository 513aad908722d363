import { Component, type ReactNode } from 'react';
import { Button, StatusMessage, Wordmark } from '../../design-system';
import { useLocalizer } from '../i18n/useLocalizer';
import { PageFrame } from '../layout/PageFrame';

function ErrorPage({ onReset }: { onReset: () => void }) {
  const { t } = useLocalizer();
  return (
    <PageFrame header={<Wordmark />}>
      <StatusMessage
        icon="alert-circle-outline"
        tone="critical"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.action')} onPress={onReset} />
      </StatusMessage>
    </PageFrame>
  );
}

/** Sits below the store, so resetting it remounts the screens and keeps the typed values. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorPage onReset={() => this.setState({ hasError: false })} />;
  }
}
