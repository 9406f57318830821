import { createTransport } from 'nodemailer';

interface ResetMail {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export type SendResetMail = (mail: ResetMail) => Promise<void>;

/** Omits the text of an SMTP rejection, which can quote the recipient or the message. */
function throwRedactedError(error: Error & { command?: string; responseCode?: number }): never {
  if (!error.responseCode) throw error;
  throw new Error(`The SMTP server answered ${error.command} with ${error.responseCode}`);
}

export function createResetMailer(smtpUrl: string, from: string): SendResetMail {
  const transport = createTransport(smtpUrl);
  return async ({ email, code, lifetimeMinutes }) => {
    await transport
      .sendMail({
        from,
        to: { name: '', address: email },
        subject: 'Reset your Evenwater password',
        text: [
          `Your Evenwater code is ${code}`,
          '',
          'Enter it in the app to choose a new password.',
          `It works once, for the next ${lifetimeMinutes} minutes.`,
          '',
          'If you did not ask for it, you can ignore this email.',
          'Your password has not changed.',
        ].join('\n'),
      })
      .catch(throwRedactedError);
  };
}
