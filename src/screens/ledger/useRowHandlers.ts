import {useNavigation} from '@react-navigation/native';
import {type RefObject, useEffect, useRef} from 'react';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type {Transaction} from '../../domain/transaction';
import {useCountedNote} from '../../hooks/useBalances';
import {useUndoableChanges} from '../../hooks/useTransactions';
import type {TabNavigation} from '../../navigation/routes';

export interface RowHandlers {
  openDetail: (transaction: Transaction) => void;
  repeatTransaction: (transaction: Transaction) => void;
  editTransaction: (transaction: Transaction) => void;
  voidTransaction: (transaction: Transaction) => void;
  /** Closes the previously swiped row, so that only one is open. */
  registerSwipe: (row: SwipeableMethods | null) => void;
}

/** Returns a ref, whose identity is stable, so memoized rows do not re-render. */
export function useRowHandlers(): RefObject<RowHandlers> {
  const navigation = useNavigation<TabNavigation>();
  const getCountedNote = useCountedNote();
  const {voidTransaction} = useUndoableChanges();
  const swipedRowRef = useRef<SwipeableMethods>(null);

  const handlers: RowHandlers = {
    openDetail: ({id}) =>
      navigation.navigate('TransactionDetail', {transactionId: id}),
    repeatTransaction: repeatSource =>
      navigation.navigate('Add', {repeatSource}),
    editTransaction: transaction =>
      navigation.navigate('EditTransaction', {transaction}),
    voidTransaction: transaction =>
      voidTransaction(transaction, getCountedNote(transaction)),
    registerSwipe(row) {
      if (swipedRowRef.current !== row) {
        swipedRowRef.current?.close();
        swipedRowRef.current = row;
      }
    },
  };

  const handlersRef = useRef(handlers);
  useEffect(() => {
    handlersRef.current = handlers;
  });
  return handlersRef;
}
