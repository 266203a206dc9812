/** `language` is the value of `<html lang>`. Each `…Locale` is the BCP 47 tag that `formats.ts` passes to `Intl`. */
export const formats = {
  language: 'en',
  dateLocale: 'en-GB',
  clockLocale: 'en-US',
  listLocale: 'en-GB',
  moneyLocale: 'en-US',
  weekdayAndDate: '{{weekday}} {{date}}',
  dayAndTime: '{{day}} at {{time}}',
  composedRelation: '{{owner}}’s {{word}}',
  quotation: '“{{text}}”',
} as const;
