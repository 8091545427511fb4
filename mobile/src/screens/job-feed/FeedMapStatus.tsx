import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedPage } from '@/api/schema';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { PagedQuery } from '@/hooks/use-screen-query';

interface FeedMapStatusProps {
  query: PagedQuery<FeedPage>;
  jobCount: number;
  isTruncated: boolean;
  emptyAction: ButtonProps;
}

/** Says why jobs are missing from the map. Renders nothing when it shows them all. */
export function FeedMapStatus({
  query,
  jobCount,
  isTruncated,
  emptyAction,
}: FeedMapStatusProps): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <>
        <ErrorNotice error={query.error} />
        <Button
          isCompact
          label={t('common.retry')}
          isPending={query.isFetching}
          onPress={query.refetch}
        />
      </>
    );
  }
  if (!query.data) {
    return query.isPaused ? (
      <Notice tone="muted" icon="cloud-off" message={t('errors.offline')} />
    ) : (
      <Notice icon="loader" message={t('common.loading')} />
    );
  }
  if (jobCount === 0) {
    return (
      <>
        <Notice icon="search" message={t('feed.emptyTitle')} />
        <Button isCompact {...emptyAction} />
      </>
    );
  }
  return isTruncated && <Notice message={t('map.feed.truncated', { number: jobCount })} />;
}
