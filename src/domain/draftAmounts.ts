import {canDeductFee, isDeductedFeeTooHigh} from './accountDeltas';
import type {DatedAmounts} from './balance';
import {calculateFee, getFeeRule} from './feeRule';
import {isFieldVisible} from './fieldSetting';
import {parseAmount, parseCentavos} from './money';
import {getParsedValue} from './parseResult';
import {type FeeHandling, getSettlementTime} from './transaction';
import type {DraftContext, TransactionDraft} from './transactionDraft';

export function getDraftFeeHandling(
  draft: TransactionDraft,
  {settings, original}: DraftContext,
): FeeHandling {
  if (!canDeductFee(draft.txType)) {
    return 'ADDED';
  }
  const defaultSource =
    original?.txType === draft.txType
      ? original
      : getFeeRule(settings.feeRules, draft.walletId, draft.txType);
  return draft.feeHandling ?? defaultSource.feeHandling;
}

/** Null if the manual fee, or the amount of an automatic fee, is invalid. */
export function calculateDraftFee(
  draft: TransactionDraft,
  {settings, original}: DraftContext,
): number | null {
  if (draft.manualFeeText !== null) {
    return getParsedValue(parseCentavos(draft.manualFeeText));
  }
  const amountCentavos = getParsedValue(parseAmount(draft.amountText));
  if (amountCentavos === null) {
    return null;
  }
  // The rule may have changed since the original was saved.
  const keepsStoredFee =
    original?.feeMode === 'AUTO' &&
    original.amountCentavos === amountCentavos &&
    original.walletId === draft.walletId &&
    original.txType === draft.txType;
  return keepsStoredFee
    ? original.feeCentavos
    : calculateFee(
        getFeeRule(settings.feeRules, draft.walletId, draft.txType),
        amountCentavos,
      );
}

function getSettledAt(
  draft: TransactionDraft,
  {original}: DraftContext,
  nowMs: number,
): number | null {
  const occurredAt = draft.occurredAt ?? nowMs;
  if (draft.isCashPending) {
    return null;
  }
  const wasNeverPending =
    !original || original.settledAt === original.occurredAt;
  return wasNeverPending
    ? occurredAt
    : getSettlementTime(occurredAt, original.settledAt ?? nowMs);
}

function getProviderCharge(
  draft: TransactionDraft,
  {settings, original}: DraftContext,
): number | null {
  return isFieldVisible(settings.fieldSettings, 'PROVIDER_CHARGE')
    ? getParsedValue(parseCentavos(draft.fieldTexts.PROVIDER_CHARGE))
    : (original?.providerChargeCentavos ?? null);
}

/** What a save at `nowMs` would store, or null if the amount or fee is invalid. */
export function resolveDraftAmounts(
  draft: TransactionDraft,
  context: DraftContext,
  nowMs: number,
): DatedAmounts | null {
  const amountCentavos = getParsedValue(parseAmount(draft.amountText));
  const feeCentavos = calculateDraftFee(draft, context);
  if (amountCentavos === null || feeCentavos === null) {
    return null;
  }
  const amounts = {
    occurredAt: draft.occurredAt ?? nowMs,
    settledAt: getSettledAt(draft, context, nowMs),
    walletId: draft.walletId,
    txType: draft.txType,
    amountCentavos,
    feeCentavos,
    feeHandling: getDraftFeeHandling(draft, context),
    providerChargeCentavos: getProviderCharge(draft, context),
  };
  return isDeductedFeeTooHigh(amounts) ? null : amounts;
}
