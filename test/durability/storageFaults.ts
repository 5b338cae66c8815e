import type {TestLedger} from '../support/testLedger';

const UNLIMITED_PAGE_COUNT = 1_000_000;

export interface StorageFault {
  name: string;
  /** The user-facing cause. */
  expectedText: string;
  injectFault(ledger: TestLedger): Promise<void>;
  removeFault(ledger: TestLedger): Promise<void>;
}

/** Lets the database file grow by at most `pageCount` pages. */
export function limitGrowth({database}: TestLedger, pageCount: number) {
  return database.runRead(async session => {
    const row = await session.getRow<{page_count: number}>('PRAGMA page_count');
    await session.executeStatement(
      `PRAGMA max_page_count = ${row.page_count + pageCount}`,
    );
  });
}

/** Also fills the allocated pages, with rows dated 1970, until none fits. */
async function fillDisk(ledger: TestLedger) {
  await limitGrowth(ledger, 0);
  try {
    for (;;) {
      await ledger.addTransactions({wallet: ledger.other, occurredAt: 0});
    }
  } catch (error) {
    if (!String(error).includes('disk is full')) {
      throw error;
    }
  }
}

/** Inject after `renderApp`: a new connection resets `max_page_count`. */
export const STORAGE_FAULTS: StorageFault[] = [
  {
    name: 'a full disk',
    expectedText:
      'Your phone’s storage is full. Free some space, then try again.',
    injectFault: fillDisk,
    removeFault: ledger => limitGrowth(ledger, UNLIMITED_PAGE_COUNT),
  },
  {
    name: 'a failed COMMIT',
    expectedText: 'Your phone reported: disk I/O error',
    async injectFault({adapters}) {
      adapters.sqlite.setInterceptor(sql => {
        if (sql === 'COMMIT') {
          throw new Error('disk I/O error');
        }
      });
    },
    async removeFault({adapters}) {
      adapters.sqlite.setInterceptor(null);
    },
  },
];
