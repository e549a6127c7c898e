export const subscription = {
  headlines: {
    general: {
      title: 'Make Midpath yours',
      message: 'Shape your card, see your patterns and bring your therapist in.',
    },
    advancedAnalytics: {
      title: 'See your patterns',
      message: 'Longer trends and links with your mood come with a subscription.',
    },
    sharing: {
      title: 'Share your card',
      message: 'Sharing with a therapist or care team comes with a subscription.',
    },
    pdfExport: {
      title: 'Print your card',
      message: 'A PDF to take to your session comes with a subscription.',
    },
    customization: {
      title: 'Track what matters',
      message: 'More targets and activities come with a subscription.',
    },
    customSkills: {
      title: 'Add your own skills',
      message: 'Skills that you write yourself come with a subscription.',
    },
    customCrisisItems: {
      title: 'Add what helps you',
      message:
        'Your own crisis items come with a subscription. Crisis lines, skills and your safety plan are always free.',
    },
    customReminders: {
      title: 'Set any reminder',
      message: 'Reminders in your own words come with a subscription.',
    },
    affirmationReminders: {
      title: 'Get a kind word',
      message: 'Affirmations through the day come with a subscription.',
    },
  },
  benefits: {
    locked: 'A subscription adds',
    unlocked: 'Included in your plan',
    analytics: 'Progress since you started',
    sharing: 'Live sharing, set per provider',
    pdfExport: 'Your card as a PDF',
    customization: 'Your own skills, targets and activities',
    crisisItems: 'Your own crisis items',
    reminders: 'Custom and affirmation reminders',
  },
  alwaysFree: 'Your diary card, journal, the skills library and crisis help are always free.',
  plans: { none: 'Free', month: 'One month', sixMonth: 'Six months' },
  offers: {
    label: 'Plans',
    saving: 'Save {{percent}}%',
    month: 'Billed every month',
    sixMonth: 'That’s {{monthlyPrice}} a month',
  },
  renewalTerms: {
    month: 'Renews at {{price}} every month until you cancel in your app store.',
    sixMonth: 'Renews at {{price}} every six months until you cancel in your app store.',
  },
  subscribe: {
    month: 'Subscribe for {{price}}/month',
    sixMonth: 'Subscribe for {{price}}/6 months',
  },
  purchasing: 'Confirming your purchase',
  activated: 'Your subscription is active.',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  restoreHint: 'If you’ve paid and it isn’t showing here',
  terms: 'Terms',
  privacy: 'Privacy',
  offline: 'You’re offline. Connect to subscribe or restore.',
  failures: {
    storeUnavailable: {
      title: 'The store isn’t available',
      message: 'Plans can’t be bought on this phone right now. You can still restore one.',
    },
    purchaseCancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    purchaseFailed: {
      title: 'That didn’t go through',
      message: 'Your plan hasn’t changed. Check your payment details in your app store.',
    },
    timeout: {
      title: 'The store took too long',
      message: 'Your plan hasn’t changed. If you were charged, choose Restore purchases.',
    },
    verificationUnavailable: {
      title: 'We couldn’t check with the store',
      message: 'Your plan hasn’t changed. Please try again in a moment.',
    },
    purchaseNotFound: {
      title: 'The store has no record of that purchase',
      message: 'Your plan hasn’t changed. Please try again in a moment.',
    },
    purchaseOnOtherAccount: {
      title: 'That purchase is on another account',
      message: 'Sign in with the email address that you used when you subscribed.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'We didn’t find a current subscription for this account.',
    },
  },
  row: 'Subscription',
  title: 'Your subscription',
  currentPlan: 'Current plan',
  statuses: {
    free: 'No subscription',
    renewing: 'Renews on {{date}}',
    ending: 'Ends on {{date}}',
    expired: 'Plan ended on {{date}}',
  },
  expiredNotice:
    'Everything you made is still here, and you can keep using it. Sharing is paused until you subscribe again.',
  seePlans: 'See plans',
  manage: 'Change or cancel',
  stores: { appStore: 'Opens the App Store', googlePlay: 'Opens Google Play' },
  manageFailed: 'That didn’t open. Look under Subscriptions in your app store.',
};
