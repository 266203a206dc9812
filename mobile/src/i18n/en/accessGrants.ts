export const accessGrants = {
  title: 'Who may read',
  openLink: 'Someone needs your answer',
  declinedLink: 'People who weren’t let in',
  emptyTitle: 'Nothing to decide',
  emptyMessage: 'Before anyone new can read a journal or a time capsule in your care, we’ll ask you here.',
  secrets: {
    journal: { titled: 'the journal “{{title}}”', hidden: 'a journal that {{ownerName}} left for their descendants' },
    timeCapsule: { titled: 'the time capsule “{{title}}”', hidden: 'a time capsule from {{ownerName}}' },
  },
  statuses: { pending: 'Can’t read it yet', scheduled: 'An admin said yes', declined: 'Not let in' },
  questions: {
    pending: 'May {{name}} read {{secret}}?',
    scheduled: 'From {{date}}, {{name}} can read {{secret}}, unless someone objects.',
    declined: '{{name}} won’t read {{secret}}.',
  },
  reasons: {
    descendant:
      '{{name}} is a descendant in the family tree. Any relative can add to the tree, so check that it’s right.',
    invite: '{{actorName}} invited someone to take over this profile. If you’re not sure who it is, ask first.',
    merge:
      '{{actorName}} merged this profile with another one. If you’re not sure that it’s the same person, ask first.',
    guardianship: '{{actorName}} has started to look after this profile, and could act for {{name}}.',
  },
  delayNotice: 'No reader has an account, so an admin can decide. The family is told, and has {{days}} days to object.',
  approve: 'Let {{name}} read it',
  approveMessage: 'Once someone is let in, you can’t take it back.',
  decline: 'No, keep it closed',
  object: 'I object',
  outcomes: {
    approved: '{{name}} is now a reader.',
    scheduled: 'The family has been told, and has {{days}} days to object.',
    declined: 'It stays closed to {{name}}.',
  },
  errors: {},
  notificationTitles: {
    accessRequested: 'May {{name}} read what is kept for later? Tap to decide',
    accessHandoverRequested: '{{name}}’s profile has changed hands. Please check that it’s really them',
    accessObjected: 'A relative objected, so {{name}} won’t be let in',
    accessScheduled: 'An admin wants to let {{name}} read something private. You have 7 days to object',
  },
} as const;
