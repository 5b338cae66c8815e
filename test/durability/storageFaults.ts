import {failStatements, limitDatabaseGrowth} from '../support/databaseFaults';
import type {TestLedger} from '../support/testLedger';

const UNLIMITED_PAGE_COUNT = 1_000_000;

export interface StorageFault {
  name: string;
  /** The user-facing cause. */
  expectedText: string;
  injectFault(ledger: TestLedger): Promise<void>;
  removeFault(ledger: TestLedger): Promise<void>;
}

/** Also fills the allocated pages, with rows dated 1970, until none fits. */
async function fillDisk(ledger: TestLedger) {
  await limitDatabaseGrowth(ledger, 0);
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
    removeFault: ledger => limitDatabaseGrowth(ledger, UNLIMITED_PAGE_COUNT),
  },
  {
    name: 'a failed COMMIT',
    expectedText: 'Your phone reported: disk I/O error',
    async injectFault(ledger) {
      failStatements(ledger, 'COMMIT');
    },
    async removeFault({adapters}) {
      adapters.sqlite.setInterceptor(null);
    },
  },
];
