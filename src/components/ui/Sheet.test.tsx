import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Sheet } from './Sheet';

async function renderSheet() {
  const onClose = jest.fn();
  await renderAsync(
    <Sheet title="Your tubs" isVisible onClose={onClose}>
      {null}
    </Sheet>,
  );
  return { onClose };
}

it.each(['requestClose', 'accessibilityEscape'])('closes on the %s event', async (eventName) => {
  const { onClose } = await renderSheet();
  fireEvent(screen.getByText('Your tubs'), eventName);
  expect(onClose).toHaveBeenCalled();
});

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderSheet();
  expect(dismissKeyboard).toHaveBeenCalled();
});
