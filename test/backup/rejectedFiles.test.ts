import {Buffer} from 'node:buffer';

import {createTestLedger} from '../support/testLedger';
import {
  getFailureText,
  listStagingTables,
  readLedgerData,
  stageContent,
} from './backupOperations';
import {
  buildBackupText,
  buildFileTransaction,
  buildFileTransactions,
} from './fileBuilders';

const VALID_TEXT = buildBackupText({
  transactions: [buildFileTransaction({notes: 'Peña'})],
});
const LATE_DEFECT_TEXT = buildBackupText({
  transactions: [...buildFileTransactions(1_500), null],
});

const WRONG_FORMAT =
  'It is another kind of file. Look for a name that starts with “talakita-backup”.';
const NEWER_VERSION =
  'It was made by a newer version of Talakita. Update the app, then try again.';
const TRUNCATED = 'The end of the file is missing. Copy or download it again.';
const DAMAGED = 'Part of the file is damaged. Copy or download it again.';

it.each([
  ['an empty file', '', 'The file is empty.'],
  ['plain text', 'Utang ni Aling Nena: 500', WRONG_FORMAT],
  ['a JSON array', '[]', WRONG_FORMAT],
  ['an object without a format', '{"name":"talakita"}', WRONG_FORMAT],
  ['another format', buildBackupText({format: 'notes'}), WRONG_FORMAT],
  ['a newer version', buildBackupText({schemaVersion: 2}), NEWER_VERSION],
  [
    'a newer version that follows records of an unknown shape',
    '{"transactions":[{"amount":5}],"format":"ledger-backup","schemaVersion":2}',
    NEWER_VERSION,
  ],
  [
    'a repeated, newer version',
    VALID_TEXT.replace(/}$/, ',"schemaVersion":2}'),
    NEWER_VERSION,
  ],
  [
    'a missing version',
    buildBackupText({schemaVersion: undefined}),
    'Its version number is missing or not valid.',
  ],
  [
    'a missing section',
    buildBackupText({transactions: undefined}),
    'It has no list of transactions.',
  ],
  [
    'a file without wallets',
    buildBackupText({wallets: []}),
    'It has no list of wallets.',
  ],
  [
    'a section that is not an array',
    buildBackupText({transactions: {}}),
    'Its list of transactions is damaged.',
  ],
  [
    'a repeated section',
    VALID_TEXT.replace(/}$/, ',"transactions":[]}'),
    'It has more than one list of transactions.',
  ],
  ['text after the JSON', `${VALID_TEXT}]}`, DAMAGED],
  ['bytes that are not UTF-8', Buffer.from(VALID_TEXT, 'latin1'), DAMAGED],
  [
    'a record above 64 KiB',
    buildBackupText({
      transactions: [buildFileTransaction({extra: 'a'.repeat(65_536)})],
    }),
    'One of its records is damaged or larger than 64 KB.',
  ],
])('rejects %s', async (_title, content, expectedText) => {
  const ledger = await createTestLedger();

  expect(await getFailureText(stageContent(ledger, content))).toBe(
    expectedText,
  );
});

it('reports a file that ends at any earlier byte as truncated', async () => {
  const ledger = await createTestLedger();
  const bytes = Buffer.from(VALID_TEXT);

  const failureTexts = new Set();
  for (let byteCount = 1; byteCount < bytes.length; byteCount++) {
    failureTexts.add(
      await getFailureText(stageContent(ledger, bytes.subarray(0, byteCount))),
    );
  }

  expect([...failureTexts]).toEqual([TRUNCATED]);
});

describe('after one invalid record among valid ones', () => {
  it('the ledger is unchanged', async () => {
    const ledger = await createTestLedger();
    await ledger.addTransactions({}, {});
    const expectedData = await readLedgerData(ledger);

    await expect(stageContent(ledger, LATE_DEFECT_TEXT)).rejects.toThrow();

    expect(await readLedgerData(ledger)).toEqual(expectedData);
  });

  it('no staging table or picked copy remains', async () => {
    const ledger = await createTestLedger();

    await expect(stageContent(ledger, LATE_DEFECT_TEXT)).rejects.toThrow();

    expect(await listStagingTables(ledger)).toEqual([]);
    expect(ledger.adapters.fileSystem.listAllFiles()).toEqual([]);
  });
});

describe('an early rejection', () => {
  it.each([
    [{byteCount: 2_200_000_000}, 'The file is larger than 2 GB.'],
    [{byteCount: 900_000_000, mimeType: 'video/mp4'}, WRONG_FORMAT],
    [
      {byteCount: 130_000_000},
      'Your phone does not have enough free space. Free at least 30 MB, then try again.',
    ],
  ])('of %j copies nothing', async (metadata, expectedText) => {
    const ledger = await createTestLedger();
    ledger.adapters.fileSystem.setFreeByteCount(100_000_000);

    const failureText = await getFailureText(
      stageContent(ledger, VALID_TEXT, metadata),
    );

    expect(failureText).toBe(expectedText);
    expect(ledger.adapters.dialogs.copyPickedFile).not.toHaveBeenCalled();
  });

  it('of a short video reads one chunk', async () => {
    const ledger = await createTestLedger();
    const readChunk = jest.spyOn(ledger.adapters.fileSystem, 'readChunk');
    const video = Buffer.alloc(3_000_000, '\0\0\0 ftypisom');

    const failureText = await getFailureText(stageContent(ledger, video));

    expect(failureText).toBe(WRONG_FORMAT);
    expect(readChunk).toHaveBeenCalledTimes(1);
  });

  it('occurs if there is space for the copy but not for the restore', async () => {
    const ledger = await createTestLedger();
    ledger.adapters.fileSystem.setFreeByteCount(2 * VALID_TEXT.length);

    const failureText = await getFailureText(stageContent(ledger, VALID_TEXT));

    expect(failureText).toBe(
      'Your phone does not have enough free space. Free at least 1 MB, then try again.',
    );
  });
});
