export const invites = {
  errors: {},
  notificationTitles: {},
} as const;
