import { createStore, type StoreApi } from 'zustand';
import type { User } from '@/domain/types';
import { ApiError } from '@/services/api/ApiError';
import { createAuthApi, type AuthApi, type Session } from '@/services/api/authApi';
import { createHttpClient } from '@/services/api/httpClient';
import type { NotificationScheduler } from '@/services/notifications/createNotificationScheduler';
import type { PlatformServices } from '@/services/platform/types';
import { createMutex } from '@/services/storage/createMutex';
import { listKeys, readJson, writeJson } from '@/services/storage/jsonStorage';
import { CONTENT_KEY, getUserKeys, SIGNED_IN_USER_KEY } from '@/services/storage/storageKeys';
import { openAccount, type Account, type AccountOptions } from './account';

export interface SessionState {
  status: 'restoring' | 'restoreFailed' | 'ready';
  account?: Account;
  /** The user whose session the server ended. Their records and queue are still stored. */
  expiredUser?: User;
  authApi: AuthApi;
  restoreSession: () => Promise<void>;
  /** Stops all syncing and writing, and keeps what is stored for `restoreSession`. */
  suspendSession: () => Promise<void>;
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

  // A 401 can arrive during a sign-out or a deletion, so session changes run one at a time.
  const runExclusive = createMutex();

  return createStore<SessionState>((setState, getState) => {
    async function expireSession(account: Account): Promise<void> {
      if (getState().account !== account) return;
      // After a deletion that got no response, a 401 is its confirmation.
      if (account.deviceStore.getState().isDeletionUnconfirmed) {
        await Promise.allSettled([removeAccountFromDevice(account)]);
        return;
      }
      setState({ account: undefined, expiredUser: account.user });
      // A token that cannot be cleared is harmless: the server answers it with 401 again.
      await Promise.allSettled([tokenStorage.clearToken(), account.close()]);
    }

    async function activateSession(session: Session): Promise<void> {
      await getState().account?.close();
      const account: Account = await openAccount({
        services,
        session,
        getNow,
        onRejected,
        onUnauthorized: () => void runExclusive(() => expireSession(account)),
      });
      setState({ status: 'ready', account, expiredUser: undefined });
      void account.refresh();
    }

    async function restoreSession(): Promise<void> {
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
    }

    async function startSession(session: Session): Promise<void> {
      // In the other order, a crash would pair the new token with the previous user's records.
      await writeJson(storage, SIGNED_IN_USER_KEY, session.user);
      await tokenStorage.setToken(session.token);
      await activateSession(session);
    }

    /** The session ends even when this rejects, because a closed account cannot save. */
    async function removeAccountFromDevice(account: Account): Promise<void> {
      try {
        await account.close();
        const userKeys = await listKeys(storage, getUserKeys(account.user.id).prefix);
        await storage.removeMany([...userKeys, SIGNED_IN_USER_KEY, CONTENT_KEY]);
      } finally {
        setState({ account: undefined, expiredUser: undefined });
        await Promise.all([tokenStorage.clearToken(), notificationScheduler.cancelAll()]);
      }
    }

    async function signOut(account: Account): Promise<void> {
      // Offline, the server keeps a session whose token no longer exists, until it expires.
      void Promise.allSettled([account.api.logOut()]);
      await removeAccountFromDevice(account);
    }

    async function deleteAccount(account: Account): Promise<void> {
      try {
        await account.api.deleteAccount();
      } catch (error) {
        if (error instanceof ApiError && error.status === undefined) {
          await account.deviceStore.saveState(() => ({ isDeletionUnconfirmed: true }));
        }
        throw error;
      }
      await removeAccountFromDevice(account);
    }

    async function runWithAccount(operation: (account: Account) => Promise<void>): Promise<void> {
      const { account } = getState();
      if (account) await runExclusive(() => operation(account));
    }

    return {
      status: 'restoring',
      authApi: createAuthApi(createHttpClient(services.httpConfig)),
      restoreSession: () => runExclusive(restoreSession),
      suspendSession: () => runExclusive(async () => getState().account?.close()),
      startSession: (session) => runExclusive(() => startSession(session)),
      signOut: () => runWithAccount(signOut),
      deleteAccount: () => runWithAccount(deleteAccount),
    };
  });
}
