export const plans = {
  audience: { family: 'shared with the whole family', direct: 'shared with both of you' },
  unknown: 'I can’t find that among the events and trips {{audience}}.',
  when: {
    days: 'from {{start}} to {{end}}',
    otherTimeZone: 'on {{date}} ({{city}} time)',
  },
  upcoming: {
    time: '{{title}} is {{when}}.',
    timeAndPlace: '{{title}} is {{when}}, at {{place}}.',
  },
  past: {
    time: '{{title}} was {{when}}.',
    timeAndPlace: '{{title}} was {{when}}, at {{place}}.',
  },
  cancelled: '{{title}} was cancelled.',
  types: {
    plan: {
      next: 'Next, of the plans {{audience}}: {{description}}',
      none: 'I don’t see any plans coming up that are {{audience}}.',
      noneInPeriod: 'I don’t see any plans {{period}} that are {{audience}}.',
    },
    event: {
      next: 'Next, of the events {{audience}}: {{description}}',
      none: 'I don’t see any events coming up that are {{audience}}.',
      noneInPeriod: 'I don’t see any events {{period}} that are {{audience}}.',
    },
    trip: {
      next: 'Next, of the trips {{audience}}: {{description}}',
      none: 'I don’t see any trips coming up that are {{audience}}.',
      noneInPeriod: 'I don’t see any trips {{period}} that are {{audience}}.',
    },
  },
  list: 'Plans {{audience}}:',
  listInPeriod: 'Plans {{audience}} {{period}}:',
  listTruncated: 'The calendar has the rest.',
  details: {
    countdown: 'It starts {{countdown}}.',
    tripAddress: 'A trip has no single address, but I can tell you where someone is staying.',
    noPlace: 'It has no place yet.',
    allDay: 'It lasts all day.',
    end: 'It ends on {{date}}.',
    budget: 'Budget: {{budget}}.',
    noBudget: 'Budget: none is set.',
    notes: 'The notes say: “{{notes}}”',
    noNotes: 'It has no notes on what to bring.',
  },
  attendance: {
    yes: { list: 'Going ({{total}}): {{names}}.', nobody: 'Going: nobody.' },
    maybe: { list: 'Maybe ({{total}}): {{names}}.', nobody: 'Maybe: nobody.' },
    no: { list: 'Can’t go ({{total}}): {{names}}.', nobody: 'Can’t go: nobody.' },
    none: { list: 'No answer yet ({{total}}): {{names}}.', nobody: 'No answer yet: nobody.' },
  },
  guest: {
    yes: '{{name}} is going to {{title}}.',
    maybe: '{{name}} might go to {{title}}.',
    no: '{{name}} can’t go to {{title}}.',
    none: '{{name}} hasn’t answered yet for {{title}}.',
    uninvited: '{{name}} isn’t on the list for {{title}}.',
  },
} as const;
