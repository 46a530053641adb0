// The entry of a child process: the server cannot load under a React Native preset.
import type { Inbox } from '../../../dev/server/inbox';
import { startTestStack } from '../../../dev/server/test-stack';

process.on('disconnect', () => process.exit());
void startTestStack({ storage: 'memory', inbox: { smtpUrl: process.argv[2] } as Inbox }).then(
  ({ url }) => process.send?.(url),
);
