import { CODE_LENGTH, EMAIL_LINK_LIFETIME_MS } from '../../contract/api-constants';
import { renderEmail } from './layout';
import type { Email } from './mailer';

export interface LinkCredentials {
  url: string;
  code: string;
}

const VALIDITY_NOTICE = `The link and the code work once, for ${EMAIL_LINK_LIFETIME_MS / 60_000} minutes.`;

function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function createSignInEmail({ url, code }: LinkCredentials): Email {
  return renderEmail({
    subject: 'Sign in to Softreturn',
    heading: 'Sign in to Softreturn',
    introduction:
      'To start syncing your notes, open this link on the device where you asked to sign in.',
    action: {
      label: 'Sign in',
      url,
      isDestructive: false,
      codeLabel: 'Reading this on another device? Type this code instead:',
      code: formatCode(code),
    },
    footnote: `${VALIDITY_NOTICE} Never share them. If you didn’t ask to sign in, you can ignore this email.`,
  });
}

export function createDeletionEmail({ url, code }: LinkCredentials): Email {
  return renderEmail({
    subject: 'Delete your Softreturn account',
    heading: 'Delete your account?',
    introduction:
      'This permanently removes your account and every tab, note and attachment synced to it. Notes on your devices stay where they are. You’ll be asked to confirm first.',
    action: {
      label: 'Continue to delete',
      url,
      isDestructive: true,
      codeLabel: 'Or type this code where you asked:',
      code: formatCode(code),
    },
    footnote: `${VALIDITY_NOTICE} A subscription keeps renewing until you cancel it in the store. If you didn’t ask for this, ignore this email and nothing will be deleted.`,
  });
}

export function createNoAccountEmail(): Email {
  return renderEmail({
    subject: 'No Softreturn account to delete',
    heading: 'There’s nothing to delete',
    introduction:
      'We were asked to delete the Softreturn account for this address, but it doesn’t have one. If you signed in with another address, ask again with that one.',
    footnote: 'If you didn’t ask for this, you can ignore this email.',
  });
}
