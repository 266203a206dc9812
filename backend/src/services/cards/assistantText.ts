import { createHash } from 'node:crypto';
import { formatList } from '../assistant/formatting.js';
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

type Choose = (slot: string, phrases: string[]) => string;

const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const OLDEST_SMALL_CHILD_AGE = 5;
const FIRST_TEENAGE_YEAR = 13;
const FIRST_ELDER_YEAR = 80;

function formatCount(count: number, singular: string, plural: string): string {
  return `${NUMBER_WORDS[count] ?? count} ${count === 1 ? singular : plural}`;
}

/** The phrase index of each `slot` is an offset derived from `personId` plus `year`, so consecutive years differ. */
function createChooser({ personId, year }: RecipientFacts): Choose {
  return (slot, phrases) => {
    const start = createHash('sha256').update(`${personId}:${slot}`).digest().readUInt16BE();
    return phrases[(start + year) % phrases.length] ?? '';
  };
}

function listDescendants({ childCount, grandchildCount }: RecipientFacts): string[] {
  return [
    childCount > 0 && formatCount(childCount, 'child', 'children'),
    grandchildCount > 0 && formatCount(grandchildCount, 'grandchild', 'grandchildren'),
  ].filter((phrase) => phrase !== false);
}

function composeForAdult(facts: RecipientFacts, choose: Choose): (string | false)[] {
  const { firstName, age, petNames, eventTitles } = facts;
  const milestones = formatList([...(age === null ? [] : [`${age} years`]), ...listDescendants(facts)]);
  const pets = formatList(petNames);
  const events = formatList(eventTitles.map((title) => `“${title}”`));
  const isElder = age !== null && age >= FIRST_ELDER_YEAR;
  return [
    choose('greeting', [
      `Happy birthday, ${firstName}!`,
      `Many happy returns, ${firstName}!`,
      `Here’s to you, ${firstName}!`,
      `The happiest of birthdays, ${firstName}!`,
      `${firstName}, today is your day!`,
    ]),
    milestones !== '' &&
      choose('milestones', [
        `${capitalize(milestones)}: that is worth celebrating.`,
        `${capitalize(milestones)}, and the story is still being written.`,
        `With ${milestones} to your name, you’ve earned the first slice.`,
      ]),
    events !== '' &&
      choose('events', [
        `The past year’s family calendar held ${events}.`,
        `Since your last birthday, the calendar has held ${events}.`,
      ]),
    pets !== '' && choose('pets', [`Save a little of the fuss for ${pets}.`, `Do let ${pets} join in.`]),
    choose(
      'wish',
      isElder
        ? [
            'May today bring your favourite people and your favourite stories.',
            'Wishing you a day of good company, at just the pace you like.',
            'May the year ahead be gentle, bright and full of visits.',
          ]
        : [
            'May the year ahead be kind to you.',
            'Wishing you a year of good news and long dinners.',
            'May there be cake, and someone else to do the dishes.',
            'Here’s to a year with plenty to look forward to.',
          ],
    ),
  ];
}

function composeForChild({ firstName, age }: RecipientFacts, choose: Choose): (string | false)[] {
  const years = age !== null && formatCount(age, 'year', 'years');
  const isSmall = age !== null && age <= OLDEST_SMALL_CHILD_AGE;
  return [
    choose('greeting', [`Happy birthday, ${firstName}!`, `Hooray for ${firstName}!`, `It’s your day, ${firstName}!`]),
    years &&
      choose('age', [`You are ${years} old!`, `${capitalize(years)} of you!`, `${capitalize(years)} old today!`]),
    choose(
      'wish',
      isSmall
        ? [
            'Wishing you cuddles, songs and a very good nap.',
            'May there be balloons, and cake on both cheeks.',
            'This card will be here when you are big enough to read it.',
            'Wishing you a day full of giggles.',
          ]
        : [
            'Take a big breath and make a wonderful wish.',
            'Wishing you a year of new adventures.',
            'May you get the biggest slice of cake.',
            'Here’s to everything you’ll discover this year.',
          ],
    ),
  ];
}

function composeForPet({ firstName, age }: RecipientFacts, choose: Choose): (string | false)[] {
  const years = age !== null && formatCount(age, 'year', 'years');
  return [
    choose('greeting', [`Happy birthday, ${firstName}!`, `Three cheers for ${firstName}!`]),
    years && choose('age', [`${capitalize(years)} old today.`, `That makes ${years} of being you.`]),
    choose('wish', [
      'Wishing you extra treats and the best spot for a nap.',
      'May dinner come early, and then come again.',
      'Today, every bit of fuss is for you.',
    ]),
  ];
}

function composeRemembrance(facts: RecipientFacts, choose: Choose): (string | false)[] {
  const { firstName, age } = facts;
  const descendants = formatList(listDescendants(facts));
  return [
    choose('greeting', [
      `Remembering ${firstName} today.`,
      `This day is for ${firstName}.`,
      `In loving memory of ${firstName}.`,
    ]),
    age !== null && `Born ${formatCount(age, 'year', 'years')} ago, and remembered still.`,
    descendants !== '' && `The family tree grew from there, with ${descendants}.`,
    choose('wish', [
      'May the memories bring comfort, and a smile too.',
      'It is a good day to tell a favourite story.',
      'What is shared here is kept for those who come after.',
      'May there be a quiet moment for an old photograph.',
    ]),
  ];
}

const COMPOSERS = {
  adult: composeForAdult,
  child: composeForChild,
  pet: composeForPet,
  remembrance: composeRemembrance,
};

/** Returns the text of the 'assistant' entry. Every factual statement comes from `facts`. */
export function composeAssistantText(facts: RecipientFacts): string {
  const { voice, age } = facts;
  const isPerson = voice === 'adult' || voice === 'child';
  const voiceForAge = isPerson && age !== null ? (age < FIRST_TEENAGE_YEAR ? 'child' : 'adult') : voice;
  return COMPOSERS[voiceForAge](facts, createChooser(facts)).filter(Boolean).join(' ');
}
