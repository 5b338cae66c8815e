/** A null account id is outside the business: the owner's own money. */
export interface Transfer {
  id: string;
  occurredAt: number;
  fromAccountId: string | null;
  toAccountId: string | null;
  amountCentavos: number;
  costCentavos: number;
  notes: string | null;
  createdAt: number;
  updatedAt: number;
}

export type TransferAmounts = Pick<
  Transfer,
  'fromAccountId' | 'toAccountId' | 'amountCentavos' | 'costCentavos'
>;

/**
 * The signed change of `accountId`. The source account pays the cost; if the
 * source is outside the business, the destination account does.
 */
export function calculateTransferDelta(
  {fromAccountId, toAccountId, amountCentavos, costCentavos}: TransferAmounts,
  accountId: string,
): number {
  if (accountId === fromAccountId) {
    return -(amountCentavos + costCentavos);
  }
  if (accountId === toAccountId) {
    return fromAccountId === null
      ? amountCentavos - costCentavos
      : amountCentavos;
  }
  return 0;
}
