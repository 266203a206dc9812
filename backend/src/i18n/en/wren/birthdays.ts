export const birthdays = {
unknown: '{{name}}’s birthday isn’t in the family tree yet.',
inexact: '{{name}} was born {{when}}. The tree doesn’t have the exact day.',
memorial: '{{name}} was born {{when}} and has since died.',
memorialWithDate: '{{name}} was born {{when}} and died {{whenDied}}.',
memorialWithAge: '{{name}} was born {{when}} and died {{whenDied}}, aged {{age}}.',
passed: '{{name}}’s birthday was on {{pastDay}}. The next is on {{day}}, {{countdown}}.',
next: '{{name}}’s birthday is on {{day}}, {{countdown}}.',
nextWithoutYear: '{{name}}’s birthday is on {{day}}, {{countdown}}. The tree doesn’t have the year.',
nextWithAge: '{{name}}’s birthday is on {{day}}, {{countdown}}. {{name}} turns {{age}}.',
nextWithBirth: '{{name}} was born {{when}}, and turns {{age}} on {{day}}, {{countdown}}.',
age: {
unknown: '{{name}}’s birthday is on {{day}}. The tree doesn’t have the year, so I can’t tell the age.',
today: '{{name}} turns {{age}} today!', current: '{{name}} is {{age}}, and turns {{nextAge}} on {{day}}.', birthYear: '{{name}} was born in {{year}}.',
past: '{{name}} turned {{age}} on {{date}}.', future: '{{name}} turns {{age}} on {{date}}.' },
nameWithDate: '{{name}} ({{date}})', nameWithAge: '{{name}} (turning {{age}})',
inPeriod: {
none: 'I don’t know of any birthdays {{period}}.', list: 'Birthdays {{period}}: {{names}}.' },
leftInPeriod: {
none: 'I don’t know of any birthdays left {{period}}.', list: 'Birthdays left {{period}}: {{names}}.' },
total: 'That makes {{total}}.', none: 'Nobody in the family has added a birthday yet.',
nextInFamily: 'The next birthday is {{countdown}}, on {{day}}: {{names}}.', latest: 'The most recent birthday: {{names}}.', upcoming: 'The next birthdays: {{names}}.',
} as const;
