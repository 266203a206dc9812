import { formatCalendarDate } from '../../i18n/formats.js';
import type { Translator } from '../../i18n/index.js';
import type { PdfDocument } from './documents.js';

/** The text that drawing adds to a document. It is translated before the worker is called. */
export interface PdfLabels {
  contents: string;
  backCover: string;
  /** Stands in a day's box for birthdays that do not fit it. */
  seeBirthdayList: string;
  /** One for each chapter of a book. */
  chapters: string[];
  /** Starts with Sunday. */
  weekdays: string[];
}

/** 1 January 2023 was a Sunday. */
const WEEK_DATES = Array.from({ length: 7 }, (_date, index) => `2023-01-0${index + 1}`);

export function createPdfLabels(t: Translator, document: PdfDocument): PdfLabels {
  const chapters = document.type === 'book' ? document.chapters : [];
  return {
    contents: t('pdf.contents'),
    backCover: t('pdf.backCover'),
    seeBirthdayList: t('pdf.seeBirthdayList'),
    chapters: chapters.map((_chapter, index) => t('pdf.chapter', { number: index + 1 })),
    weekdays: WEEK_DATES.map((date) => formatCalendarDate(t, date, 'weekday').toLocaleUpperCase(t('formats.language'))),
  };
}
