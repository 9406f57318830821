import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REJECTED_RECIPIENT = 'unknown-mailbox@example.com';

/** A real SMTP listener on loopback that keeps what it receives. */
export async function startInbox() {
  const messages: { recipients: string[]; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_RECIPIENT ? new Error(`<${address}>: No such user`) : null);
    },
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages: (email: string) =>
      messages.filter(({ recipients }) => recipients.includes(email)),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
