import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {TimeRange} from '../domain/period';
import type {TransactionFilter} from '../domain/search';
import type {Transaction, TxType} from '../domain/transaction';
import type {Transfer} from '../domain/transfer';

interface AddParams {
  /** Each new object is applied to the draft once. */
  shortcut?: {txType: TxType};
  /** Removed once the draft is replaced or the user declines. */
  repeatSource?: Transaction;
}

export type TabRoutes = {
  Ledger: undefined;
  Add: AddParams | undefined;
  Earnings: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TransactionDetail: {transactionId: string};
  EditTransaction: {transaction: Transaction};
  AddMissedTransaction: {countedAt: number};
  Search: {range: TimeRange; walletId?: string; txType?: TxType} | undefined;
  Wallets: undefined;
  Wallet: {walletId: string};
  FeeRule: {walletId: string; txType: TxType};
  ApplyFeeRule: {walletId: string; txType: TxType};
  FieldSettings: undefined;
  Appearance: undefined;
  About: undefined;
  Backup: undefined;
  /** Without a filter, the screen asks for a date range. */
  ExportSpreadsheet: {filter: TransactionFilter} | undefined;
  Balances: undefined;
  CloseDay: undefined;
  CountHistory: undefined;
  CountDetail: {countedAt: number};
  Transfers: undefined;
  TransferForm: {transfer: Transfer} | undefined;
  PendingCash: undefined;
};

export type StackScreenProps<Route extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Route>;

export type TabScreenProps<Route extends keyof TabRoutes> =
  CompositeScreenProps<
    BottomTabScreenProps<TabRoutes, Route>,
    StackScreenProps<'Tabs'>
  >;

export type TabNavigation = TabScreenProps<keyof TabRoutes>['navigation'];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
