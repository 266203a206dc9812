export const premium = {
  errors: {},
  notificationTitles: {},
} as const;
