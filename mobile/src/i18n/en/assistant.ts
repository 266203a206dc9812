export const assistant = {
  errors: {},
  notificationTitles: {},
} as const;
