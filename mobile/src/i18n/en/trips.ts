export const trips = {
  errors: {},
  notificationTitles: {},
} as const;
