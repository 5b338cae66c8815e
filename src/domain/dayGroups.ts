import {containsInstant, getPeriodRange, type TimeRange} from './period';

export interface DayGroup<T> {
  day: TimeRange;
  records: T[];
}

/** `records` must be sorted by `occurredAt`. */
export function groupByDay<T extends {occurredAt: number}>(
  records: readonly T[],
): DayGroup<T>[] {
  const groups: DayGroup<T>[] = [];
  for (const record of records) {
    const lastGroup = groups.at(-1);
    if (lastGroup && containsInstant(lastGroup.day, record.occurredAt)) {
      lastGroup.records.push(record);
    } else {
      groups.push({
        day: getPeriodRange('day', record.occurredAt),
        records: [record],
      });
    }
  }
  return groups;
}
