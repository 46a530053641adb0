import { billingStrings } from './billing';
import { privacyStrings } from './privacy';

export const accountStrings = {
  ...billingStrings,
  ...privacyStrings,
  apiError: {
    unreachable: {
      title: "Can't reach the server",
      detail: 'Check your connection and try again.',
    },
    no_server: {
      title: 'Plans and sync aren’t available',
      detail: 'This copy of Softreturn isn’t connected to a server.',
    },
    service_unavailable: {
      title: 'The server is busy',
      detail: 'Try again in a few minutes. You can keep writing.',
    },
    rate_limited: {
      title: 'Too many attempts',
      minutes_one: 'Try again in a minute.',
      minutes_other: 'Try again in {{count}} minutes.',
      hours: 'Try again in {{count}} hours.',
    },
    invalid_link: {
      title: 'That link no longer works',
      detail: 'A link works once, for 15 minutes. Ask for a new one.',
    },
    plan_required: {
      title: 'Signing in needs Pro Everywhere',
      detail: 'Try again to see the plans.',
    },
    subscription_in_use: {
      title: 'Your plan is on another account',
      detail: 'Sign in to that account, or try again to move the plan.',
    },
    trial_used: { title: 'You’ve already had the free trial', detail: 'Your plan hasn’t changed.' },
    deletionUnconfirmed: {
      title: 'We couldn’t confirm the deletion',
      detail: 'The account may be gone already. Ask for a link, and the email will say.',
    },
    purchaseFailed: {
      title: 'The purchase didn’t go through',
      detail: 'Your plan hasn’t changed. You can try again.',
    },
    unknown: { title: 'That didn’t work', detail: 'Please try again. Your notes are safe.' },
  },
  account: {
    plan: 'Plan',
    seePlans: 'See plans',
    manageSubscription: 'Manage subscription',
    storeFailed: 'The store’s page didn’t open. Try again.',
    signedInAs: 'Signed in as {{email}}',
    signedOut: 'Not signed in',
    signInToSync: 'Keep your tabs in step on every device.',
    signInOptional: 'Only needed for Pro Everywhere.',
    storage: 'Storage',
    storageUsage: '{{used}} of {{quota}}',
    gigabytes: '{{size, number}} GB',
    storageUnknown: 'Not available',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    signOutMessage: {
      phone: 'Your notes stay on this phone. Any changes sync when you sign in again.',
      computer: 'Your notes stay on this computer. Any changes sync when you sign in again.',
    },
  },
  form: {
    email: 'Email',
    emailMissing: 'Enter your email address.',
    emailInvalid: 'Check the address. It should look like name@example.com.',
    password: 'Password',
    passwordMissing: 'Enter your password.',
    newPassword: 'New password',
    newPasswordPlaceholder: 'At least {{min}} characters',
    passwordTooShort: 'Use at least {{min}} characters.',
    passwordTooLong: 'A password has at most {{max}} characters.',
    showPassword: 'Show characters',
    hidePassword: 'Hide characters',
    code: 'Code',
    codePlaceholder: 'XXXX-XXXX',
    codeLength: 'The code has {{length}} letters and numbers.',
  },
  emailCode: {
    heading: 'Check your email',
    message: {
      SignIn: 'Open the link or type the code we sent to',
      DeleteAccount: 'If there’s an account, we’ve sent a link and a code to',
    },
    checking: 'Checking',
    wrong: 'That code doesn’t match. Check the email and try again.',
    expired: 'That code no longer works. Resend the email for a new one.',
    resend: 'Resend email',
    resent: 'Sent again',
    resentDetail: 'It can take a minute. Check your spam folder too.',
    changeAddress: 'Start again',
  },
  signIn: {
    title: 'Sign in',
    heading: 'Your tabs, everywhere',
    message: {
      phone: 'The notes on this phone will sync. New here? The link creates your account.',
      computer: 'The notes on this computer will sync. New here? The link creates your account.',
    },
    sendLink: 'Email me a link',
    usePassword: 'Use a password',
    forgotPassword: 'Forgot password? Use a link',
    wrongPassword: 'That email and password don’t match. Try again, or use a link.',
    success: 'Signed in',
    signedIn: {
      heading: 'You’re signed in',
      message: 'Your tabs sync with the account',
      action: 'Continue',
    },
    linkPending: { heading: 'Signing you in', message: 'This takes a moment.' },
    linkFailed: { heading: 'Not signed in yet', message: 'You can try this link again.' },
    elsewhere: {
      heading: 'Use the code instead',
      message:
        'To keep your notes safe, this link only works where you asked for it. Type the code from the email on the device that asked.',
      openApp: 'Open in the app',
      useHere: 'Sign in here instead',
    },
    move: {
      question: 'Move your plan to this account?',
      message: {
        phone:
          'Pro Everywhere from this phone is in use on another account. That account keeps its notes, but stops syncing.',
        computer:
          'Pro Everywhere from this computer is in use on another account. That account keeps its notes, but stops syncing.',
      },
      action: 'Move plan',
    },
  },
  setPassword: {
    set: {
      title: 'Set password',
      heading: 'Sign in without a link',
      message: 'An emailed link will always work too.',
    },
    change: {
      title: 'Change password',
      heading: 'Choose a new password',
      message: 'Your other devices will be signed out. Their notes stay on them.',
    },
    signedOut: {
      heading: 'Sign in first',
      message: 'A password belongs to your account, and you’re signed out.',
    },
    action: 'Save password',
    success: 'Password saved',
  },
  deleteAccount: {
    title: 'Delete account',
    question: 'Delete your account?',
    message:
      'This removes {{email}} and all its synced tabs, notes and files from the cloud. It can’t be undone.',
    erase: { phone: 'Erase this phone', computer: 'Erase this computer' },
    keepDetail: 'Leave this off to keep your notes here.',
    eraseDetail: 'Every note and file in Softreturn goes too.',
    subscription: 'A store subscription keeps renewing until you cancel it.',
    email: {
      heading: 'Confirm it’s you',
      message:
        'We’ll email a link to the account’s address. You don’t need a plan, and nothing is deleted yet.',
    },
    link: {
      heading: 'Here to delete your account?',
      message: 'Nothing is deleted until you confirm on the next step.',
      action: 'Continue',
    },
    success: 'Account deleted',
    successDetail: {
      phone: 'Your notes are still on this phone.',
      computer: 'Your notes are still on this computer.',
    },
    erasing: { phone: 'Erasing this phone', computer: 'Erasing this computer' },
    eraseFailed: {
      phone: 'This phone wasn’t erased',
      computer: 'This computer wasn’t erased',
      message: 'Your account is deleted, but the notes here couldn’t be removed.',
    },
  },
} as const;
