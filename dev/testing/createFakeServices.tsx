import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import type { DatePickerProps, PlatformServices } from '@/services/platform/types';
import { createAxiosAdapter } from '../fake-api/createAxiosAdapter';
import type { FakeApi } from '../fake-api/FakeApi';
import { FakeNotifications } from './FakeNotifications';
import { MemoryStorage } from './MemoryStorage';

/** Choose a value with `fireEvent.changeText(screen.getByTestId('date-picker'), isoString)`. */
function FakeDatePicker({ label, value, onChange, onClose }: DatePickerProps) {
  function chooseValue(isoString: string) {
    onChange(new Date(isoString));
    onClose();
  }
  return (
    <TextInput
      testID="date-picker"
      aria-label={label}
      value={value.toISOString()}
      onChangeText={chooseValue}
    />
  );
}

function createFakeTokenStorage() {
  let storedToken: string | undefined;
  return {
    getToken: async () => storedToken,
    setToken: async (token: string) => void (storedToken = token),
    clearToken: async () => (storedToken = undefined),
  };
}

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const connectivity = {
    isOnline: true,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(connectivity.isOnline);
      return () => void listeners.delete(listener);
    },
    /** While offline, no request reaches the API. */
    setOnline(isOnline: boolean) {
      connectivity.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
  return connectivity;
}

/** Returns the services of one device. Reuse them for a restart; create others for a second device. */
export function createFakeServices(api: FakeApi) {
  const connectivity = createFakeConnectivity();
  const adapter = createAxiosAdapter({
    sendRequest: async (request) => (connectivity.isOnline ? api.sendRequest(request) : undefined),
  });
  return {
    appVersion: '1.0.0',
    defaultUnits: 'metric' as PlatformServices['defaultUnits'],
    httpConfig: { adapter },
    storage: new MemoryStorage(),
    tokenStorage: createFakeTokenStorage(),
    connectivity,
    notifications: new FakeNotifications(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    DatePicker: FakeDatePicker,
    createId: () => randomUUID(),
    shareFile: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  } satisfies PlatformServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
