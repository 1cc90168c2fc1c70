import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-08T20:32:00Z');
const PICKED_DATE_TIME = new Date('2027-01-08T09:15:00Z');

function renderPicker(timeZone = 'America/Chicago', initialValue = new Date()) {
  const props = {
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    renderSheet: jest.fn((picker) => picker),
  };
  render(
    <NativeDatePicker
      mode="datetime"
      initialValue={initialValue}
      timeZone={timeZone}
      colorScheme="dark"
      {...props}
    />,
  );
  return props;
}

const getSystemPickerProps = () =>
  (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

test('the system picker uses the department time zone', () => {
  renderPicker();

  expect(getSystemPickerProps().timeZoneName).toBe('America/Chicago');
});

test('the system picker gets an equivalent of a time zone name that the system lacks', () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options?.timeZone === 'Asia/Yangon') throw new RangeError('invalid timeZone');
      return new DateTimeFormat(locale, options);
    });

  renderPicker('Asia/Yangon');
  constructorSpy.mockRestore();

  expect(getSystemPickerProps().timeZoneName).toBe('Asia/Rangoon');
});

test('picking a date and then a time confirms once, with both', () => {
  const { onConfirm, renderSheet } = renderPicker();

  act(() => getSystemPickerProps().onValueChange({}, PICKED_DATE));
  expect(getSystemPickerProps().value).toBe(PICKED_DATE);
  act(() => getSystemPickerProps().onValueChange({}, PICKED_DATE_TIME));
  const pressDone = renderSheet.mock.lastCall?.[1];
  if (Platform.OS === 'ios') pressDone();

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]]);
});

if (Platform.OS === 'android') {
  test.each([
    ['01:10 CDT', '01:12 CDT', '2026-11-01T06:10Z', '2026-11-01T07:12Z', '2026-11-01T06:12Z'],
    ['01:55 CDT', '01:05 CST', '2026-11-01T06:55Z', '2026-11-01T07:05Z', '2026-11-01T07:05Z'],
    ['01:10 CDT', '02:12 CST', '2026-11-01T06:10Z', '2026-11-01T08:12Z', '2026-11-01T08:12Z'],
  ])('a time dialog that opens at %s confirms %s', (_from, _to, initial, picked, expected) => {
    const { onConfirm } = renderPicker('America/Chicago', new Date(initial));

    act(() => getSystemPickerProps().onValueChange({}, new Date(initial)));
    act(() => getSystemPickerProps().onValueChange({}, new Date(picked)));

    expect(onConfirm).toHaveBeenCalledWith(new Date(expected));
  });
}
