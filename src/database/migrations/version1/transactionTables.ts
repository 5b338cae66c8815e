export const TRANSACTION_TABLES = [
  // rowId orders transactions that have the same occurredAt.
  `CREATE TABLE transactions (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    occurredAt INTEGER NOT NULL,
    walletId TEXT NOT NULL REFERENCES wallets (id),
    walletNameSnapshot TEXT NOT NULL,
    txType TEXT NOT NULL
      CHECK (txType IN ('CASH_IN', 'CASH_OUT', 'LOAD', 'BILLS')),
    amountCentavos INTEGER NOT NULL
      CHECK (amountCentavos BETWEEN 1 AND 1000000000),
    feeCentavos INTEGER NOT NULL CHECK (feeCentavos >= 0),
    feeMode TEXT NOT NULL CHECK (feeMode IN ('AUTO', 'MANUAL')),
    feeHandling TEXT NOT NULL CHECK (feeHandling IN ('ADDED', 'DEDUCTED')),
    providerChargeCentavos INTEGER CHECK (providerChargeCentavos >= 0),
    referenceNo TEXT COLLATE NOCASE
      CHECK (length(referenceNo) BETWEEN 1 AND 40),
    senderNo TEXT CHECK (length(senderNo) = 11),
    recipientNo TEXT CHECK (length(recipientNo) = 11),
    customerName TEXT CHECK (length(customerName) <= 60),
    notes TEXT CHECK (length(notes) <= 500),
    status TEXT NOT NULL CHECK (status IN ('ACTIVE', 'VOIDED')),
    settledAt INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    CHECK (feeHandling = 'ADDED'
      OR (txType IN ('CASH_IN', 'CASH_OUT') AND feeCentavos < amountCentavos))
  ) STRICT`,

  'CREATE INDEX transactions_occurred_at ON transactions (occurredAt)',

  `CREATE INDEX transactions_reference_no ON transactions (referenceNo)
    WHERE referenceNo IS NOT NULL`,

  `CREATE INDEX transactions_sender_no ON transactions (senderNo)
    WHERE senderNo IS NOT NULL`,

  `CREATE INDEX transactions_recipient_no ON transactions (recipientNo)
    WHERE recipientNo IS NOT NULL`,

  // Covers every TransactionFilter condition, in list order.
  `CREATE INDEX transactions_search ON transactions (occurredAt, rowId,
    searchText, amountCentavos, status, feeCentavos, txType, walletId)`,

  // Covers period totals and wallet balances.
  `CREATE INDEX transactions_totals ON transactions (occurredAt, feeCentavos,
    amountCentavos, providerChargeCentavos, txType, feeHandling, walletId)
    WHERE status = 'ACTIVE'`,

  // Covers the drawer balance and the totals of pending cash.
  `CREATE INDEX transactions_settlement ON transactions (settledAt, feeCentavos,
    amountCentavos, txType, feeHandling)
    WHERE status = 'ACTIVE'`,

  `CREATE TABLE transaction_draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    draftJson TEXT NOT NULL
  ) STRICT`,
];
