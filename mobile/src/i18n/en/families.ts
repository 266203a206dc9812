export const families = {
  errors: {},
  notificationTitles: {},
} as const;
