import {makeStyles} from '@rneui/themed';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, type Ref, useMemo} from 'react';
import {View} from 'react-native';

import type {Page} from '../../database/paging';
import {groupByDay} from '../../domain/dayGroups';
import type {TimeRange} from '../../domain/period';
import {useBottomInset} from '../../hooks/useBottomInset';
import {RADIUS, SPACING} from '../../theme/metrics';
import {QueryFallback} from '../feedback/QueryFallback';
import {DayHeader} from './DayHeader';

interface DatedRecord {
  id: string;
  occurredAt: number;
}

type ListItem<T> =
  | {kind: 'day'; key: string; day: TimeRange}
  | {kind: 'record'; key: string; record: T; isFirst: boolean; isLast: boolean};

export type DayGroupedListRef<T> = FlashListRef<ListItem<T>>;

interface DayGroupedListProps<T> {
  ref?: Ref<DayGroupedListRef<T>>;
  query: UseInfiniteQueryResult<InfiniteData<Page<T>>>;
  renderRecord: (record: T) => ReactElement;
  getDayCaption?: (day: TimeRange) => string;
  header?: ReactElement;
  emptyState: ReactElement;
}

function buildItems<T extends DatedRecord>(pages: readonly Page<T>[]) {
  return groupByDay(pages.flatMap(page => page.records)).flatMap(
    ({day, records}): ListItem<T>[] => [
      {kind: 'day', key: `day ${day.startMs}`, day},
      ...records.map((record, index) => ({
        kind: 'record' as const,
        key: record.id,
        record,
        isFirst: index === 0,
        isLast: index === records.length - 1,
      })),
    ],
  );
}

/** A paged list with one card per day, and its loading and error states. */
export function DayGroupedList<T extends DatedRecord>({
  ref,
  query,
  renderRecord,
  getDayCaption,
  header,
  emptyState,
}: DayGroupedListProps<T>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const pages = query.data?.pages;
  const items = useMemo(() => buildItems(pages ?? []), [pages]);

  function renderItem({item}: {item: ListItem<T>}) {
    if (item.kind === 'day') {
      return <DayHeader day={item.day} caption={getDayCaption?.(item.day)} />;
    }
    return (
      <View
        style={[
          styles.cell,
          item.isFirst && styles.firstCell,
          item.isLast && styles.lastCell,
        ]}>
        {renderRecord(item.record)}
        {!item.isLast && <View style={styles.divider} />}
      </View>
    );
  }

  async function loadNextPage() {
    // A refetch in progress must finish first, or its rows would stay stale.
    const isRefetching = query.isRefetching;
    await query.fetchNextPage({cancelRefetch: false});
    if (isRefetching) {
      await query.fetchNextPage({cancelRefetch: false});
    }
  }

  return (
    <FlashList
      ref={ref}
      // After a failed refetch the loaded rows can be out of date.
      data={query.isRefetchError ? [] : items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      // fetchNextPage also runs for the disabled query of a hidden screen.
      onEndReached={
        query.hasNextPage && query.isEnabled ? loadNextPage : undefined
      }
      onEndReachedThreshold={2}
      // Otherwise a row that is inserted at the top stays out of view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={query.isSuccess ? emptyState : null}
      ListFooterComponent={
        query.isSuccess ? null : <QueryFallback query={query} />
      }
      contentContainerStyle={{paddingBottom: SPACING.md + bottomInset}}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  cell: {
    marginHorizontal: SPACING.md,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
