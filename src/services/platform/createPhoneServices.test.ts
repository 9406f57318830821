import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { createPhoneServices } from './createPhoneServices';

jest.mock('./createConnectivity', () => ({ createConnectivity: jest.fn() }));
jest.mock('./createNotifications', () => ({ createNotifications: jest.fn() }));
jest.mock('./DatePicker', () => ({}));
jest.mock('./storage', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const API_URL = 'https://api.example.com';

function createServices(measurementSystem = 'metric') {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem }]);
  return createPhoneServices(API_URL);
}

it.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
  [null, 'metric'],
])('defaults measurement system %s to %s units', (measurementSystem, expected) => {
  expect(createServices(measurementSystem).defaultUnits).toBe(expected);
});

it('sends requests to the given API URL', () => {
  expect(createServices().httpConfig.baseURL).toBe(API_URL);
});

it('reads the version from the app config', () => {
  expect(createServices().appVersion).toBe('2.3.4');
});

it('creates a new id on each call', () => {
  const { createId } = createServices();
  expect(createId()).not.toBe(createId());
});

it('opens the system settings', async () => {
  await createServices().openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
});

it('plays the selection haptic', () => {
  createServices().haptics.playSelection();
  expect(Haptics.selectionAsync).toHaveBeenCalled();
});

it('plays the success haptic', () => {
  createServices().haptics.playSuccess();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
