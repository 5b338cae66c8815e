import {createTestLedger} from '../../test/support/testLedger';
import {
  deleteSnapshots,
  findLatestCountedAt,
  findLatestSnapshot,
  listCountPage,
  listSnapshots,
} from './snapshotRepository';

/** The drawer is counted at 100 and 200, and GCash at 200 and 300. */
async function createCountedLedger() {
  const ledger = await createTestLedger();
  await ledger.addSnapshots(
    {id: 'drawer-200', countedAt: 200},
    {id: 'drawer-100', countedAt: 100},
    {id: 'gcash-200', countedAt: 200, accountId: ledger.gcash.id},
    {id: 'gcash-300', countedAt: 300, accountId: ledger.gcash.id},
  );
  return ledger;
}

it.each([
  [undefined, 'drawer-200'],
  [200, 'drawer-100'],
  [100, undefined],
])(
  'findLatestSnapshot of the drawer before %s is %s',
  async (beforeMs, expectedId) => {
    const {database} = await createCountedLedger();

    const snapshot = await database.runRead(session =>
      findLatestSnapshot(session, 'DRAWER', beforeMs),
    );

    expect(snapshot?.id).toBe(expectedId);
  },
);

it.each([
  [undefined, 300],
  [300, 200],
  [100, null],
])('findLatestCountedAt before %s is %s', async (beforeMs, expected) => {
  const {database} = await createCountedLedger();

  expect(
    await database.runRead(session => findLatestCountedAt(session, beforeMs)),
  ).toBe(expected);
});

it('listSnapshots returns the snapshots of one count in insertion order', async () => {
  const {database} = await createCountedLedger();

  const snapshots = await database.runRead(session =>
    listSnapshots(session, 200),
  );

  expect(snapshots.map(({id}) => id)).toEqual(['drawer-200', 'gcash-200']);
});

it('deleteSnapshots deletes every snapshot of one count and no other', async () => {
  const {database} = await createCountedLedger();

  await database.runWrite(session => deleteSnapshots(session, 200));

  const {records} = await database.runRead(session =>
    listCountPage(session, null),
  );
  expect(records.map(({occurredAt}) => occurredAt)).toEqual([300, 100]);
});

it('listCountPage returns each count once across pages, newest first', async () => {
  const {database, addSnapshots, gcash} = await createTestLedger();
  const instants = Array.from({length: 25}, (_, index) => 25 - index);
  await addSnapshots(
    ...instants.flatMap(countedAt => [
      {countedAt},
      {countedAt, accountId: gcash.id},
    ]),
  );

  const firstPage = await database.runRead(session =>
    listCountPage(session, null),
  );
  const lastPage = await database.runRead(session =>
    listCountPage(session, firstPage.nextCursor),
  );

  expect(
    [...firstPage.records, ...lastPage.records].map(
      ({occurredAt}) => occurredAt,
    ),
  ).toEqual(instants);
  expect(lastPage.nextCursor).toBeNull();
});

it.each([
  ['an unknown account', {accountId: 'unknown'}, 'FOREIGN KEY'],
  ['a negative count', {countedCentavos: -1}, 'CHECK'],
])('insertSnapshots rejects %s', async (_title, overrides, constraint) => {
  const ledger = await createTestLedger();

  await expect(ledger.addSnapshots(overrides)).rejects.toThrow(
    `${constraint} constraint failed`,
  );
});
