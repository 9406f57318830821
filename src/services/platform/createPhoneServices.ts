import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { createConnectivity } from './createConnectivity';
import { createNotifications } from './createNotifications';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { shareFile } from './shareFile';
import { storage, tokenStorage } from './storage';
import type { PlatformServices } from './types';

export function createPhoneServices(apiUrl: string): PlatformServices {
  const [locale] = getLocales();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    // The imperial units are US gallons, so the `uk` system stays metric.
    defaultUnits: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
    httpConfig: { baseURL: apiUrl },
    storage,
    tokenStorage,
    connectivity: createConnectivity(),
    notifications: createNotifications(),
    haptics,
    DatePicker,
    createId: randomUUID,
    shareFile,
    openSystemSettings: openSettings,
  };
}
