import { createHash } from 'node:crypto';
import type { cards } from '../../i18n/en/cards.js';
import { formatList } from '../../i18n/formats.js';
import type { Translator } from '../../i18n/index.js';
import { capitalize } from '../capitalize.js';

/** Facts about the recipient that are visible to every member. */
export interface RecipientFacts {
  personId: string;
  year: number;
  firstName: string;
  voice: 'adult' | 'child' | 'pet' | 'remembrance';
  age: number | null;
  childCount: number;
  grandchildCount: number;
  petNames: string[];
  /** Past events of the last twelve months. */
  eventTitles: string[];
}

type PhraseKey = keyof typeof cards.phrases;

/** `slot` seeds the choice among the alternatives of `key`. A falsy value omits the sentence. */
type Sentence = false | [slot: string, key: PhraseKey, values?: Record<string, string>];

const OLDEST_SMALL_CHILD_AGE = 5;
const FIRST_TEENAGE_YEAR = 13;
const FIRST_ELDER_YEAR = 80;

function formatCount(t: Translator, unit: 'years' | 'children' | 'grandchildren', count: number): string {
  return t(`cards.counts.${unit}`, { count, number: t('cards.numberWords', { returnObjects: true })[count] ?? count });
}

/** The index is a hash of `personId` and `slot` plus `year`, so consecutive years get different phrases. */
function choosePhrase({ personId, year }: RecipientFacts, slot: string, phrases: readonly string[]): string {
  const start = createHash('sha256').update(`${personId}:${slot}`).digest().readUInt16BE();
  return phrases[(start + year) % phrases.length] ?? '';
}

function listDescendants(t: Translator, { childCount, grandchildCount }: RecipientFacts): string[] {
  return [
    childCount > 0 && formatCount(t, 'children', childCount),
    grandchildCount > 0 && formatCount(t, 'grandchildren', grandchildCount),
  ].filter((phrase) => phrase !== false);
}

function composeForAdult(t: Translator, facts: RecipientFacts): Sentence[] {
  const { age, petNames, eventTitles } = facts;
  const years = age === null ? [] : [t('cards.counts.years', { count: age, number: age })];
  const milestones = formatList(t, [...years, ...listDescendants(t, facts)]);
  const pets = formatList(t, petNames);
  const events = formatList(
    t,
    eventTitles.map((text) => t('formats.quotation', { text })),
  );
  return [
    ['greeting', 'adultGreeting'],
    milestones !== '' && ['milestones', 'milestones', { milestones }],
    events !== '' && ['events', 'events', { events }],
    pets !== '' && ['pets', 'pets', { pets }],
    ['wish', age !== null && age >= FIRST_ELDER_YEAR ? 'elderWish' : 'adultWish'],
  ];
}

function composeForChild(t: Translator, { age }: RecipientFacts): Sentence[] {
  return [
    ['greeting', 'childGreeting'],
    age !== null && ['age', 'childAge', { years: formatCount(t, 'years', age) }],
    ['wish', age !== null && age <= OLDEST_SMALL_CHILD_AGE ? 'smallChildWish' : 'childWish'],
  ];
}

function composeForPet(t: Translator, { age }: RecipientFacts): Sentence[] {
  return [
    ['greeting', 'petGreeting'],
    age !== null && ['age', 'petAge', { years: formatCount(t, 'years', age) }],
    ['wish', 'petWish'],
  ];
}

function composeRemembrance(t: Translator, facts: RecipientFacts): Sentence[] {
  const { age } = facts;
  const descendants = formatList(t, listDescendants(t, facts));
  return [
    ['greeting', 'remembranceGreeting'],
    age !== null && ['age', 'remembranceAge', { years: formatCount(t, 'years', age) }],
    descendants !== '' && ['descendants', 'remembranceDescendants', { descendants }],
    ['wish', 'remembranceWish'],
  ];
}

const COMPOSERS = {
  adult: composeForAdult,
  child: composeForChild,
  pet: composeForPet,
  remembrance: composeRemembrance,
};

/** Returns the text of the 'assistant' entry. Every factual statement comes from `facts`. */
export function composeAssistantText(t: Translator, facts: RecipientFacts): string {
  const { voice, age } = facts;
  const isPerson = voice === 'adult' || voice === 'child';
  const voiceForAge = isPerson && age !== null ? (age < FIRST_TEENAGE_YEAR ? 'child' : 'adult') : voice;
  return COMPOSERS[voiceForAge](t, facts)
    .filter((sentence) => sentence !== false)
    .map(([slot, key, values]) => {
      const phrases = t(`cards.phrases.${key}`, { ...values, name: facts.firstName, returnObjects: true });
      const phrase = choosePhrase(facts, slot, phrases);
      // A greeting can start with `firstName`, whose case is the user's.
      return slot === 'greeting' ? phrase : capitalize(phrase);
    })
    .join(' ');
}
