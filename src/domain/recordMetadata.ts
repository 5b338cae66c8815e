import {v4 as createUuid} from 'uuid';

/** `updatedAt` of a seeded row that the user never changed: it loses any merge. */
export const SEEDED_UPDATED_AT = 0;

export function createRecordId(): string {
  return createUuid();
}

/** Greater than `previousUpdatedAt` even if the device clock moved back. */
export function getNextUpdatedAt(
  previousUpdatedAt: number,
  nowMs: number,
): number {
  return Math.max(nowMs, previousUpdatedAt + 1);
}
