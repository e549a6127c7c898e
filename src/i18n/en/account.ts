export const account = {
  you: {
    overline: 'Sharing and settings',
    greeting: 'Hello, {{name}}',
    title: 'Your space',
    settings: 'Settings',
    account: 'Account',
    settingsHint: 'App lock, appearance, privacy',
  },
  exportData: 'Export my data',
  exportDataHint: 'A copy of everything, free',
  settings: {
    title: 'Your settings',
    privacyAndAccount: 'Privacy and account',
    about: 'About',
    version: 'Version',
  },
  displayName: {
    title: 'Your name',
    label: 'Name',
    notSet: 'Not set',
    hint: 'It goes on your PDF card, and is suggested when you add a provider. It can be empty.',
  },
  appearance: { title: 'Appearance', system: 'Match my phone', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    confirm: 'Yes, sign out',
    message: 'Your entries stay in your account, and come back when you sign in.',
    unsyncedMessage:
      'Some changes haven’t synced yet. They’ll wait on this phone, and sync when you sign in here again.',
    crisisCopy: {
      question: 'Keep your safety plan, crisis items and pinned worksheets on this phone?',
      keep: 'Keep them here',
      keepHint: 'Anyone using this phone could see them.',
      keepLockedHint: 'They stay behind the app lock.',
      remove: 'Remove them',
      removeHint: 'They come back when you sign in.',
    },
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account',
    subtitle: 'This can’t be undone.',
    providers: {
      title: 'Sharing stops at once',
      subtitle: 'Providers and voice assistants lose access right away.',
    },
    entries: {
      title: 'Everything is erased',
      subtitle:
        'Cards, journal, assessments and your safety plan: from each phone as soon as Midpath is open and online there, and from our servers within 30 days.',
    },
    billing: {
      title: 'Store billing doesn’t stop',
      subtitle:
        'If you subscribe, you’ll be charged until you cancel in the App Store or Google Play.',
    },
    exportFirst: 'Take a copy first',
    confirmTitle: 'Delete everything?',
    confirmMessage: 'Your account and all your entries will be gone for good.',
    confirm: 'Delete my account',
    failedTitle: 'We couldn’t confirm the deletion',
    failedMessage: '{{reason}} Nothing has been removed from this phone.',
    failedToast: 'We couldn’t confirm that your account was deleted.',
    reopen: 'Try again',
    done: 'Your account is deleted. Take good care of yourself.',
  },
};
