import { startInbox } from '../../../dev/server/inbox';
import { startTestStack } from '../../../dev/server/test-stack';
import { describeBilling } from './suites/billing';
import { describeDeletion } from './suites/deletion';
import { describeEvents } from './suites/events';
import { describeFiles } from './suites/files';
import { describeSessions } from './suites/sessions';
import { describeSignIn } from './suites/sign-in';
import { describeSync } from './suites/sync';

let inbox;
beforeAll(async () => {
  inbox = await startInbox();
});
afterAll(() => inbox.stop());

describe.each(['postgres', 'memory'])('the %s repository', (storage) => {
  const stack = {};
  beforeAll(async () => {
    const variables = {
      TRIAL_STORAGE_QUOTA_MB: '1',
      STORE_WEBHOOK_SECRET: `whsec_${'A'.repeat(32)}`,
    };
    Object.assign(stack, await startTestStack({ storage, inbox, variables }), { variables });
  });
  afterAll(() => stack.stop?.());

  describe('sign-in', () => describeSignIn(stack));
  describe('sessions', () => describeSessions(stack));
  describe('billing', () => describeBilling(stack));
  describe('account deletion', () => describeDeletion(stack));
  describe('sync', () => describeSync(stack));
  describe('live events', () => describeEvents(stack));
  describe('files', () => describeFiles(stack));
});
