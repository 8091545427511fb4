import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import type { Page, PagedQuery } from '@/hooks/use-screen-query';
import { SPACING } from '@/theme';

import { ErrorNotice } from './ErrorNotice';
import { QueryPlaceholder } from './QueryView';
import { Button } from './ui/Button';
import { EmptyState, type EmptyStateProps } from './ui/EmptyState';
import { Stack } from './ui/Layout';

interface PagedListProps<Data extends Page> {
  query: PagedQuery<Data>;
  renderItem: (item: Data['items'][number]) => ReactElement;
  emptyState: EmptyStateProps;
  header?: ReactNode;
}

/** A virtualized list with paging, pull to refresh, and loading, empty and error states. */
export function PagedList<Data extends Page>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Data>): ReactNode {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    // Cancelling a running refetch would leave the loaded pages stale. This call waits for such a
    // refetch instead and adds no items, so a second call then loads the page.
    const { data, isFetchNextPageError } = await query.fetchNextPage({ cancelRefetch: false });
    if (!isFetchNextPageError && data?.items.length === query.data?.items.length)
      await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      data={query.data?.items}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing && !query.isPaused}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        header || query.isRefetchError ? (
          <Stack gap="md">
            {header}
            {query.isRefetchError && <ErrorNotice error={query.error} />}
          </Stack>
        ) : undefined
      }
      ListEmptyComponent={
        query.data ? <EmptyState {...emptyState} /> : <QueryPlaceholder query={query} />
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ActivityIndicator />}
          {query.isFetchNextPageError && (
            <Button variant="outline" label={t('common.retry')} onPress={query.fetchNextPage} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, padding: SPACING.lg } });
