import { createStore, type StoreApi } from 'zustand';
import type { User } from '@/domain/types';
import { createAuthApi, type AuthApi, type Session } from '@/services/api/authApi';
import { createHttpClient } from '@/services/api/httpClient';
import type { NotificationScheduler } from '@/services/notifications/createNotificationScheduler';
import type { PlatformServices } from '@/services/platform/types';
import { listKeys, readJson, writeJson } from '@/services/storage/jsonStorage';
import { getUserKeys, SIGNED_IN_USER_KEY } from '@/services/storage/storageKeys';
import { openAccount, type Account, type AccountOptions } from './account';

export interface SessionState {
  status: 'restoring' | 'restoreFailed' | 'ready';
  account?: Account;
  /** The user whose session the server ended. Their records and queue are still stored. */
  expiredUser?: User;
  authApi: AuthApi;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  /** Removes the user's data from this device, including edits that are not synced. */
  signOut: () => Promise<void>;
  /** Rejects, with nothing removed, when the server does not confirm the deletion. */
  deleteAccount: () => Promise<void>;
}

interface SessionStoreOptions extends Pick<AccountOptions, 'getNow' | 'onRejected'> {
  services: PlatformServices;
  notificationScheduler: NotificationScheduler;
}

export function createSessionStore({
  services,
  notificationScheduler,
  getNow,
  onRejected,
}: SessionStoreOptions): StoreApi<SessionState> {
  const { storage, tokenStorage } = services;

  return createStore<SessionState>((setState, getState) => {
    async function expireSession(account: Account): Promise<void> {
      if (getState().account !== account) return;
      setState({ account: undefined, expiredUser: account.user });
      await Promise.all([tokenStorage.clearToken(), account.close()]);
    }

    async function activateSession(session: Session): Promise<void> {
      const account: Account = await openAccount({
        services,
        session,
        getNow,
        onRejected,
        onUnauthorized: () => void expireSession(account),
      });
      setState({ status: 'ready', account, expiredUser: undefined });
      void account.refresh();
    }

    async function removeAccountFromDevice(account: Account): Promise<void> {
      await account.close();
      await tokenStorage.clearToken();
      const userKeys = await listKeys(storage, getUserKeys(account.user.id).prefix);
      await storage.removeMany([...userKeys, SIGNED_IN_USER_KEY]);
      setState({ account: undefined, expiredUser: undefined });
      await notificationScheduler.cancelAll();
    }

    return {
      status: 'restoring',
      authApi: createAuthApi(createHttpClient(services.httpConfig)),
      async restoreSession() {
        try {
          // The iOS keychain outlives an uninstall, so a token counts only with its stored user.
          const [token, user] = await Promise.all([
            tokenStorage.getToken(),
            readJson<User>(storage, SIGNED_IN_USER_KEY),
          ]);
          if (token && user) await activateSession({ token, user });
          else setState({ status: 'ready', expiredUser: user });
        } catch {
          setState({ status: 'restoreFailed' });
        }
      },
      async startSession(session) {
        await writeJson(storage, SIGNED_IN_USER_KEY, session.user);
        await tokenStorage.setToken(session.token);
        await activateSession(session);
      },
      async signOut() {
        const { account } = getState();
        if (!account) return;
        await removeAccountFromDevice(account);
        // Offline, the server keeps a session whose token no longer exists, until it expires.
        void Promise.allSettled([account.api.logOut()]);
      },
      async deleteAccount() {
        const { account } = getState();
        if (!account) return;
        await account.api.deleteAccount();
        await removeAccountFromDevice(account);
      },
    };
  });
}
