export const cards = {
  errors: {},
  notificationTitles: {},
} as const;
