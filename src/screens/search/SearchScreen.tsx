import {useEffect, useRef, useState} from 'react';

import {EmptyState} from '../../components/feedback/EmptyState';
import {AppButton} from '../../components/inputs/AppButton';
import {IconButton} from '../../components/inputs/IconButton';
import {
  DayGroupedList,
  type DayGroupedListRef,
} from '../../components/layout/DayGroupedList';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {Transaction} from '../../domain/transaction';
import {useSearchResults} from '../../hooks/useSearch';
import {useThrottledValue} from '../../hooks/useThrottledValue';
import type {StackScreenProps} from '../../navigation/routes';
import {FilterBar} from './FilterBar';
import {SearchInput} from './SearchInput';
import {SearchResultRow} from './SearchResultRow';
import {useSearchFilters} from './useSearchFilters';

const SEARCH_INTERVAL_MS = 120;

export function SearchScreen({navigation, route}: StackScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const queryText = useThrottledValue(text, SEARCH_INTERVAL_MS);
  const {filter, selections, changeSelections, clearSelections} =
    useSearchFilters(queryText, route.params);
  const {query, totals, resultQueryText} = useSearchResults(filter);
  const listRef = useRef<DayGroupedListRef<Transaction>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  function clearFilters() {
    setText('');
    clearSelections();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          actions={
            <>
              <SearchInput
                text={text}
                onChangeText={setText}
                autoFocus={!route.params}
              />
              <IconButton
                icon="table-view"
                label="Export spreadsheet"
                color="onPrimary"
                disabled={!totals?.transactionCount}
                onPress={() =>
                  navigation.navigate('ExportSpreadsheet', {filter})
                }
              />
            </>
          }
        />
      }>
      <FilterBar
        selections={selections}
        onChange={changeSelections}
        totals={totals}
      />
      <DayGroupedList
        ref={listRef}
        query={query}
        renderRecord={transaction => (
          <SearchResultRow
            transaction={transaction}
            queryText={resultQueryText}
          />
        )}
        emptyState={
          <EmptyState
            icon="search-off"
            title="No matches"
            message="Try part of a reference, number or name, or use fewer filters.">
            <AppButton
              variant="outline"
              label="Clear filters"
              onPress={clearFilters}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
