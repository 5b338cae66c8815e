import {useNavigationState, useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {IconButton} from '../../components/inputs/IconButton';
import {
  DayGroupedList,
  type DayGroupedListRef,
} from '../../components/layout/DayGroupedList';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {formatCentavos} from '../../domain/money';
import {getPeriodFee} from '../../domain/totals';
import type {Transaction} from '../../domain/transaction';
import {useDropLaterLedgerPages, useLedgerPages} from '../../hooks/useLedger';
import type {TabScreenProps} from '../../navigation/routes';
import {EmptyLedger} from './EmptyLedger';
import {LedgerOverview} from './LedgerOverview';
import {SwipeableRow} from './SwipeableRow';
import {useRowHandlers} from './useRowHandlers';

export function LedgerScreen({navigation}: TabScreenProps<'Ledger'>) {
  const query = useLedgerPages();
  const dropLaterPages = useDropLaterLedgerPages();
  const rowHandlers = useRowHandlers();
  const listRef = useRef<DayGroupedListRef<Transaction>>(null);
  const isAddTabOpen = useNavigationState(
    state => state.routes[state.index]?.name === 'Add',
  );
  const pages = query.data?.pages ?? [];
  const dailyFees = pages.flatMap(page => page.dailyFees);
  // Each card of the overview would repeat the list's error and its Retry.
  const hidesOverview = query.isError && !query.isFetchNextPageError;

  useScrollToTop(listRef);

  // Returning from Save then shows the new row and refetches a single page.
  useEffect(() => {
    if (isAddTabOpen) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
      dropLaterPages();
    }
  }, [isAddTabOpen, dropLaterPages]);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Talakita"
          actions={
            <IconButton
              icon="search"
              label="Search"
              color="onPrimary"
              onPress={() => navigation.navigate('Search')}
            />
          }
        />
      }>
      <DayGroupedList
        ref={listRef}
        query={query}
        header={
          hidesOverview ? undefined : (
            <LedgerOverview
              hasTransactions={pages.some(page => page.records.length > 0)}
            />
          )
        }
        emptyState={<EmptyLedger />}
        getDayCaption={day =>
          `Fees ${formatCentavos(getPeriodFee(dailyFees, day))}`
        }
        renderRecord={transaction => (
          <SwipeableRow transaction={transaction} handlers={rowHandlers} />
        )}
      />
    </Screen>
  );
}
