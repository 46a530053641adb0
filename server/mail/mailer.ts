import { createTransport } from 'nodemailer';

import { createOutageError } from '../api-error';
import type { Configuration } from '../configuration';
import { isLoopbackHost } from '../network';

/** Below the app's 10 s request timeout, so that an outage is answered with 503. */
const SMTP_TIMEOUT_MS = 7000;

export interface Email {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves to `rejected` when the mail server permanently refuses `recipient`. */
  send(recipient: string, email: Email): Promise<'accepted' | 'rejected'>;
}

function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Configuration, 'smtpUrl' | 'mailFrom'>): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const isImplicitTls = protocol === 'smtps:';
  const transport = createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (isImplicitTls ? 465 : 587),
    secure: isImplicitTls,
    requireTLS: !isLoopbackHost(hostname),
    // A local relay's certificate does not name the loopback address.
    ignoreTLS: isLoopbackHost(hostname),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(recipient, email) {
      try {
        await transport.sendMail({
          ...email,
          from: mailFrom,
          to: { name: '', address: recipient },
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return 'accepted';
      } catch (error) {
        if (isRecipientRejection(error)) return 'rejected';
        throw createOutageError('The mail server', error);
      }
    },
  };
}
