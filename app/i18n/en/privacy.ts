export const privacyStrings = {
  privacy: {
    title: 'Privacy',
    local: {
      heading: 'Your notes live on your device',
      text: 'Until you sign in, Softreturn sends them nowhere. A phone’s own iCloud or Google backup includes them, if you have it on. There are no adverts, and we don’t track you.',
    },
    ai: {
      heading: 'Softreturn is not an AI',
      text: 'A prompt reaches a chat app only when you copy or share it.',
    },
    scan: {
      heading: 'Scan Text runs on your device',
      text: 'A scanned photo is kept only if you attach it. The phone app reads it with Google’s ML Kit, which sends Google usage and performance figures, but not your image or its text.',
    },
    plans: {
      heading: 'Plans need no name',
      text: 'Our server knows a trial or purchase by a random number from this device. The app asks about it when you look at the plans, and from time to time while you have one. The store takes the payment, so we never see your card.',
    },
    sync: {
      heading: 'When you sign in',
      text: 'Our server keeps your email address, a one-way fingerprint of your password if you set one, and your tabs, notes and attachments, so that your devices can share them. They are encrypted on the way, but not end to end: the server can read them. Its logs hold no note text or address.',
    },
    deletion: {
      heading: 'Deleting your data',
      text: 'What you delete is gone for good after 30 days, or at once with “Delete forever”. Deleting your account removes your address and everything you synced. You can do it even after your plan has ended.',
    },
  },
} as const;
