import type {FeeFormula} from '../../src/domain/feeRule';
import type {TxType} from '../../src/domain/transaction';

const CASH_RATE_TABLE: FeeFormula = {
  mode: 'TIERED',
  tiers: [
    {maxAmountCentavos: 10_000, feeCentavos: 500},
    {maxAmountCentavos: 50_000, feeCentavos: 1_000},
    {maxAmountCentavos: 100_000, feeCentavos: 1_500},
    {maxAmountCentavos: 150_000, feeCentavos: 2_000},
  ],
  stepAmountCentavos: 50_000,
  stepFeeCentavos: 1_000,
};

export const FEE_FORMULAS: Record<TxType, FeeFormula> = {
  CASH_IN: CASH_RATE_TABLE,
  CASH_OUT: CASH_RATE_TABLE,
  LOAD: {mode: 'FLAT', flatFeeCentavos: 500},
  BILLS: {mode: 'PERCENT', basisPoints: 100, minFeeCentavos: 1_500},
};

// In these lists, a repeated value is picked more often.
export const WEIGHTED_TX_TYPES: TxType[] = [
  'CASH_IN',
  'CASH_IN',
  'CASH_IN',
  'CASH_IN',
  'CASH_OUT',
  'CASH_OUT',
  'CASH_OUT',
  'LOAD',
  'LOAD',
  'BILLS',
];
export const WEIGHTED_WALLET_INDEXES = [
  0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 2,
];
export const WEIGHTED_PESOS = {
  CASH_IN: [
    100, 100, 150, 200, 200, 300, 300, 500, 500, 500, 750, 1000, 1000, 1500,
    2500,
  ],
  CASH_OUT: [
    200, 300, 500, 500, 500, 800, 1000, 1000, 1000, 1500, 2000, 2000, 5000,
  ],
  LOAD: [20, 30, 50, 50, 59, 99, 99, 100, 149],
};

export const FIRST_NAMES =
  'Ana Ben Carlo Divina Edna Felix Grace Jun Liza Marites Nestor Niño Paolo Rosa Tess'.split(
    ' ',
  );
export const LAST_NAMES =
  'Aquino Bautista Cruz Garcia Mendoza Muñoz Peña Ramos Reyes Santos'.split(
    ' ',
  );

const PERSONAL_NOTES = [
  'Padala for school',
  'Allowance',
  'Sweldo',
  'Pambayad sa upa',
  'Pambili ng gamot',
];
export const NOTES: Record<TxType, string[]> = {
  CASH_IN: PERSONAL_NOTES,
  CASH_OUT: PERSONAL_NOTES,
  LOAD: ['Data promo', 'Regular load'],
  BILLS: ['Kuryente', 'Tubig', 'Internet'],
};
