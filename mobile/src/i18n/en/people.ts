export const people = {
  relations: { self: 'you', parent: 'parent', child: 'child', partner: 'partner', relative: 'relative' },
  errors: {},
  notificationTitles: {},
} as const;
