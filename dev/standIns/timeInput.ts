import type {TimeOfDay} from '../../src/adapters/DeviceAdapters';

/** Returns 24-hour "HH:mm", the value format of `<input type="time">`. */
export function formatTimeInput({hour, minute}: TimeOfDay): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns `null` unless `text` is a complete 24-hour "HH:mm". */
export function parseTimeInput(text: string): TimeOfDay | null {
  const match = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(text);
  return match && {hour: Number(match[1]), minute: Number(match[2])};
}
