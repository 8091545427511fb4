import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { CenteredPage } from './ui/CenteredPage';
import { EmptyState } from './ui/EmptyState';

/** Replaces a screen that fails to render. The retry clears the cache, which may be the cause. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary FallbackComponent={CrashPage} onReset={() => queryClient.clear()}>
      {children}
    </ErrorBoundary>
  );
}

function CrashPage({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon="alert-circle"
        tone="red"
        title={t('errors.internal_error')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </CenteredPage>
  );
}
