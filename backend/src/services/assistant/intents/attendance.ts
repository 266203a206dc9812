import { findPerson } from '../../../db/repositories/people.js';
import { listTravellerIds } from '../../../db/repositories/trips.js';
import type { Guest, RsvpAnswer } from '../../../schemas/events.js';
import { getEvent } from '../../events/presentEvent.js';
import { formatList, getFirstName } from '../formatting.js';
import { parsePeriod } from '../language/periods.js';
import { splitWords } from '../language/words.js';
import { resolvePeople } from '../people.js';
import { createPlanLink, describeAudience, findNamedPlan, listUpcomingPlans, type Plan } from '../plans.js';
import type { Intent, Question, Reply } from '../question.js';

const ATTENDING =
  'coming|going|attending|attend|attends|come|comes|go|goes|joining|join|invited|make it|making it|(show|showing|turning) up|be (there|at)|(is|are) in for|travell?ing|said (yes|no|maybe)|say (yes|no)|rsvp\\w*|replied|responded|answered|confirmed|declined|accepted|signed up|yeses|expect(ed|ing)?';
const ASKS_WHO_ATTENDS = new RegExp(
  `\\b(who|how many|anyone|anybody|everyone|everybody|which (people|relatives|of us|family members))\\b.*\\b(${ATTENDING})\\b(?! (up|on$))|\\b(guests?|attendees|attendance|headcount|head count|rsvps)\\b|\\bwho (all )?is on the .*\\btrip\\b`,
);
const ASKS_IF_ATTENDING = new RegExp(
  `\\b(is|are|will|has|did|can|am|if|whether) (PERSON|KIN|i)\\b.*\\b(${ATTENDING})\\b|\\b(PERSON|KIN) (is )?(coming|going) to\\b`,
);

const ASKS_WHEN_OR_AGE = /\b(when|where|what time|how old|going to (be|turn))\b(?! there| at)/;

const ANSWER_HEADINGS: Record<RsvpAnswer, string> = {
  yes: 'Going',
  maybe: 'Maybe',
  no: 'Can’t go',
  none: 'No answer yet',
};
const ANSWER_PHRASES: Record<RsvpAnswer, string> = {
  yes: 'is going to',
  maybe: 'might go to',
  no: 'can’t go to',
  none: 'hasn’t answered yet for',
};

function findPlan(question: Question): Plan | undefined {
  const namedPlan = findNamedPlan(question);
  if (namedPlan || question.otherWords.length > 0) return namedPlan;
  const period = parsePeriod(question.template, question.today);
  const type = /\b(trip|vacation|travell?ing)\b/.test(question.template) ? 'trip' : 'event';
  const plans = listUpcomingPlans(question).filter(
    (plan) => !period || (plan.endDate >= period.from && plan.startDate <= period.to),
  );
  const previousPlan = /\b(next|trip)\b/.test(question.template)
    ? undefined
    : plans.find(({ id }) => id === question.previousPlanId);
  return previousPlan ?? plans.find((plan) => plan.type === type);
}

function listGuests({ context, asker }: Question, plan: Plan): Guest[] {
  if (plan.type === 'event') return getEvent(context, asker.userId, plan.id).guests;
  return listTravellerIds(context.database, plan.id).map((personId) => ({ personId, answer: 'yes', setBy: null }));
}

function selectAnswers(template: string): RsvpAnswer[] {
  if (/\b(not|yet to|still needs?)\b.*\b(rsvp\w*|repl\w+|respond\w*|answer\w*)\b/.test(template)) return ['none'];
  if (/\b(not|declined|no)\b/.test(template)) return ['no'];
  return /\b(invited|guest list|rsvps)\b/.test(template) ? ['yes', 'maybe', 'no', 'none'] : ['yes', 'maybe'];
}

function describeAttendance(question: Question, plan: Plan, personIds: string[]): Pick<Reply, 'text' | 'sources'> {
  const guests = listGuests(question, plan);
  const getName = (personId: string): string =>
    getFirstName(findPerson(question.context.database, personId)?.name ?? 'Someone');
  const answers = selectAnswers(question.template);
  const namedGuests = guests.filter(({ personId, answer }) =>
    personIds.length > 0 ? personIds.includes(personId) : answers.includes(answer),
  );
  const respondents = namedGuests.filter(({ answer, setBy }) => plan.type === 'event' && answer !== 'none' && !setBy);
  const sources = respondents.map(({ personId }) => ({ type: 'respondent' as const, id: personId }));

  if (personIds.length > 0) {
    const sentences = personIds.map((personId) => {
      const answer = guests.find((guest) => guest.personId === personId)?.answer;
      return `${getName(personId)} ${answer ? ANSWER_PHRASES[answer] : 'isn’t on the list for'} ${plan.title}.`;
    });
    return { text: sentences.join(' '), sources };
  }
  const lines = answers.flatMap((answer, index) => {
    const names = guests.filter((guest) => guest.answer === answer).map(({ personId }) => getName(personId));
    if (names.length === 0) return index === 0 ? [`${ANSWER_HEADINGS[answer]}: nobody.`] : [];
    return [`${ANSWER_HEADINGS[answer]} (${names.length}): ${formatList(names)}.`];
  });
  return { text: [plan.title, ...lines].join('\n'), sources };
}

export const answerAttendance: Intent = (question) => {
  const { template, words } = question;
  const asksWho = ASKS_WHO_ATTENDS.test(template);
  const asksIf = ASKS_IF_ATTENDING.test(template) && !ASKS_WHEN_OR_AGE.test(template);
  if (!(asksWho || asksIf) || /\bbirthdays?\b.*\bcoming\b|\bcomes? next\b/.test(template)) return undefined;

  const plan = findPlan(question);
  if (!plan) return { text: `I can’t find that among the events and trips ${describeAudience(question)}.` };
  const link = createPlanLink(plan);
  if (plan.type === 'event' && plan.isCancelled)
    return { text: `${plan.title} was cancelled.`, link, sources: [{ type: 'event', id: plan.id }] };

  const titleWords = splitWords(plan.title);
  const guestMentions = asksWho
    ? []
    : question.mentions.filter(({ startIndex }, index) => index === 0 || !titleWords.includes(words[startIndex]!));
  const personIds = /\bam i\b/.test(template)
    ? [question.asker.personId]
    : guestMentions.flatMap((mention) => resolvePeople(question, mention)).map(({ id }) => id);
  const { text, sources = [] } = describeAttendance(question, plan, personIds);
  return { text, link, sources: [{ type: plan.type, id: plan.id }, ...sources], personId: personIds[0] };
};
