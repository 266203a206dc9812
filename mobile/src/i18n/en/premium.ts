export const premium = {
  title: 'Premium',
  heading: 'Keep more, for longer',
  intro: 'Linden is free for every family. Premium adds a few extras to your own account.',
  activeTitle: 'You have Premium',
  activeUntil: 'Thank you. This period runs until {{date}}.',
  partOfPremium: 'Part of Premium',
  seePremium: 'See Premium',
  benefits: {
    vault: {
      title: 'Vault',
      summary: 'Encrypted storage for important papers',
      description: 'Keep wills, passports and deeds in encrypted storage that no relative can open.',
    },
    timeCapsules: {
      title: 'Time capsules',
      summary: 'Letters that open on a day you choose',
      description: 'Seal letters, photos and your voice for someone, to be opened years from now.',
    },
    yearbook: {
      title: 'Yearbook',
      summary: 'Each year, made into a book for you',
      description: 'The year’s best-loved photos, birthdays, trips and stories, made into a book for you.',
    },
    familyTv: {
      title: 'Family TV',
      summary: 'Your photos as a full-screen slideshow',
      description: 'A full-screen slideshow of your family’s photos, for the kitchen counter or the television.',
    },
    discount: {
      title: '10% off keepsakes',
      summary: 'Printed books, cards and calendars',
    },
    badge: {
      title: 'A star by your name',
      summary: 'Our thanks for keeping Linden ad-free',
    },
  },
  plans: {
    yearly: { title: 'Yearly', price: '{{price}} a year', subscribe: 'Subscribe for {{price}} a year' },
    monthly: { title: 'Monthly', price: '{{price}} a month', subscribe: 'Subscribe for {{price}} a month' },
  },
  renewalTerms:
    'Your store account is charged when you confirm. The subscription renews at this price until you cancel it in the store’s settings, at least a day before it renews.',
  afterLapse: 'If you stop, your vault stays readable and your time capsules still open.',
  pending: 'The store is still confirming your purchase. Premium will start as soon as it does.',
  suspensions: {
    onHold: {
      message:
        'Google Play couldn’t take your last payment, so your subscription is on hold. There’s no need to subscribe again.',
      action: 'Fix payment',
    },
    paused: {
      message: 'You’ve paused your subscription in Google Play. There’s no need to subscribe again.',
      action: 'Resume in Google Play',
    },
  },
  afterSuspension: 'Then come back and choose “Restore a purchase”.',
  restore: 'Restore a purchase',
  restoreHint: 'If you’ve already paid',
  restoring: 'Asking the store…',
  restored: 'Your Premium is restored.',
  nothingToRestore: 'This store account has no current Premium subscription.',
  manage: 'Manage your subscription',
  managedIn: { apple: 'Change or cancel it in the App Store', google: 'Change or cancel it in Google Play' },
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  tv: {
    start: 'Start the show',
    sourceHeading: 'What to show',
    sources: { recent: 'The newest photos', bestLoved: 'The best loved of the past year', memories: 'Memories' },
    speedHeading: 'Speed',
    speeds: { slow: 'Slow', medium: 'Medium', fast: 'Fast' },
    hint: 'Only photos shared with the whole family are shown. For a television, turn on your phone’s screen mirroring.',
    emptyMessage: 'Share one with the whole family, or choose something else to show.',
    stop: 'Stop the show',
    pause: 'Pause',
    play: 'Play',
    previous: 'Previous photo',
    next: 'Next photo',
    credit: '{{name}} · {{date}}',
    birthday: '{{name}}’s birthday is on {{date}}',
  },
  errors: {
    PREMIUM_REQUIRED: 'This needs Premium. Everything you’ve already saved is still yours.',
    STORE_UNAVAILABLE: 'Premium can’t be bought here. Ask whoever runs your family’s Linden to turn it on for you.',
    STORE_FAILED:
      'The store couldn’t do that just now. Please try again, or choose “Restore a purchase” if you’ve already paid.',
    PURCHASE_INVALID: 'The store didn’t confirm this purchase. If you were charged, choose “Restore a purchase”.',
    PURCHASE_OF_ANOTHER_ACCOUNT:
      'This subscription belongs to a different Linden account. Sign in to that one to use it.',
  },
  notificationTitles: {},
} as const;
