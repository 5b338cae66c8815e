import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import type {TimePickerProps} from '../DeviceAdapters';
import {NativeTimePicker} from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const {default: spinnerMock, DateTimePickerAndroid: dialogMock} =
  jest.requireMock('@react-native-community/datetimepicker');

const SELECTED_DATE = new Date(2025, 0, 1, 23, 59);

function buildProps(): TimePickerProps {
  return {
    value: {hour: 14, minute: 5},
    colorScheme: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function renderPicker() {
  const props = buildProps();
  render(<NativeTimePicker {...props} />);
  return props;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  function getDialogOptions() {
    return dialogMock.open.mock.lastCall[0];
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens a time dialog at value', () => {
    renderPicker();

    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: new Date(2025, 0, 1, 14, 5),
    });
  });

  it('calls onChange with the confirmed time', () => {
    const {onChange} = renderPicker();

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith({hour: 23, minute: 59});
  });

  it('calls onClose after a confirmation', () => {
    const {onClose} = renderPicker();

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])('calls onClose after %s', callbackName => {
    const {onClose} = renderPicker();

    getDialogOptions()[callbackName]();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when the callbacks change', () => {
    renderPicker();

    screen.rerender(<NativeTimePicker {...buildProps()} />);

    expect(dialogMock.open).toHaveBeenCalledTimes(1);
  });

  it('calls the onChange of the latest render', () => {
    renderPicker();
    const latestProps = buildProps();
    screen.rerender(<NativeTimePicker {...latestProps} />);

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(latestProps.onChange).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(dialogMock.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  function getSpinnerProps() {
    return spinnerMock.mock.lastCall[0];
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('renders a time spinner at value', () => {
    renderPicker();

    expect(getSpinnerProps()).toMatchObject({
      mode: 'time',
      display: 'spinner',
      value: new Date(2025, 0, 1, 14, 5),
    });
  });

  it('passes colorScheme as themeVariant', () => {
    renderPicker();

    expect(getSpinnerProps().themeVariant).toBe('dark');
  });

  it('calls onChange with the selected time', () => {
    const {onChange} = renderPicker();

    getSpinnerProps().onValueChange({}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith({hour: 23, minute: 59});
  });

  it('does not call onClose after a selection', () => {
    const {onClose} = renderPicker();

    getSpinnerProps().onValueChange({}, SELECTED_DATE);

    expect(onClose).not.toHaveBeenCalled();
  });
});
