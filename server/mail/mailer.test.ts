import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { isLoopbackHost } from '../network';
import { createSmtpMailer } from './mailer';

jest.mock('../network');

/** Sends an email to an SMTP server that has no STARTTLS and answers RCPT with `recipientReply`. */
async function sendEmail({ isLoopback, recipientReply }) {
  const commands = [];
  const replies = { STARTTLS: '502 Not implemented', RCPT: recipientReply };
  const server = createServer((socket) => {
    socket.write('220 Ready\r\n');
    createInterface({ input: socket })
      .on('error', () => {})
      .on('line', (line) => {
        commands.push(line.split(' ')[0]);
        socket.write(`${replies[commands.at(-1)] ?? '250 OK'}\r\n`);
      });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  jest.mocked(isLoopbackHost).mockReturnValue(isLoopback);
  const mailer = createSmtpMailer({
    smtpUrl: `smtp://user:password@127.0.0.1:${server.address().port}`,
    mailFrom: 'hello@softreturn.test',
  });
  const outcome = await mailer
    .send('writer@example.com', { subject: '', text: '', html: '' })
    .catch((error) => error);
  server.close();
  return { outcome, commands };
}

test('a remote server without STARTTLS receives no credentials, address or message', async () => {
  const { outcome, commands } = await sendEmail({ isLoopback: false });
  expect(outcome.code).toBe('service_unavailable');
  expect(commands).toEqual(['EHLO', 'STARTTLS']);
});

test('a permanently refused recipient is not an outage', async () => {
  const { outcome } = await sendEmail({ isLoopback: true, recipientReply: '550 No such user' });
  expect(outcome).toBe('rejected');
});

test('a temporary refusal is an outage whose message omits the address', async () => {
  const recipientReply = '451 <writer@example.com> Try again later';
  const { outcome } = await sendEmail({ isLoopback: true, recipientReply });
  expect(outcome).toMatchObject({
    code: 'service_unavailable',
    message: 'The mail server is unavailable (EENVELOPE)',
  });
});
