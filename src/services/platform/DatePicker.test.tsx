import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date(2027, 0, 5);

function renderPicker(overrides = {}) {
  const props = {
    mode: 'date',
    label: 'Last filled',
    value: new Date(2027, 0, 1),
    maximumDate: new Date(2027, 0, 13),
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  return { props, view: render(<DatePicker {...props} />) };
}

function getNativeProps() {
  const nativePicker = Platform.select({
    android: DateTimePickerAndroid.open,
    ios: DateTimePicker,
  });
  return jest.mocked(nativePicker).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('shows the value and limits the choice to the maximum date', () => {
  const { value, maximumDate } = renderPicker().props;
  expect(getNativeProps()).toMatchObject({ mode: 'date', value, maximumDate });
});

it('reports the chosen value', () => {
  const { props } = renderPicker();
  getNativeProps().onValueChange({}, CHOSEN_DATE);
  expect(props.onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

if (Platform.OS === 'android') {
  it('closes after a choice', () => {
    const { props } = renderPicker();
    getNativeProps().onValueChange({}, CHOSEN_DATE);
    expect(props.onClose).toHaveBeenCalled();
  });

  it('closes without a change when the dialog is cancelled', () => {
    const { props } = renderPicker();
    getNativeProps().onDismiss();
    expect(props.onClose).toHaveBeenCalled();
    expect(props.onChange).not.toHaveBeenCalled();
  });

  it('does not reopen the dialog on a re-render', () => {
    const { props, view } = renderPicker();
    view.rerender(<DatePicker {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports to the callback of the latest render', () => {
    const { props, view } = renderPicker();
    const latestOnChange = jest.fn();
    view.rerender(<DatePicker {...props} onChange={latestOnChange} />);
    getNativeProps().onValueChange({}, CHOSEN_DATE);
    expect(latestOnChange).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  it('dismisses the dialog on unmount', () => {
    renderPicker().view.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  it('stays open after a choice', () => {
    const { props } = renderPicker();
    getNativeProps().onValueChange({}, CHOSEN_DATE);
    expect(props.onClose).not.toHaveBeenCalled();
  });

  it.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])('shows mode %s as %s', (mode, display) => {
    renderPicker({ mode });
    expect(getNativeProps().display).toBe(display);
  });
}
