export const mail = {
  ignoreFootnote: 'If this wasn’t you, you can ignore this email.',
  codeLifetime: 'Type this code in the app. It works once, for {{minutes}} minutes.',
  signUp: { subject: 'Confirm your email for Linden', heading: 'Welcome to Linden', action: 'Confirm my email' },
  signIn: { subject: 'Your Linden sign-in code', heading: 'Your sign-in code' },
  passwordReset: {
    subject: 'Choose a new Linden password',
    heading: 'Choose a new password',
    action: 'Choose a new password',
  },
  emailChange: { subject: 'Confirm your new email for Linden', heading: 'Confirm your new email' },
  identity: { subject: 'Your Linden confirmation code', heading: 'Confirm that it’s you' },
  accountDeletion: {
    subject: 'Delete your Linden account',
    heading: 'Delete your account?',
    body: 'Someone asked to delete the Linden account for this address. Nothing is deleted until you confirm on the next page.',
    action: 'Continue',
  },
  alreadyRegistered:
    'You already have a Linden account, so this code signs you in to it. Your password hasn’t changed.',
  noAccount: {
    subject: 'No Linden account uses this email',
    heading: 'No account yet',
    body: 'Someone tried to get into Linden with this address, but no account uses it. Open the app and choose “Start your family” or “I have an invite”.',
  },
  addressInUse: {
    subject: 'This email already has a Linden account',
    heading: 'This address is already in use',
    body: 'Someone asked to move another Linden account to this address. Nothing has changed, because it already has an account of its own.',
  },
  emailChanged: {
    subject: 'Your Linden email was changed',
    heading: 'Your email was changed',
    body: 'Your Linden account now uses {{email}}. If this wasn’t you, write to {{supportEmail}} at once.',
  },
  invite: {
    subject: '{{inviterName}} invited you to {{familyName}} on Linden',
    heading: 'Join {{familyName}}',
    body: '{{inviterName}} saved you a place on Linden, a private space for your family’s photos, birthday cards and stories. No ads, and no strangers.',
    action: 'Accept the invite',
    footnote: 'This invite is just for you. It works once and lasts {{days}} days.',
  },
  digest: {
    subject: 'Today in {{familyName}}, on Linden',
    heading: 'Your daily summary',
    posts_one: 'Your family shared {{count}} new post.',
    posts_other: 'Your family shared {{count}} new posts.',
    likes_one: 'Your posts got {{count}} like.',
    likes_other: 'Your posts got {{count}} likes.',
    action: 'See what’s new',
  },
  report: {
    subject: 'A report that no family admin can review',
    body: 'User {{reporterId}} reported the {{type}} {{id}} in family {{familyId}}, with this reason:',
  },
  archive: {
    subject: 'Your Linden archive is ready',
    heading: 'Your archive is ready',
    body: 'Everything that you created on Linden is packed and waiting. Download it in the app within {{days}} days; after that it is deleted.',
    action: 'Open my archive',
  },
  unsubscribe: 'Unsubscribe',
  card: {
    recipient: { subject: 'Your birthday card is here', body: 'Your card has arrived.' },
    guardian: { subject: '{{name}}’s birthday card is here', body: '{{name}}’s card has arrived.' },
    heading: 'Happy birthday, {{name}}!',
    unsigned: 'There is a message inside.',
    signers: 'It is signed by {{names}}.',
    otherSigners_one: '{{count}} other',
    otherSigners_other: '{{count}} others',
    action: 'Open the card',
  },
  memberRemoved: {
    subject: 'You are no longer in {{familyName}}',
    body: 'An admin of {{familyName}} has removed you from the family on Linden.',
    nextSteps:
      'Your account is still yours, and you can download an archive of everything that you made. If this is a mistake, ask a relative to invite you again.',
  },
  deathReport: {
    subject: 'Please check your Linden profile',
    heading: 'Is this a mistake?',
    report: '{{reporterName}} has told Linden that {{name}} has died.',
    unknownReporter: 'A relative',
    objection:
      'If this is a mistake, tell us with the button below. Otherwise the profile in {{familyName}} can become a memorial from {{date}}.',
    action: 'This is a mistake',
    footnote: 'If you are reading this for someone who has died, we are sorry for your loss. You need do nothing.',
  },
  order: {
    summary: 'Order {{reference}}: {{product}}, “{{title}}”.',
    action: 'See your order',
    paid: {
      subject: 'Your receipt from Linden',
      body: 'Subtotal {{subtotal}}, discount {{discount}}, paid {{total}}.',
    },
    shipped: { subject: 'Your keepsake is on its way', body: 'The tracking number is {{trackingNumber}}.' },
    delivered: { subject: 'Your keepsake was delivered', body: 'We hope you love it.' },
    expired: {
      subject: 'Your unpaid order was cancelled',
      body: 'It wasn’t paid within 14 days. You were not charged, and you can order it again.',
    },
    withdrawn: {
      subject: 'We had to cancel your order',
      body: 'We’re sorry: we couldn’t print it. Anything you paid will be refunded.',
    },
    refunded: {
      subject: 'We’re refunding a payment',
      body: 'A payment that this order didn’t need is going back to your card.',
    },
  },
} as const;
