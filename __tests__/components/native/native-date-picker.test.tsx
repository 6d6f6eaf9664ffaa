import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '@/components/native/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const PROPS = {
  title: 'Actual start',
  initialDate: '2027-01-06',
  maximumDate: '2027-01-12',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};
const LATE_EVENING = new Date(2027, 0, 8, 23, 30);
const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('the dialog opens once, at the local date, with the last day selectable', () => {
    render(<NativeDatePicker {...PROPS} />);
    screen.rerender(<NativeDatePicker {...PROPS} onSelect={jest.fn()} />);

    expect(openDialog.mock.calls).toEqual([
      [
        expect.objectContaining({
          value: new Date(2027, 0, 6),
          maximumDate: new Date(2027, 0, 12, 23, 59),
        }),
      ],
    ]);
  });

  test('a choice is reported as the local date', () => {
    render(<NativeDatePicker {...PROPS} />);

    openDialog.mock.calls[0][0].onValueChange(undefined, LATE_EVENING);

    expect(PROPS.onSelect).toHaveBeenCalledWith('2027-01-08');
  });
});

test('on iOS, Done reports the day chosen in the calendar', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(<NativeDatePicker {...PROPS} />);

  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, LATE_EVENING);
  expect(PROPS.onSelect).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(PROPS.onSelect).toHaveBeenCalledWith('2027-01-08');
});
