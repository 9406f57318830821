import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { NumericField } from './NumericField';

beforeEach(() => jest.clearAllMocks());

it('focuses the following field with the Next key', () => {
  render(<NumericField label="pH" returnKeyType="next" />);
  fireEvent(screen.getByLabelText('pH'), 'submitEditing');
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

it('focuses no other field with the Done key', () => {
  render(<NumericField label="pH" returnKeyType="done" />);
  fireEvent(screen.getByLabelText('pH'), 'submitEditing');
  expect(KeyboardController.setFocusTo).not.toHaveBeenCalled();
});

it('selects its text on focus and never during typing', () => {
  render(<NumericField label="pH" />);
  expect(screen.getByLabelText('pH')).toHaveProp('selectTextOnFocus', true);
  fireEvent(screen.getByLabelText('pH'), 'focus');
  expect(screen.getByLabelText('pH')).toHaveProp('selectTextOnFocus', false);
});
