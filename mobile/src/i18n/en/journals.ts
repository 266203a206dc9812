export const journals = {
  errors: {},
  notificationTitles: {},
} as const;
