import {DRAWER_ACCOUNT_ID} from './account';
import type {AccountBalance} from './balance';
import {MAX_NOTES_LENGTH} from './fieldSetting';
import {formatCentavos, parseAmount, parseCentavos} from './money';
import {collectValue, type FormErrors, type FormResult} from './parseResult';
import {createRecordId, getNextUpdatedAt} from './recordMetadata';
import {parseText} from './text';
import {getTransferKind, type Transfer, type TransferKind} from './transfer';

/** The Move money form as typed. */
export interface TransferDraft extends Pick<
  Transfer,
  'id' | 'fromAccountId' | 'toAccountId'
> {
  kind: TransferKind;
  /** Null takes the time of the save. */
  occurredAt: number | null;
  amountText: string;
  costText: string;
  notesText: string;
}

/** An empty list means that the side is outside the business. */
export function listDestinationIds(
  kind: TransferKind,
  walletIds: readonly string[],
): string[] {
  switch (kind) {
    case 'TOP_UP':
      return [...walletIds];
    case 'WITHDRAWAL':
      return [DRAWER_ACCOUNT_ID];
    case 'OWNER_DEPOSIT':
      return [DRAWER_ACCOUNT_ID, ...walletIds];
    case 'OWNER_WITHDRAWAL':
      return [];
  }
}

/** Excludes the destination. An empty list means outside the business. */
export function listSourceIds(
  {kind, toAccountId}: TransferDraft,
  walletIds: readonly string[],
): string[] {
  return kind === 'OWNER_DEPOSIT'
    ? []
    : [DRAWER_ACCOUNT_ID, ...walletIds].filter(id => id !== toAccountId);
}

function selectAccountId(
  allowedIds: readonly string[],
  preferredId: string | null,
): string | null {
  return allowedIds.find(id => id === preferredId) ?? allowedIds[0] ?? null;
}

/** Replaces an account that `draft.kind` does not allow with the first that it does. */
function constrainAccounts(
  draft: TransferDraft,
  walletIds: readonly string[],
): TransferDraft {
  const toAccountId = selectAccountId(
    listDestinationIds(draft.kind, walletIds),
    draft.toAccountId,
  );
  const fromAccountId = selectAccountId(
    listSourceIds({...draft, toAccountId}, walletIds),
    draft.fromAccountId,
  );
  return {...draft, fromAccountId, toAccountId};
}

/** A different kind starts from its default accounts. */
export function changeTransferDraft(
  draft: TransferDraft,
  changes: Partial<TransferDraft>,
  walletIds: readonly string[],
): TransferDraft {
  const changedDraft = {...draft, ...changes};
  return constrainAccounts(
    changedDraft.kind === draft.kind
      ? changedDraft
      : {...changedDraft, fromAccountId: null, toAccountId: null},
    walletIds,
  );
}

export function createTransferDraft(
  original: Transfer | null,
  walletIds: readonly string[],
): TransferDraft {
  if (!original) {
    return constrainAccounts(
      {
        id: createRecordId(),
        kind: 'TOP_UP',
        fromAccountId: null,
        toAccountId: null,
        occurredAt: null,
        amountText: '',
        costText: '',
        notesText: '',
      },
      walletIds,
    );
  }
  return {
    id: original.id,
    kind: getTransferKind(original),
    fromAccountId: original.fromAccountId,
    toAccountId: original.toAccountId,
    occurredAt: original.occurredAt,
    amountText: formatCentavos(original.amountCentavos),
    costText:
      original.costCentavos > 0 ? formatCentavos(original.costCentavos) : '',
    notesText: original.notes ?? '',
  };
}

export type TransferValues = Pick<
  Transfer,
  'amountCentavos' | 'costCentavos' | 'notes'
>;

export function parseTransferDraft(
  draft: TransferDraft,
): FormResult<TransferValues> {
  const errors: FormErrors = {};
  const amountCentavos = collectValue(
    errors,
    'amountText',
    parseAmount(draft.amountText),
  );
  const costCentavos = collectValue(
    errors,
    'costText',
    parseCentavos(draft.costText.trim() || '0'),
  );
  const notes = collectValue(
    errors,
    'notesText',
    parseText(draft.notesText, MAX_NOTES_LENGTH),
  );
  if (amountCentavos === null || costCentavos === null || notes === null) {
    return {value: null, errors};
  }
  return {value: {amountCentavos, costCentavos, notes: notes || null}, errors};
}

/** The transfer that a save at `nowMs` stores. */
export function completeTransfer(
  draft: TransferDraft,
  values: TransferValues,
  original: Transfer | null,
  nowMs: number,
): Transfer {
  return {
    id: draft.id,
    occurredAt: draft.occurredAt ?? nowMs,
    fromAccountId: draft.fromAccountId,
    toAccountId: draft.toAccountId,
    ...values,
    createdAt: original?.createdAt ?? nowMs,
    updatedAt: original ? getNextUpdatedAt(original.updatedAt, nowMs) : nowMs,
  };
}

function hasAccount(
  transfer: Pick<Transfer, 'fromAccountId' | 'toAccountId'>,
  accountId: string,
): boolean {
  return [transfer.fromAccountId, transfer.toAccountId].includes(accountId);
}

/** The accounts of `draft` whose balance a save cannot move, because of a count. */
export function listCountedTransferAccountIds(
  draft: TransferDraft,
  original: Transfer | null,
  balances: readonly AccountBalance[],
): string[] {
  return balances
    .filter(({accountId, lastCount: {countedAt}}) => {
      const isDraftCounted =
        hasAccount(draft, accountId) &&
        draft.occurredAt !== null &&
        draft.occurredAt <= countedAt;
      // Backdating an original that follows the count removes its delta.
      const isOriginalUncounted =
        original !== null &&
        hasAccount(original, accountId) &&
        original.occurredAt > countedAt;
      return isDraftCounted && !isOriginalUncounted;
    })
    .map(({accountId}) => accountId);
}
