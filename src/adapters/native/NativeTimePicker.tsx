import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

import type {TimeOfDay, TimePickerProps} from '../DeviceAdapters';

export function NativeTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidTimeDialog {...props} />
  ) : (
    <IosTimeSpinner {...props} />
  );
}

/**
 * Uses the imperative API, because the library's component resets the open
 * dialog to `value` whenever a callback prop changes identity.
 */
function AndroidTimeDialog({value, onChange, onClose}: TimePickerProps) {
  const {hour, minute} = value;

  const closeDialog = useEffectEvent(() => onClose());
  const confirmTime = useEffectEvent((date: Date) => {
    onChange(getTimeOfDay(date));
    onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createPickerDate({hour, minute}),
      onValueChange: (_event, date) => confirmTime(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [hour, minute]);

  return null;
}

function IosTimeSpinner({value, colorScheme, onChange}: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant={colorScheme}
      value={createPickerDate(value)}
      onValueChange={(_event, date) => onChange(getTimeOfDay(date))}
    />
  );
}

/** The day is fixed, so no daylight saving transition can shift the time. */
function createPickerDate({hour, minute}: TimeOfDay): Date {
  return new Date(2025, 0, 1, hour, minute);
}

function getTimeOfDay(date: Date): TimeOfDay {
  return {hour: date.getHours(), minute: date.getMinutes()};
}
