import {Buffer} from 'node:buffer';

import {
  buildBackupText,
  buildFileTransaction,
  buildFileTransactions,
  buildFileTransfer,
} from '../../test/backup/fileBuilders';
import {uploadBackup} from '../support/uploadBackup';
import type {Scenario} from './Scenario';

const DISK_FULL = 'database or disk is full';

function buildUpload(lastOccurredAt: string) {
  const text = buildBackupText({
    exportedAt: '2027-01-06T20:40:00+08:00',
    transactions: [
      ...buildFileTransactions(1_203),
      buildFileTransaction({id: 'last', occurredAt: lastOccurredAt}),
    ],
    transfers: [buildFileTransfer()],
  });
  return {
    name: 'talakita-backup-2027-01-06-204000.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
}

const VALID_UPLOAD = buildUpload('2027-01-06T00:00:00Z');
const INVALID_UPLOAD = buildUpload('2026-02-31T00:00:00Z');

export const BACKUP_SCENARIOS: Scenario[] = [
  {
    name: 'backup',
    seed: 100,
    async visitStates(app, inspectState) {
      await inspectState('reminder', 'Back up your records');
      await app.pressButtons(/^Back up your records/);
      await inspectState('menu', 'Last backup');
      await app.delaySql('FROM fee_rules');
      await app.pressButtons(/^Save to phone/);
      await inspectState('progress', 'Preparing the backup');
      await app.clearSqlFault();
      await inspectState('saved', 'Backup saved');
      await app.pressButtons(/^Send/);
      await inspectState('share-prompt', 'I sent it');
      await app.failSql('FROM fee_rules', DISK_FULL);
      await app.pressButtons(/^Send/);
      await inspectState('failure', /^The backup was not exported/);
    },
  },
  {
    name: 'restore',
    seed: 100,
    async visitStates(app, inspectState) {
      await app.openTab('Settings');
      await app.pressButtons(/^Backup & Restore/);
      await uploadBackup(app, INVALID_UPLOAD);
      await inspectState('invalid-file', 'This file is not a valid backup');
      await app.pressButtons('Close');
      await app.delaySql('COMMIT');
      await uploadBackup(app, VALID_UPLOAD);
      await inspectState('validating', 'Checking the backup');
      await app.clearSqlFault();
      await inspectState('preview', 'In this file');
      await app.pressButtons('Replace all');
      await inspectState('replace-prompt', 'Replace all records?');
      await app.delaySql('COMMIT');
      await app.pressButtons('Cancel', 'Merge');
      await inspectState('progress', 'Restoring');
      await app.clearSqlFault();
      await inspectState('merged', 'Backup merged');
      await app.pressButtons('Done', /^Undo last restore/);
      await inspectState('undo-prompt', 'Undo last restore?');
      await app.failSql('DELETE FROM wallets', DISK_FULL);
      await app.pressButtons('Undo restore');
      await inspectState('failure', 'Could not undo the restore');
    },
  },
  {
    name: 'spreadsheet',
    seed: 100,
    async visitStates(app, inspectState) {
      await app.openTab('Settings');
      await app.pressButtons(/^Export spreadsheet/);
      await inspectState('dates', 'On these dates');
    },
  },
  {
    name: 'empty-spreadsheet',
    seed: 'empty',
    async visitStates(app, inspectState) {
      await app.openTab('Settings');
      await app.pressButtons(/^Export spreadsheet/);
      await inspectState('dates', 'Nothing to export');
    },
  },
];
