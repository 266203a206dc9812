export const vault = {
  errors: {},
  notificationTitles: {},
} as const;
