import { differenceInCalendarDays, format } from 'date-fns';
import type { TFunction } from 'i18next';
import type { Schemas } from '../../api/types';
import type { ColorName, Tone } from '../../theme';
import { formatDate, parseCalendarDate } from '../../utils/dates';

type CardSummary = Schemas['CardSummary'];

interface CardPalette {
  tone: Tone;
  tint: ColorName;
  accent: ColorName;
  text: ColorName;
}

const CELEBRATION: CardPalette = {
  tone: 'celebration',
  tint: 'celebrationTint',
  accent: 'celebration',
  text: 'onCelebration',
};
const REMEMBRANCE: CardPalette = { tone: 'memorial', tint: 'memorialTint', accent: 'memorial', text: 'memorial' };
const PAUSED: CardPalette = { tone: 'neutral', tint: 'surface', accent: 'border', text: 'text' };

/** False for a remembrance card, a paused card, and a birthday card whose recipient died before its delivery. */
export function isCelebration({ kind, status, isPaused }: CardSummary): boolean {
  return kind === 'birthday' && status !== 'closed' && !isPaused;
}

export function getCardPalette(card: CardSummary): CardPalette {
  if (card.isPaused) return PAUSED;
  return isCelebration(card) ? CELEBRATION : REMEMBRANCE;
}

/** "today", "tomorrow", "on Friday", and from a week ahead "on 17 January". */
export function describeBirthday(t: TFunction, { birthday }: CardSummary): string {
  const date = parseCalendarDate(birthday);
  const dayCount = differenceInCalendarDays(date, new Date());
  if (dayCount === 0) return t('cards.today');
  if (dayCount === 1) return t('cards.tomorrow');
  return t('cards.onDay', { day: dayCount > 1 && dayCount < 7 ? format(date, 'EEEE') : formatDate(date) });
}
