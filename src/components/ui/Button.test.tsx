import { render, screen } from '@testing-library/react-native';
import { Button } from './Button';

it('keeps a numeric border width when it becomes enabled', () => {
  const view = render(<Button label="Save" isDisabled onPress={jest.fn()} />);
  view.rerender(<Button label="Save" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveStyle({ borderWidth: 0 });
});
