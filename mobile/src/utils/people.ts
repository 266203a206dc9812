import type { TFunction } from 'i18next';
import type { Schemas } from '../api/types';
import { formatPartialDate, parsePartialDate } from './dates';
import { formatRelation } from './relations';

interface Lifespan {
  birthDate: string | null;
  deathDate: string | null;
}

/** "1931 – 2024", "born 1931" or "died 2024"; empty when neither year is known. */
export function formatLifespan(t: TFunction, { birthDate, deathDate }: Lifespan): string {
  const [birthYear, deathYear] = [birthDate, deathDate].map((date) => parsePartialDate(date ?? '').year);
  if (birthYear && deathYear) return `${birthYear} – ${deathYear}`;
  if (birthYear) return t('people.born', { date: birthYear });
  return deathYear ? t('people.died', { date: deathYear }) : '';
}

/** Returns the `relation` and lifespan of `person`, which distinguish equal names. */
export function describePerson(t: TFunction, person: Lifespan & { relation: string }): string {
  return [formatRelation(t, person.relation), formatLifespan(t, person)].filter(Boolean).join(' · ');
}

export type DetailField = Schemas['DetailField'];
export type PersonDetails = Pick<Schemas['ProfileOffer'], DetailField>;

export const DETAIL_FIELDS: DetailField[] = ['name', 'calledName', 'birthDate', 'deathDate', 'photo', 'bio'];

/** The text of `field`; empty for a photo and for a missing value. */
export function formatDetail(details: PersonDetails, field: DetailField): string {
  const value = field === 'photo' ? null : details[field];
  if (!value) return '';
  return field === 'birthDate' || field === 'deathDate' ? formatPartialDate(value) : value;
}
