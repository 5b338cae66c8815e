export const RESTORE_TABLES = [
  // Written in the restore's SQL transaction, so it always names the file that
  // precedes the stored data.
  `CREATE TABLE undo_point (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fileName TEXT NOT NULL,
    restoredAt INTEGER NOT NULL
  ) STRICT`,
];
