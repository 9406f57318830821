import express from 'express';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK_HOST, type Ports } from '../start/addresses';

export interface Mail {
  to: string[];
  subject: string;
  text: string;
  receivedAt: string;
}

async function parseMail(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<Mail> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  const to = session.envelope.rcptTo.map((recipient) => recipient.address);
  return { to, subject, text, receivedAt: new Date().toISOString() };
}

/** Keeps received mail in memory and serves it, newest first, as a page and at `GET /mails`. */
export async function startInbox(ports: Pick<Ports, 'smtp' | 'inbox'>): Promise<void> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMail(stream, session).then((mail) => {
        mails.unshift(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));

  const httpServer = express()
    .get('/', (_, response) => response.sendFile('index.html', { root: __dirname }))
    .get('/mails', (_, response) => response.json(mails));

  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  await once(httpServer.listen(ports.inbox, LOOPBACK_HOST), 'listening');
}
