export const commonStrings = {
  common: {
    appName: 'Softreturn',
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    delete: 'Delete',
    dismiss: 'Dismiss',
    loading: 'Loading',
    ok: 'OK',
    retry: 'Retry',
    undo: 'Undo',
    characterCount_one: '{{count, number}} character',
    characterCount_other: '{{count, number}} characters',
    noteCount_one: '{{count, number}} note',
    noteCount_other: '{{count, number}} notes',
    untitledNote: 'Untitled note',
    screenFailed: 'This screen didn’t load',
    screenFailedDetail: 'Check your connection and try again. Your notes are safe.',
  },
  navigation: { label: 'Main', write: 'Write', account: 'Account', settings: 'Settings' },
  time: {
    justNow: 'Just now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
    yesterday: 'Yesterday',
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
    months: 'January February March April May June July August September October November December',
  },
  storage: {
    recoveredTabName: 'Recovered',
    full: 'Not saved: this device’s storage is full. Free some space and keep Softreturn open.',
    writeFailed: 'Not saved: this device’s storage isn’t responding. Your text is still here.',
    readFailed: 'Couldn’t read from this device’s storage. Try again.',
    quarantined_one:
      '{{count}} damaged item couldn’t be read and was set aside. Everything else is here.',
    quarantined_other:
      '{{count}} damaged items couldn’t be read and were set aside. Everything else is here.',
  },
  startup: {
    readFailed: {
      title: 'Your notes didn’t open',
      message: 'Softreturn couldn’t read this device’s storage. Nothing has been changed.',
      action: 'Try again',
    },
    newerFormat: {
      title: 'Update Softreturn',
      message:
        'Your notes were saved by a newer version. They are safe, and open after you update.',
      action: 'Try again',
    },
    otherWindow: {
      title: 'Already open in another window',
      message: 'Softreturn works in one window at a time, so that no edit overwrites another.',
      action: 'Use here',
    },
  },
} as const;
