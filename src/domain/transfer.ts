import {DRAWER_ACCOUNT_ID} from './account';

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

export const TRANSFER_KINDS = [
  'TOP_UP',
  'WITHDRAWAL',
  'OWNER_DEPOSIT',
  'OWNER_WITHDRAWAL',
] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

export function getTransferKind({
  fromAccountId,
  toAccountId,
}: Transfer): TransferKind {
  if (fromAccountId === null) {
    return 'OWNER_DEPOSIT';
  }
  if (toAccountId === null) {
    return 'OWNER_WITHDRAWAL';
  }
  return toAccountId === DRAWER_ACCOUNT_ID ? 'WITHDRAWAL' : 'TOP_UP';
}
