import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';
import type { LocalNotification, NotificationTarget } from '@/domain/notifications/types';
import type { Units } from '@/domain/types';

export type { LocalNotification, NotificationTarget };

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns the values in the order of `keys`, with undefined for a missing key. */
  getMany(keys: readonly string[]): Promise<(string | undefined)[]>;
  setMany(entries: readonly [key: string, value: string][]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

export interface TokenStorage {
  getToken(): Promise<string | undefined>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduledIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when a one-shot dialog closes, after `onChange` if a value was chosen. */
  onClose: () => void;
}

/** Everything that only a phone has. Each entry point passes its own to `<App>`. */
export interface PlatformServices {
  appVersion: string;
  defaultUnits: Units;
  httpConfig: CreateAxiosDefaults;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  notifications: Notifications;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
  createId(): string;
  shareFile(file: SharedFile): Promise<void>;
  openSystemSettings(): Promise<void>;
}
