import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { controlAppState } from '../../test/appState';
import { phoneDatePicker } from './phoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker, presentation } = phoneDatePicker;
const moveAppTo = controlAppState();
const props = {
  label: 'Date',
  value: '2027-03-01',
  range: { from: '2027-01-01', to: '2027-12-31' },
  accentColor: '#08504B',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};
const DATES = {
  value: new Date(2027, 2, 1, 12),
  minimumDate: new Date(2027, 0, 1, 12),
  maximumDate: new Date(2027, 11, 31, 12),
};
const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  // The library reports a dialog that the app closed just as it does one that the user cancelled.
  DateTimePickerAndroid.dismiss.mockImplementation(() => Promise.resolve().then(dialog().onDismiss));
  render(<Picker {...props} />);
});

if (Platform.OS === 'ios') {
  test('shows an inline calendar and reports the local day', () => {
    const calendar = screen.getByLabelText('Date');
    expect(presentation).toBe('inline');
    expect(calendar.props).toMatchObject({ ...DATES, display: 'inline' });
    fireEvent(calendar, 'valueChange', {}, new Date(2027, 11, 31, 23, 59));
    expect(props.onPick.mock.calls).toEqual([['2027-12-31']]);
  });
} else {
  test('opens one dialog and reports the local day to the latest handler', () => {
    const onPick = jest.fn();
    screen.rerender(<Picker {...props} range={{ ...props.range }} onPick={onPick} />);
    expect(presentation).toBe('dialog');
    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[DATES]]);
    dialog().onValueChange({}, new Date(2027, 11, 31, 23, 59));
    expect(onPick.mock.calls).toEqual([['2027-12-31']]);
  });

  test.each(['onDismiss', 'onError'])("the dialog's %s dismisses the picker", (ending) => {
    dialog()[ending](new Error('No activity'));
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onPick).not.toHaveBeenCalled();
  });

  test('closes when the app goes to the background, and says so once', async () => {
    moveAppTo('background');
    await DateTimePickerAndroid.dismiss.mock.results[0].value;
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes silently on unmount', async () => {
    screen.unmount();
    await DateTimePickerAndroid.dismiss.mock.results[0].value;
    moveAppTo('background');
    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date']]);
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
}
