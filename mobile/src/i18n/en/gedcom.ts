export const gedcom = {
  errors: {},
  notificationTitles: {},
} as const;
