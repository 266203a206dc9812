export const timeCapsules = {
  errors: {},
  notificationTitles: {},
} as const;
