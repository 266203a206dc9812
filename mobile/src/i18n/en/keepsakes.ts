export const keepsakes = {
  errors: {},
  notificationTitles: {},
} as const;
