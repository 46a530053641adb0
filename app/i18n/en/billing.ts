export const billingStrings = {
  plans: {
    name: { free: 'Free', proLocal: 'Pro Local', proEverywhere: 'Pro Everywhere' },
    badge: { trial: 'Trial', active: 'Active', grace: 'Payment due', expired: 'Pro expired' },
    detail: {
      free: {
        phone: 'One tab on this phone. No time limit.',
        computer: 'One tab on this computer. No time limit.',
      },
      proLocal: {
        phone: 'Unlimited tabs on this phone. No sign-in required.',
        computer: 'Unlimited tabs on this computer. No sign-in required.',
      },
      trial_zero: 'Ends today',
      trial_one: '{{count}} day left · ends {{date}}',
      trial_other: '{{count}} days left · ends {{date}}',
      active: 'Yearly · paid until {{date}}',
      grace: 'The store hasn’t confirmed your renewal. Everything works until {{date}}.',
      ended: {
        trial: 'Your trial has ended. All your tabs stay editable.',
        subscription: 'Your subscription has ended. All your tabs stay editable.',
      },
    },
  },
  planBanner: {
    signIn: 'Sign in to sync',
    signedOut: 'You’ve been signed out. Your notes are still here.',
    ending: {
      trial: 'Your trial ends on {{date}}. {{effect}}',
      subscription: 'Without a renewal, Pro Everywhere ends on {{date}}. {{effect}}',
    },
    endingEffect: {
      free: 'All tabs stay editable; sync and new tabs stop.',
      proLocal: 'You keep Pro Local; only sync stops.',
    },
    ended: {
      trial: 'Your trial has ended. {{effect}}',
      subscription: 'Pro Everywhere has ended. {{effect}}',
    },
    endedEffect: {
      free: 'All tabs stay editable; sync and new tabs have stopped.',
      proLocal: 'You keep Pro Local; only sync has stopped.',
    },
    erased: {
      phone: 'Your account is deleted, and your notes are erased from this phone.',
      computer: 'Your account is deleted, and your notes are erased from this computer.',
    },
  },
  paywall: {
    label: 'Plans',
    introduction: {
      tabs: {
        heading: 'A tab for every project',
        message: 'Free includes one tab. Your notes stay yours on every plan.',
      },
      comparison: {
        heading: 'Compare plans',
        message: 'Your notes stay yours on every plan.',
      },
      planRequired: {
        heading: 'Sync needs Pro Everywhere',
        message:
          'This account has no plan running. Already subscribed or on a trial? First sign in on the device where you got it, then here.',
      },
      trialRefused: {
        heading: 'This trial can’t sync this account',
        message:
          'An account syncs on one trial only, and a trial restored from a backup can’t join a new account. Subscribe to sync. Your tabs here stay unlimited until this trial ends.',
      },
    },
    table: {
      label: 'What each plan includes',
      tabs: 'Tabs',
      tools: 'Copy, share, scan',
      sync: 'Sync',
      oneTab: '1',
      unlimited: 'Unlimited',
      included: 'Included',
      excluded: 'Not included',
    },
    price: { proEverywhere: '{{price}} / year', proLocal: '{{price}} once' },
    loadingPrice: 'Loading the price',
    proEverywhere: 'Phone, Mac and Windows.',
    trialTerms: 'The trial ends by itself, with no charge.',
    trialUsed: 'You’ve used your free trial.',
    renewalTerms: 'A purchase renews yearly.',
    proLocal: {
      phone: 'This phone only. No account.',
      computer: 'This computer only. No account.',
    },
    proLocalFallback: {
      phone: 'Keeps unlimited tabs on this phone if Pro Everywhere ends.',
      computer: 'Keeps unlimited tabs on this computer if Pro Everywhere ends.',
    },
    owned: 'Yours to keep',
    purchasesClosed: 'Purchases aren’t open yet.',
    action: {
      startTrial: 'Start 14-day free trial',
      subscribeEverywhere: 'Buy Pro Everywhere',
      buyProLocal: 'Buy Pro Local',
      restore: 'Restore purchases',
    },
    success: {
      startTrial: 'Your 14-day trial has started',
      subscribeEverywhere: 'Welcome to Pro Everywhere',
      buyProLocal: 'Welcome to Pro Local',
      restore: 'Purchases restored',
    },
    pending: {
      title: 'Waiting for the store',
      purchase: 'Finish your purchase there, then come back.',
      restore: 'Confirm it there, then come back.',
    },
    unchanged: {
      purchase: {
        title: 'Purchase cancelled',
        detail: 'Your plan hasn’t changed. If you did pay, it updates by itself.',
      },
      restore: {
        title: 'Nothing was restored',
        detail: 'Check that you’re using the store account that you bought with.',
      },
    },
  },
} as const;
