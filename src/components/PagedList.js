import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, SPACING } from '../constants/theme';
import { useIsOnline } from '../context/services';
import { NoMatchState } from './NoMatchState';
import { OutdatedNotice } from './OutdatedNotice';
import { Placeholder } from './Placeholder';
import { PullToRefresh } from './PullToRefresh';

const FLOATING_BUTTON_CLEARANCE = 88;

/**
 * A virtualised list with its loading, empty, no-match and error states.
 *
 * @param {object} props
 * @param {object} props.list The result of usePagedList or useRecordList.
 */
export function PagedList({
  list,
  renderItem,
  getKey = (item) => item.id,
  search,
  noMatchMessage,
  emptyState,
  header,
}) {
  const insets = useSafeAreaInsets();
  const isOutdated = useIsOnline() && Boolean(list.error && list.items);
  const stateWithoutItems = search ? (
    <NoMatchState search={search} message={noMatchMessage} />
  ) : (
    emptyState
  );

  return (
    <FlatList
      data={list.items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE },
      ]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      onEndReached={list.hasMore ? list.loadMore : undefined}
      refreshControl={<PullToRefresh onRefresh={list.refetch} />}
      ListHeaderComponent={
        isOutdated || header ? (
          <View style={styles.header}>
            {isOutdated && <OutdatedNotice query={list} subject="list" />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        list.items ? stateWithoutItems : <Placeholder query={list} isSection={Boolean(header)} />
      }
      ListFooterComponent={
        list.hasMore && !list.error ? (
          <ActivityIndicator aria-label="Loading more" color={FIXED_COLORS.brand} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  header: { gap: SPACING.md },
});
