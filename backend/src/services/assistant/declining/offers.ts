import { getFirstName } from '../formatting.js';
import type { Token } from '../language/tokens.js';
import { createPlanSource, type Plan } from '../plans.js';
import type { Reply } from '../question.js';

/** A word of a declined question, and the question that it suggests. {person} and {plan} need a name in the question. */
const OFFERS: [RegExp, string][] = [
  [/\b(wish\w*|gifts?|presents?|wants?|buy|shopping)\b/, 'What’s on {person}’s wish list?'],
  [/\b(land\w*|arriv\w+|flights?|fly|flying|plane|airport)\b/, 'When does {person} land?'],
  [/\b(stay\w*|hotel)\b/, 'Where is {person} staying?'],
  [/\b(thank you|thank)\b.*\b(note|message|card|letter)\b/, 'Write a thank-you message for {person}.'],
  [
    /\b(write|draft|poem|message|card)\b.*\bbirthday\b|\bbirthday (poem|message|card)\b/,
    'Write a birthday message for {person}.',
  ],
  [/\b(old|older|oldest|younger|youngest|age)\b/, 'How old is {person}?'],
  [/\b(birthdays?|born)\b/, 'When is {person}’s birthday?'],
  [/\bbirthdays?\b/, 'Whose birthday is next?'],
  [/\b(who|coming|going|rsvp\w*|replied|guests?)\b/, 'Who’s coming to {plan}?'],
  [/^/, 'When and where is {plan}?'],
  [/\b(ask|questions?|stor(y|ies))\b/, 'What should I ask {person}?'],
  [/\b(relat\w+|married|tree)\b/, 'How is {person} related to me?'],
  [/\b(events?|plans?|planned|calendar|party|trip)\b/, 'What’s coming up?'],
];

/** The full name of the question’s first person if it is certain, or else the words typed for a relative. */
function findPersonName(tokens: Token[]): string | undefined {
  const { mention, words } = tokens.find((token) => token.mention) ?? {};
  const lastTerm = mention?.kinTerms.at(-1);
  if (mention?.origin === 'asker' && !lastTerm!.isPlural && (!mention.isBare || lastTerm!.isGendered))
    return `${mention.isBare ? 'my ' : ''}${words!.join(' ').replaceAll(' s ', '’s ')}`;
  if (typeof mention?.origin !== 'object' || mention.origin.isUncertain) return undefined;
  const { candidates } = mention.origin;
  return candidates.length === 1 ? candidates[0]!.name : getFirstName(candidates[0]!.name);
}

/** The plan that the longest title phrase of any reading names, unless it can name several. */
function findNamedPlan(readings: Token[][]): Plan | undefined {
  const [titleToken] = readings
    .flat()
    .filter(({ candidates }) => candidates?.some(({ extent }) => extent !== 'partial'))
    .sort((first, second) => second.words.length - first.words.length);
  return titleToken?.candidates!.length === 1 ? titleToken.candidates[0]!.plan : undefined;
}

/** An answerable question on the same subject as the readings, if there is one. */
export function findNearestQuestion(readings: Token[][]): Pick<Reply, 'text' | 'sources'> | undefined {
  const [tokens = []] = readings;
  const template = tokens.map(({ symbol }) => symbol).join(' ');
  const personName = findPersonName(tokens);
  const plan = findNamedPlan(readings);
  for (const [cue, text] of OFFERS) {
    if (!cue.test(template)) continue;
    if (!text.includes('{')) return { text };
    if (personName && text.includes('{person}')) return { text: text.replace('{person}', () => personName) };
    if (plan && text.includes('{plan}'))
      return { text: text.replace('{plan}', () => plan.title), sources: [createPlanSource(plan)] };
  }
  return undefined;
}
