import { createTransport } from 'nodemailer';

interface ResetMail {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export type SendResetMail = (mail: ResetMail) => Promise<void>;

export function createResetMailer(smtpUrl: string, from: string): SendResetMail {
  const transport = createTransport(smtpUrl);
  return async ({ email, code, lifetimeMinutes }) => {
    await transport.sendMail({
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
    });
  };
}
