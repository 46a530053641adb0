/** The child process of `startInbox`. It sends its SMTP port, then each email that it receives. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MailDev } from 'maildev';

const { smtpPort = 0, webPort } = JSON.parse(process.argv[2]);
const mailDirectory = mkdtempSync(path.join(tmpdir(), 'softreturn-inbox-'));
process.on('exit', () => rmSync(mailDirectory, { recursive: true, force: true }));
for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, () => process.exit());

const { smtp } = await new MailDev({
  ip: '127.0.0.1',
  smtp: smtpPort,
  webIp: '127.0.0.1',
  web: webPort,
  disableWeb: webPort === undefined,
  mailDirectory,
  silent: true,
})
  .start()
  .catch((error) => {
    console.error(error.message);
    process.exit(1);
  });

process.send({ smtpPort: smtp.getPort() });
smtp.on('new', ({ envelope, subject, text, html }) => {
  process.send({ recipient: envelope.to[0].address, subject, text, html });
});
