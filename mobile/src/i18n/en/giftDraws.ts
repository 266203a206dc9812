export const giftDraws = {
  errors: {},
  notificationTitles: {},
} as const;
