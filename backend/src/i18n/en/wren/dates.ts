/** Adverbials for the `{{when}}`, `{{period}}` and `{{countdown}}` values of Wren's sentences. */
export const dates = {
  onDate: 'on {{date}}',
  inMonth: 'in {{month}}',
  inYear: 'in {{year}}',
  today: 'today',
  tomorrow: 'tomorrow',
  yesterday: 'yesterday',
  inDays_one: 'in {{count}} day',
  inDays_other: 'in {{count}} days',
  last: { weekend: 'last weekend', week: 'last week', month: 'last month', year: 'last year' },
  this: { weekend: 'this weekend', week: 'this week', month: 'this month', year: 'this year' },
  next: { weekend: 'next weekend', week: 'next week', month: 'next month', year: 'next year' },
  within: {
    day_one: 'in the next day',
    day_other: 'in the next {{count}} days',
    week_one: 'in the next week',
    week_other: 'in the next {{count}} weeks',
    month_one: 'in the next month',
    month_other: 'in the next {{count}} months',
  },
} as const;
