export const SETTINGS_TABLES = [
  // nameKey is the case-folded name; COLLATE NOCASE folds ASCII only.
  `CREATE TABLE wallets (
    id TEXT PRIMARY KEY CHECK (id <> 'DRAWER'),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT NOT NULL UNIQUE,
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE fee_rules (
    id TEXT PRIMARY KEY,
    walletId TEXT NOT NULL REFERENCES wallets (id) ON DELETE CASCADE,
    txType TEXT NOT NULL
      CHECK (txType IN ('CASH_IN', 'CASH_OUT', 'LOAD', 'BILLS')),
    mode TEXT NOT NULL CHECK (mode IN ('NONE', 'PERCENT', 'FLAT', 'TIERED')),
    basisPoints INTEGER CHECK (basisPoints BETWEEN 0 AND 2000),
    minFeeCentavos INTEGER CHECK (minFeeCentavos >= 0),
    flatFeeCentavos INTEGER CHECK (flatFeeCentavos BETWEEN 0 AND 1000000),
    tiersJson TEXT,
    stepAmountCentavos INTEGER CHECK (stepAmountCentavos > 0),
    stepFeeCentavos INTEGER CHECK (stepFeeCentavos >= 0),
    feeHandling TEXT NOT NULL CHECK (feeHandling IN ('ADDED', 'DEDUCTED')),
    updatedAt INTEGER NOT NULL,
    UNIQUE (walletId, txType),
    CHECK (feeHandling = 'ADDED' OR txType IN ('CASH_IN', 'CASH_OUT')),
    CHECK (mode <> 'FLAT' OR flatFeeCentavos IS NOT NULL),
    CHECK (mode <> 'PERCENT'
      OR (basisPoints IS NOT NULL AND minFeeCentavos IS NOT NULL)),
    CHECK (mode <> 'TIERED' OR (tiersJson IS NOT NULL
      AND stepAmountCentavos IS NOT NULL AND stepFeeCentavos IS NOT NULL))
  ) STRICT`,

  `CREATE TABLE field_settings (
    field TEXT PRIMARY KEY CHECK (field IN ('REFERENCE', 'SENDER', 'RECIPIENT',
      'CUSTOMER_NAME', 'PROVIDER_CHARGE', 'NOTES')),
    visible INTEGER NOT NULL CHECK (visible IN (0, 1)),
    required INTEGER NOT NULL CHECK (required BETWEEN 0 AND visible),
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  // The schema version is stored in PRAGMA user_version.
  `CREATE TABLE app_meta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currency TEXT NOT NULL DEFAULT 'PHP' CHECK (currency = 'PHP'),
    appearance TEXT NOT NULL DEFAULT 'SYSTEM'
      CHECK (appearance IN ('SYSTEM', 'LIGHT', 'DARK')),
    lastBackupAt INTEGER,
    backupReminderDismissedAt INTEGER,
    feePromptDismissedAt INTEGER
  ) STRICT`,

  'INSERT INTO app_meta (id) VALUES (1)',
];
