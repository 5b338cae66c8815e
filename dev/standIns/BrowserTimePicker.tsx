import type {TimePickerProps} from '../../src/adapters/DeviceAdapters';
import {formatTimeInput, parseTimeInput} from './timeInput';

/** Behaves like the iOS picker: it renders inline and never calls `onClose`. */
export function BrowserTimePicker({
  value,
  colorScheme,
  onChange,
}: TimePickerProps) {
  return (
    <input
      className="time-picker"
      type="time"
      aria-label="Time picker"
      style={{colorScheme}}
      defaultValue={formatTimeInput(value)}
      onChange={event => {
        const time = parseTimeInput(event.target.value);
        if (time) {
          onChange(time);
        }
      }}
    />
  );
}
