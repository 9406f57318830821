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
