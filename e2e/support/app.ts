import type { Page } from '@playwright/test';
import type { Session } from '@/services/api/authApi';
import { SIGNED_IN_USER_KEY } from '@/services/storage/storageKeys';
import { DATABASE_NAME, OBJECT_STORE_NAME, TOKEN_KEY } from '../../dev/preview/storageNames';
import { API_URL, APP_URL } from './environment';

const STORAGE_NAMES = { DATABASE_NAME, OBJECT_STORE_NAME, TOKEN_KEY, SIGNED_IN_USER_KEY };

const NOTCHED_PHONE_MIN_HEIGHT = 800;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const HOME_BUTTON_PHONE_INSETS = { top: 20, bottom: 0 };

async function applySafeAreaInsets(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) >= NOTCHED_PHONE_MIN_HEIGHT;
  const insets = hasNotch ? NOTCHED_PHONE_INSETS : HOME_BUTTON_PHONE_INSETS;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Writes what a sign-in stores, from an empty page on the origin of the app. */
async function storeSession(page: Page, { token, user }: Session): Promise<void> {
  const emptyPageUrl = `${APP_URL}/empty.html`;
  await page.route(emptyPageUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(emptyPageUrl);
  await page.evaluate(
    ([names, session]) =>
      new Promise((resolve, reject) => {
        localStorage.setItem(names.TOKEN_KEY, session.token);
        const request = indexedDB.open(names.DATABASE_NAME);
        request.onerror = () => reject(request.error);
        request.onupgradeneeded = () => request.result.createObjectStore(names.OBJECT_STORE_NAME);
        request.onsuccess = () => {
          const transaction = request.result.transaction(names.OBJECT_STORE_NAME, 'readwrite');
          transaction
            .objectStore(names.OBJECT_STORE_NAME)
            .put(JSON.stringify(session.user), names.SIGNED_IN_USER_KEY);
          transaction.oncomplete = () => resolve(undefined);
        };
      }),
    [STORAGE_NAMES, { token, user }] as const,
  );
  await page.unroute(emptyPageUrl);
}

/** Opens the app, signed in when `session` is given. The session survives `page.reload()`. */
export async function openApp(page: Page, session?: Session): Promise<void> {
  await applySafeAreaInsets(page);
  if (session) await storeSession(page, session);
  await page.goto(`${APP_URL}/app.html`);
}

/** Fails every API request until `unblockApi`. Unlike `setOffline`, it lets the page reload. */
export async function blockApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}

export async function unblockApi(page: Page): Promise<void> {
  await page.unroute(`${API_URL}/**`);
}
