import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CrashReporter } from '../services/types';
import { useTheme } from '../theme';
import { EmptyState, Stack } from './ui';

function CrashView({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack grow justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="tool"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Stack>
  );
}

export class ErrorBoundary extends Component<
  { crashReporter: CrashReporter; children: ReactNode },
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(error);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashView onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
