export const media = {
  errors: {},
  notificationTitles: {},
} as const;
