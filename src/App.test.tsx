import { screen } from '@testing-library/react-native';
import { buildTub } from '../dev/testing/fixtures';
import { renderApp } from '../dev/testing/renderApp';

test('a signed-in owner with a tub starts on the tabs', async () => {
  const { user } = await renderApp({ tubs: [buildTub()] });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
