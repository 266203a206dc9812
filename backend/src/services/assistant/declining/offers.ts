import type { questions } from '../../../i18n/en/wren/questions.js';
import type { Translator } from '../../../i18n/index.js';
import { getCalledName } from '../../../shared/names.js';
import type { Token } from '../language/tokens.js';
import { createPlanSource, type Plan } from '../plans.js';
import type { Reply } from '../question.js';

interface Offer extends Pick<Reply, 'sources'> {
  formatText(t: Translator): string;
}

/** A pattern over the declined question's symbols, the key in `wren.questions`, and the value that the key needs. */
const OFFERS: [cue: RegExp, key: keyof typeof questions, requiredValue?: 'name' | 'title'][] = [
  [/\b(wish\w*|gifts?|presents?|wants?|buy|shopping)\b/, 'wishList', 'name'],
  [/\b(land\w*|arriv\w+|flights?|fly|flying|plane|airport)\b/, 'landing', 'name'],
  [/\b(stay\w*|hotel)\b/, 'lodging', 'name'],
  [/\b(thank you|thank)\b.*\b(note|message|card|letter)\b/, 'thanksDraft', 'name'],
  [/\b(write|draft|poem|message|card)\b.*\bbirthday\b|\bbirthday (poem|message|card)\b/, 'birthdayDraft', 'name'],
  [/\b(old|older|oldest|younger|youngest|age)\b/, 'age', 'name'],
  [/\b(birthdays?|born)\b/, 'birthday', 'name'],
  [/\bbirthdays?\b/, 'nextBirthday'],
  [/\b(who|coming|going|rsvp\w*|replied|guests?)\b/, 'attendance', 'title'],
  [/^/, 'planDetails', 'title'],
  [/\b(ask|questions?|stor(y|ies))\b/, 'storyQuestion', 'name'],
  [/\b(relat\w+|married|tree)\b/, 'relation', 'name'],
  [/\b(events?|plans?|planned|calendar|party|trip)\b/, 'upcomingPlans'],
];

/** The full name of the question’s first person if it is certain, or else the words typed for a relative. */
function findPersonName(tokens: Token[]): string | undefined {
  const { mention, words } = tokens.find((token) => token.mention) ?? {};
  const lastTerm = mention?.kinTerms.at(-1);
  if (mention?.origin === 'asker' && !lastTerm!.isPlural && (!mention.isBare || lastTerm!.isGendered))
    return `${mention.isBare ? 'my ' : ''}${words!.join(' ').replaceAll(' s ', '’s ')}`;
  if (typeof mention?.origin !== 'object' || mention.origin.isUncertain) return undefined;
  const { candidates } = mention.origin;
  return candidates.length === 1 ? candidates[0]!.name : getCalledName(candidates[0]!);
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
export function findNearestQuestion(readings: Token[][]): Offer | undefined {
  const [tokens = []] = readings;
  const template = tokens.map(({ symbol }) => symbol).join(' ');
  const plan = findNamedPlan(readings);
  const values = { name: findPersonName(tokens) ?? '', title: plan?.title ?? '' };
  const offer = OFFERS.find(
    ([cue, , requiredValue]) => cue.test(template) && (!requiredValue || values[requiredValue]),
  );
  if (!offer) return undefined;
  const [, key, requiredValue] = offer;
  return {
    formatText: (t) => t(`wren.questions.${key}`, values),
    sources: plan && requiredValue === 'title' ? [createPlanSource(plan)] : undefined,
  };
}
