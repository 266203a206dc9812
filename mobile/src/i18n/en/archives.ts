export const archives = {
  errors: {},
  notificationTitles: {},
} as const;
