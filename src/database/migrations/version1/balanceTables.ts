// An account id is 'DRAWER' or a wallet id. The generated columns are null for
// the drawer, which lets a foreign key check the wallet ids.
export const BALANCE_TABLES = [
  `CREATE TABLE transfers (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    occurredAt INTEGER NOT NULL,
    fromAccountId TEXT,
    toAccountId TEXT,
    amountCentavos INTEGER NOT NULL
      CHECK (amountCentavos BETWEEN 1 AND 1000000000),
    costCentavos INTEGER NOT NULL CHECK (costCentavos >= 0),
    notes TEXT CHECK (length(notes) <= 500),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    fromWalletId TEXT AS (nullif(fromAccountId, 'DRAWER'))
      REFERENCES wallets (id),
    toWalletId TEXT AS (nullif(toAccountId, 'DRAWER')) REFERENCES wallets (id),
    CHECK (fromAccountId IS NOT toAccountId)
  ) STRICT`,

  'CREATE INDEX transfers_occurred_at ON transfers (occurredAt)',

  `CREATE TABLE balance_snapshots (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    accountId TEXT NOT NULL,
    countedAt INTEGER NOT NULL,
    expectedCentavos INTEGER,
    countedCentavos INTEGER NOT NULL CHECK (countedCentavos >= 0),
    updatedAt INTEGER NOT NULL,
    walletId TEXT AS (nullif(accountId, 'DRAWER')) REFERENCES wallets (id)
  ) STRICT`,

  `CREATE INDEX balance_snapshots_account
    ON balance_snapshots (accountId, countedAt)`,

  'CREATE INDEX balance_snapshots_counted_at ON balance_snapshots (countedAt)',
];
