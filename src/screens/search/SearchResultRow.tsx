import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Keyboard} from 'react-native';

import {TransactionRow} from '../../components/transactions/TransactionRow';
import {parseSearchQuery} from '../../domain/search';
import {findRowMatch} from '../../domain/searchHighlight';
import type {Transaction} from '../../domain/transaction';

interface SearchResultRowProps {
  transaction: Transaction;
  queryText: string;
}

export const SearchResultRow = memo(
  ({transaction, queryText}: SearchResultRowProps) => {
    const navigation = useNavigation();
    const criteria = parseSearchQuery(queryText);

    function openDetail() {
      Keyboard.dismiss();
      navigation.navigate('TransactionDetail', {transactionId: transaction.id});
    }

    return (
      <TransactionRow
        transaction={transaction}
        match={criteria && findRowMatch(transaction, criteria)}
        onPress={openDetail}
      />
    );
  },
);
