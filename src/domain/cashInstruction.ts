import {
  calculateExchangedAmounts,
  type TransactionAmounts,
} from './accountDeltas';
import {formatCentavos} from './money';

/** What the attendant collects or gives, such as "Collect ₱1,015.00 cash". */
export function formatCashInstruction(amounts: TransactionAmounts): string {
  const {drawerCentavos, walletCentavos} = calculateExchangedAmounts(amounts);
  const cashAmount = formatCentavos(drawerCentavos);
  const walletAmount = formatCentavos(walletCentavos);
  const isWalletAmountDifferent = walletCentavos !== amounts.amountCentavos;
  if (amounts.txType === 'CASH_OUT') {
    return isWalletAmountDifferent
      ? `Receive ${walletAmount}, give ${cashAmount} cash`
      : `Give ${cashAmount} cash`;
  }
  return isWalletAmountDifferent
    ? `Collect ${cashAmount} cash, send ${walletAmount}`
    : `Collect ${cashAmount} cash`;
}
