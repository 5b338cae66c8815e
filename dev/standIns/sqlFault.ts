export interface SqlFault {
  /** A regular expression that selects the affected statements. */
  sqlPattern: string;
  /** Null delays the statement until the fault is replaced or removed. */
  errorMessage: string | null;
}

declare global {
  interface Window {
    /** Assign it, in a test or the console, to see loading and error states. */
    sqlFault?: SqlFault | null;
  }
}

const POLL_INTERVAL_MS = 50;

export async function applySqlFault(sql: string): Promise<void> {
  while (window.sqlFault && new RegExp(window.sqlFault.sqlPattern).test(sql)) {
    if (window.sqlFault.errorMessage !== null) {
      throw new Error(window.sqlFault.errorMessage);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
