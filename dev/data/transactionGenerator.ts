import {calculateFee, getFeeRule} from '../../src/domain/feeRule';
import {CENTAVOS_PER_PESO} from '../../src/domain/money';
import {createRecordId} from '../../src/domain/recordMetadata';
import type {Settings} from '../../src/domain/settings';
import type {Transaction} from '../../src/domain/transaction';
import type {Random} from './random';
import {
  FIRST_NAMES,
  LAST_NAMES,
  NOTES,
  WEIGHTED_PESOS,
  WEIGHTED_TX_TYPES,
  WEIGHTED_WALLET_INDEXES,
} from './storeProfile';

const DIGITS = '0123456789';
const CUSTOMER_COUNT = 600;

function createCustomer(random: Random) {
  const networkPrefix = random.pickValue(['0917', '0928', '0945', '0998']);
  return {
    name: `${random.pickValue(FIRST_NAMES)} ${random.pickValue(LAST_NAMES)}`,
    phoneNumber: `${networkPrefix}000${random.generateString(DIGITS, 4)}`,
  };
}

/** Returns a function that generates a plausible transaction for an instant. */
export function createTransactionGenerator(
  random: Random,
  {wallets, feeRules}: Settings,
): (occurredAt: number) => Transaction {
  const customers = Array.from({length: CUSTOMER_COUNT}, () =>
    createCustomer(random),
  );

  return occurredAt => {
    const wallet = wallets[random.pickValue(WEIGHTED_WALLET_INDEXES)]!;
    const txType = random.pickValue(WEIGHTED_TX_TYPES);
    const customer = random.pickValue(customers);
    const feeRule = getFeeRule(feeRules, wallet.id, txType);
    const amountCentavos =
      txType === 'BILLS'
        ? random.generateInteger(25_000, 300_000)
        : random.pickValue(WEIGHTED_PESOS[txType]) * CENTAVOS_PER_PESO;
    const isFeeWaived = random.generateBoolean(0.02);
    const referenceNo =
      wallet.name === 'Maya'
        ? random.generateString(`${DIGITS}ABCDEF`, 12)
        : random.generateString(DIGITS, 13);

    return {
      id: createRecordId(),
      occurredAt,
      walletId: wallet.id,
      walletNameSnapshot: wallet.name,
      txType,
      amountCentavos,
      feeCentavos: isFeeWaived ? 0 : calculateFee(feeRule, amountCentavos),
      feeMode: isFeeWaived ? 'MANUAL' : 'AUTO',
      feeHandling: feeRule.feeHandling,
      providerChargeCentavos: txType === 'LOAD' ? 100 : null,
      referenceNo: random.generateBoolean(0.9) ? referenceNo : null,
      senderNo: txType === 'CASH_OUT' ? customer.phoneNumber : null,
      recipientNo:
        txType === 'CASH_IN' || txType === 'LOAD' ? customer.phoneNumber : null,
      customerName: random.generateBoolean(0.5) ? customer.name : null,
      notes:
        txType === 'BILLS' || random.generateBoolean(0.08)
          ? random.pickValue(NOTES[txType])
          : null,
      status: random.generateBoolean(0.015) ? 'VOIDED' : 'ACTIVE',
      settledAt: occurredAt,
      createdAt: occurredAt,
      updatedAt: occurredAt,
    };
  };
}
