import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import useBottomInset from '../hooks/useBottomInset';
import useIsOnline from '../hooks/useIsOnline';
import useRefetchOnReturn from '../hooks/useRefetchOnReturn';
import useRefreshControl from '../hooks/useRefreshControl';
import { flattenPages, getUsableData } from '../utils/queryData';
import Button from './Button';
import OfflineBanner from './states/OfflineBanner';
import QueryPlaceholder from './states/QueryPlaceholder';

/**
 * The scrolling body of a screen over an infinite `query`, with every loading state.
 * `renderItem(item, index, items)` draws a row. `header` scrolls with the rows, and `emptyState`
 * replaces them when there are none. A pull also calls `onRefresh`, for data in the header.
 */
export default function PagedList({
  query,
  renderItem,
  header,
  emptyState,
  gap = 'md',
  onRefresh,
  ...props
}) {
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch({ refetchCachedPages: false }), onRefresh?.()]),
  );
  useRefetchOnReturn(query);
  const data = getUsableData(query);
  const items = useMemo(() => flattenPages(data), [data]);
  const hasBanner = data !== undefined && (!isOnline || query.isError);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && isOnline) query.fetchNextPage();
  }

  const listHeader = (hasBanner || Boolean(header)) && (
    <View style={styles.header}>
      {hasBanner && <OfflineBanner query={query} />}
      {header}
    </View>
  );

  // The button covers a failed page, and an end that was reached during a refetch.
  const listFooter = query.isFetching ? (
    <ActivityIndicator aria-label="Loading more" color={colors.brand} style={styles.spinner} />
  ) : (
    <Button variant="text" label="Load more" isOnlineOnly onPress={loadNextPage} />
  );

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: spacing[gap] }}>{renderItem(item, index, items)}</View>
      )}
      ListHeaderComponent={listHeader || null}
      ListEmptyComponent={data ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={data && query.hasNextPage ? listFooter : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // By default, a new first row would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomInset + spacing.sm }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  spinner: { padding: spacing.md },
});
