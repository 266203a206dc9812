import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const createPicker = (handlers) => <DateTimePicker label="Day" mode="date" value="2027-01-01" {...handlers} />;
const createHandlers = () => ({ onChange: jest.fn(), onClose: jest.fn() });

function pickLateEvening() {
  const handlers = createHandlers();
  const date = new Date(2027, 2, 5, 23, 30);
  render(createPicker(handlers));
  if (isAndroid) DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  else fireEvent(screen.getByLabelText('Day'), 'valueChange', {}, date);
  return handlers;
}

beforeEach(() => jest.clearAllMocks());

describe('the date picker', () => {
  it('calls onChange with the local calendar date', () => {
    expect(pickLateEvening().onChange).toHaveBeenCalledWith('2027-03-05');
  });

  it('closes after a choice on Android only', () => {
    expect(pickLateEvening().onClose).toHaveBeenCalledTimes(Number(isAndroid));
  });

  it('does not reopen Android’s dialog when its form renders again', () => {
    render(createPicker(createHandlers()));

    screen.rerender(createPicker(createHandlers()));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Number(isAndroid));
  });
});
