import { expect } from '@playwright/test';
import type { Mail } from '../../dev/inbox/startInbox';
import { INBOX_URL } from './environment';

/** Returns the mails sent to `address`, newest first. */
export async function listMails(address: string): Promise<Mail[]> {
  const mails: Mail[] = await (await fetch(`${INBOX_URL}/mails`)).json();
  return mails.filter((mail) => mail.to.includes(address));
}

/** Waits until `address` has a mail, and returns its newest one. */
export async function waitForMail(address: string): Promise<Mail> {
  await expect.poll(() => listMails(address), `a mail to ${address}`).not.toHaveLength(0);
  const [mail] = await listMails(address);
  return mail;
}

/** Returns the code in the newest mail to `address`. */
export async function readResetCode(address: string): Promise<string> {
  const { text } = await waitForMail(address);
  const [code] = /\b\d{6}\b/.exec(text) ?? [];
  if (!code) throw new Error(`The newest mail to ${address} has no six-digit code`);
  return code;
}
