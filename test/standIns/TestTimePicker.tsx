import {useState} from 'react';
import {Pressable, TextInput, View} from 'react-native';
import {formatTimeInput, parseTimeInput} from '../../dev/standIns/timeInput';
import type {TimePickerProps} from '../../src/adapters/DeviceAdapters';

/**
 * Behaves like the Android dialog. A test enters "HH:mm" in "Time picker",
 * then presses "Confirm time" or "Cancel time".
 */
export function TestTimePicker({value, onChange, onClose}: TimePickerProps) {
  const [text, setText] = useState(formatTimeInput(value));

  function confirmTime() {
    const time = parseTimeInput(text);
    if (!time) {
      throw new Error(`Time picker text "${text}" does not match HH:mm`);
    }
    onChange(time);
    onClose();
  }

  return (
    <View>
      <TextInput aria-label="Time picker" value={text} onChangeText={setText} />
      <Pressable
        role="button"
        aria-label="Confirm time"
        onPress={confirmTime}
      />
      <Pressable role="button" aria-label="Cancel time" onPress={onClose} />
    </View>
  );
}
