export const yearbooks = {
  errors: {},
  notificationTitles: {},
} as const;
