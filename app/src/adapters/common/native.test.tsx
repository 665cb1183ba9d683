import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { nativeCommonAdapters } from './native';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { connectivityMonitor, DateTimePicker } = nativeCommonAdapters;

function openPicker(os, props) {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <DateTimePicker
      label="Start"
      valueText=""
      onChange={onChange}
      {...props}
    />,
    { wrapper: PaperProvider },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return onChange;
}

test('connectivityMonitor reports an unknown state as online', () => {
  const listener = jest.fn();
  connectivityMonitor.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true])
    emitState({ isConnected, isInternetReachable: false });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test.each([
  [
    'date',
    undefined,
    '2027-06-01',
    '2027-06-01T12:00',
    '2027-06-07T00:00',
    '2027-06-07',
  ],
  ['time', 'UTC', '09:00', '2000-01-01T09:00Z', '2000-01-01T23:45Z', '23:45'],
])(
  'the Android %s picker exchanges values with timeZoneName %s',
  (mode, timeZoneName, value, expectedOpenTime, pickedTime, expectedValue) => {
    const onChange = openPicker('android', { mode, value });
    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    expect(options).toMatchObject({
      mode,
      timeZoneName,
      is24Hour: true,
      value: new Date(expectedOpenTime),
    });
    options.onValueChange({}, new Date(pickedTime));
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  },
);

test('the iOS picker changes the value only on Done', () => {
  const onChange = openPicker('ios', { mode: 'date', value: '2027-06-01' });
  fireEvent(
    screen.UNSAFE_getByType('SystemPicker'),
    'valueChange',
    {},
    new Date('2027-06-07T12:00'),
  );
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(onChange.mock.calls).toEqual([['2027-06-07']]);
});

test('the iOS picker confirms initialValue if it is not moved', () => {
  const onChange = openPicker('ios', {
    mode: 'time',
    value: null,
    initialValue: '09:00',
  });
  fireEvent.press(screen.getByText('Done'));
  expect(onChange.mock.calls).toEqual([['09:00']]);
});
