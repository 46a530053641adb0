import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';

const EMAIL_TIMEOUT_MS = 20_000;

export interface ReceivedEmail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  /** `link`, `token` and `code` are empty in an email without a link. */
  link: string;
  token: string;
  code: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Waits for an unread email to `recipient`, and returns the newest; all then count as read. */
  readLatestEmail(recipient: string): Promise<ReceivedEmail>;
  stop(): Promise<void>;
}

function parseEmail(email: Omit<ReceivedEmail, 'link' | 'token' | 'code'>): ReceivedEmail {
  const [link = '', token = ''] = /^http\S+#token=(\S+)$/m.exec(email.text) ?? [];
  const [code = ''] = /^\w{4}-\w{4}$/m.exec(email.text) ?? [];
  return { ...email, link, token, code };
}

/**
 * Starts MailDev on loopback, with its web interface on `webPort` if one is given. It runs in a
 * child process because it is an ES module, which Jest cannot load.
 */
export async function startInbox(
  options: { smtpPort?: number; webPort?: number } = {},
): Promise<Inbox> {
  const child = fork(path.join(__dirname, 'inbox-process.mjs'), [JSON.stringify(options)], {
    execArgv: [],
    env: { ...process.env, NODE_OPTIONS: '' },
  });
  const exited = once(child, 'exit');
  const [{ smtpPort }] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('MailDev exited during start-up'))),
  ]);

  const unreadEmails = new Map<string, ReceivedEmail>();
  const arrivals = new EventEmitter();
  child.on('message', (email: ReceivedEmail) => {
    unreadEmails.set(email.recipient, parseEmail(email));
    arrivals.emit(email.recipient);
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    async readLatestEmail(recipient) {
      if (!unreadEmails.has(recipient)) {
        await once(arrivals, recipient, { signal: AbortSignal.timeout(EMAIL_TIMEOUT_MS) }).catch(
          () => {},
        );
      }
      const email = unreadEmails.get(recipient);
      if (!email) throw new Error(`No email reached ${recipient} within ${EMAIL_TIMEOUT_MS} ms`);
      unreadEmails.delete(recipient);
      return email;
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
