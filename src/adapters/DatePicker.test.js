import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text, View } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const RANGE = { min: '1980-01-01', max: '2199-12-31' };
const EXPECTED_LIMITS = { minimumDate: new Date(1980, 0, 1), maximumDate: new Date(2199, 11, 31) };

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('opens the dialog at local midnight of the value', () => {
    render(<DatePicker range={RANGE} value="2027-03-31" />);

    expect(getDialog().value).toEqual(new Date(2027, 2, 31));
  });

  test('limits the selection to the range', () => {
    render(<DatePicker range={RANGE} value={null} />);

    expect(getDialog()).toMatchObject(EXPECTED_LIMITS);
  });

  test.each([0, 23])('confirms the local date of a selection at hour %i', (hour) => {
    const onConfirm = jest.fn();
    render(<DatePicker range={RANGE} value={null} onConfirm={onConfirm} />);
    getDialog().onValueChange({}, new Date(2027, 2, 31, hour));

    expect(onConfirm).toHaveBeenCalledWith('2027-03-31');
  });

  test('does not reopen the dialog when a callback changes', () => {
    render(<DatePicker range={RANGE} value={null} onConfirm={jest.fn()} />);
    screen.rerender(<DatePicker range={RANGE} value={null} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports a dismissal to the latest callback', () => {
    const onDismiss = jest.fn();
    render(<DatePicker range={RANGE} value={null} onDismiss={jest.fn()} />);
    screen.rerender(<DatePicker range={RANGE} value={null} onDismiss={onDismiss} />);
    getDialog().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<DatePicker range={RANGE} value={null} />);
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const renderSheet = ({ children, onDone }) => (
    <View>
      {children}
      <Text onPress={onDone}>Done</Text>
    </View>
  );

  function renderCalendarSheet() {
    const onConfirm = jest.fn();
    render(
      <DatePicker
        range={RANGE}
        value="2027-03-31"
        onConfirm={onConfirm}
        renderSheet={renderSheet}
      />,
    );
    return onConfirm;
  }

  const selectDate = (date) =>
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('limits the selection to the range', () => {
    renderCalendarSheet();

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject(EXPECTED_LIMITS);
  });

  test('confirms only the last selection, on Done', () => {
    const onConfirm = renderCalendarSheet();
    selectDate(new Date(2027, 3, 1));
    selectDate(new Date(2027, 3, 2));
    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm.mock.calls).toEqual([['2027-04-02']]);
  });

  test('confirms the initial value when nothing is selected', () => {
    const onConfirm = renderCalendarSheet();
    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith('2027-03-31');
  });
});
