// Sends mail through the SMTP server named in the settings.
import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../config/settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the mail was not accepted. */
  send(mail: Mail): Promise<void>;
}

// Under the app's own 10 s, so that the user hears why.
const TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback(smtpUrl),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: 'Pupitre', address: mailFrom },
        to: { name: '', address: to },
      });
    },
  };
}
