import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnavailableError } from '@/api/errors';
import { translateError } from '@/i18n/translate-error';

import { ScrollBody } from './ScrollBody';
import { EmptyState } from './ui/EmptyState';
import { Skeleton } from './ui/Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached data included, or else its loading, offline or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollBody>
      <QueryPlaceholder query={query} />
    </ScrollBody>
  );
}

export function QueryPlaceholder({
  query,
}: {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'>;
}): ReactNode {
  const { t } = useTranslation();
  // A paused query resumes by itself on reconnect.
  if (query.isPaused)
    return <EmptyState icon="cloud-off" tone="muted" title={t('errors.offline')} />;
  if (!query.error) return <Skeleton />;
  if (isUnavailableError(query.error))
    return <EmptyState icon="slash" tone="muted" title={translateError(query.error)} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="red"
      title={translateError(query.error)}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: query.refetch }}
    />
  );
}
