import type {Transaction, TxType} from './transaction';

export type TransactionAmounts = Pick<
  Transaction,
  'txType' | 'amountCentavos' | 'feeCentavos' | 'feeHandling'
>;

export interface AccountAmounts {
  walletCentavos: number;
  drawerCentavos: number;
}

/** Load and Bills Payment always have the fee on top. */
export function canDeductFee(txType: TxType): boolean {
  return txType === 'CASH_IN' || txType === 'CASH_OUT';
}

/** A deducted fee must be less than the amount. */
export function isDeductedFeeTooHigh(amounts: TransactionAmounts): boolean {
  return (
    amounts.feeHandling === 'DEDUCTED' &&
    amounts.feeCentavos >= amounts.amountCentavos
  );
}

/** The unsigned amounts that the store and the customer exchange. */
export function calculateExchangedAmounts({
  txType,
  amountCentavos,
  feeCentavos,
  feeHandling,
}: TransactionAmounts): AccountAmounts {
  const incomingCentavos =
    feeHandling === 'ADDED' ? amountCentavos + feeCentavos : amountCentavos;
  const outgoingCentavos = incomingCentavos - feeCentavos;
  return txType === 'CASH_OUT'
    ? {walletCentavos: incomingCentavos, drawerCentavos: outgoingCentavos}
    : {walletCentavos: outgoingCentavos, drawerCentavos: incomingCentavos};
}

export type ChargedAmounts = TransactionAmounts &
  Pick<Transaction, 'providerChargeCentavos'>;

/**
 * The signed change of each account. The function is linear, so it also accepts
 * the sums of transactions that have the same `txType` and `feeHandling`.
 */
export function calculateAccountDeltas(
  amounts: ChargedAmounts,
): AccountAmounts {
  const {walletCentavos, drawerCentavos} = calculateExchangedAmounts(amounts);
  const walletSign = amounts.txType === 'CASH_OUT' ? 1 : -1;
  return {
    walletCentavos:
      walletSign * walletCentavos - (amounts.providerChargeCentavos ?? 0),
    drawerCentavos: -walletSign * drawerCentavos,
  };
}
