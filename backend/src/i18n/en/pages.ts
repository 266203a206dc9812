export const pages = {
  openApp: 'Open in Linden',
  openAppHint: 'Open this page on a phone that has Linden.',
  codeHint: 'Not on your phone? Type the six-digit code from the email into the app instead.',
  closeHint: 'You can close this page.',
  stores: { ios: 'Get Linden on the App Store', android: 'Get Linden on Google Play' },
  invite: {
    title: 'Join {{familyName}}',
    message: '{{inviterName}} invited you to Linden: photos, birthday cards and life stories, for your family alone.',
    stepsHeading: 'New to Linden?',
    installStep: 'Install Linden on your phone. It’s free.',
    openStep: 'Tap your invite link again. Or copy it, open Linden and choose “I have an invite”.',
  },
  deletionRequest: {
    title: 'Delete your account',
    message: 'We’ll email you a link to confirm. You can also do this in the app, under Settings.',
    emailLabel: 'Your email',
    invalidEmail: 'That doesn’t look like an email address.',
    buttonLabel: 'Email me the link',
  },
  messages: {
    expiredLink: {
      title: 'This link no longer works',
      message: 'It has expired or was already used. You can still do this in the app, under Settings.',
    },
    deletionMailed: {
      title: 'Check your email',
      message: 'We’ve sent the next step to that address. Look in your spam folder too.',
    },
    accountDeleted: {
      title: 'Your account is deleted',
      message: 'If you had Premium, cancel it in your app store too.',
    },
    unsubscribed: {
      title: 'You’re unsubscribed',
      message: 'You can turn it back on in Settings, under Notifications.',
    },
    deathReportCancelled: {
      title: 'All is well',
      message: 'The report has been cancelled, and your profile is as it was. There is nothing more to do.',
    },
    formerMemberReportCancelled: {
      title: 'The report is cancelled',
      message:
        'You are no longer a member of this family. To come back, ask any relative in it to invite you: your profile will be waiting. Its admins can give you back any role that you had.',
    },
    inviteNotFound: {
      title: 'We can’t find this invite',
      message: 'Check that the whole link was copied, or ask for a new one.',
    },
    inviteUsed: { title: 'This invite was already used', message: 'If that was you, open Linden and sign in.' },
    inviteRevoked: { title: 'This invite was cancelled', message: 'Ask your relative for a new one.' },
    inviteExpired: { title: 'This invite has expired', message: 'Ask your relative to send it again.' },
  },
  appLinks: {
    confirmEmail: { title: 'Confirm your email', message: 'Open Linden to finish signing up.' },
    resetPassword: { title: 'Choose a new password', message: 'You’ll do this in the app.' },
    target: { title: 'It’s waiting in Linden', message: 'Only your family can see it.' },
    checkoutReturn: {
      title: 'Back to Linden',
      message: 'Your order in the app shows whether the payment went through.',
    },
  },
  confirmations: {
    accountDeletion: {
      title: 'Delete your account?',
      message:
        'Your posts, messages, stories, vault and files will be deleted for good. Your name stays in the family tree.',
      buttonLabel: 'Delete my account',
    },
    unsubscribe: {
      title: 'Stop the daily email?',
      message: 'Your daily summary will still be in the app.',
      buttonLabel: 'Unsubscribe',
    },
    deathReport: {
      title: 'Is this a mistake?',
      message: 'A relative has told Linden that {{name}} has died.',
      buttonLabel: 'I’m here. Cancel the report',
    },
  },
} as const;
