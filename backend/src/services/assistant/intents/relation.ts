import type { PersonRow } from '../../../db/repositories/people.js';
import { loadRelationChain, loadRelations } from '../../people/relations.js';
import { createPersonLink, getFirstName } from '../formatting.js';
import { formatRelation } from '../language/kinship.js';
import { matchesAny } from '../language/words.js';
import {
  createUnknownPersonError,
  formatOwner,
  getAsker,
  resolveOwner,
  resolvePerson,
  resolveSubjects,
} from '../people.js';
import type { Intent, Question } from '../question.js';

const MAX_DESCRIBED_STEP_COUNT = 8;

const ASKS_FOR_RELATION = [
  /\b(relat(ed|e|es|ion|ionship)|connect(ed|ion))\b/,
  /\b(what|who) (\w+ )?(is|am|are|was) (PERSON|KIN|i|he|she) to\b/,
  /^(\w+ ){0,4}who (exactly )?(is|was) PERSON( again| exactly| anyway)?$/,
  /\bwho PERSON (is|was)$/,
  /\bPERSON is (what|who) to\b/,
  /\bhow (does|do) (PERSON|i) know PERSON$/,
  /\bwhat (would|does|do) (PERSON|i) call PERSON$/,
  /\btell me about PERSON$/,
  /\bfit in(to)?\b/,
  /\bare (PERSON|i) and (PERSON|i) (KIN|married)\b/,
  /\bis PERSON married to\b (PERSON|me)/,
];
const ASKS_IF_RELATED = /^(\w+ )?(is|was|am) (PERSON|i) (a |the |really )?KIN$/;

function resolvePair(question: Question): [PersonRow, PersonRow] {
  const { template, mentions, otherWords } = question;
  const asker = getAsker(question);
  if (ASKS_IF_RELATED.test(template)) {
    const subject = mentions.length === 1 ? asker : resolvePerson(question, mentions[0]!);
    return [subject, resolveOwner(question, mentions.at(-1)!)];
  }
  // The "cousins" of "are Tom and Ann cousins?" is the question, not a third person.
  const personMentions = /\band (PERSON|i) KIN\b/.test(template) ? mentions.slice(0, -1) : mentions;
  const [first, second] =
    personMentions.length > 0
      ? personMentions.map((mention) => resolvePerson(question, mention))
      : resolveSubjects(question);
  if (!first || (!second && otherWords.some((word) => !/^(relates?|fit|call)$/.test(word))))
    throw createUnknownPersonError();
  if (second) return [first, second];
  return /\bwhat am i to\b/.test(template) ? [asker, first] : [first, asker];
}

function describeRelation(question: Question, person: PersonRow, reference: PersonRow): string {
  const { database } = question.context;
  const isAsker = ({ id }: PersonRow): boolean => id === question.asker.personId;
  if (person.id === reference.id) return isAsker(person) ? 'That’s you!' : 'That’s the same person.';
  const subject = isAsker(person) ? 'You are' : `${getFirstName(person.name)} ${person.isDeceased ? 'was' : 'is'}`;
  const owner = isAsker(reference) ? 'your' : formatOwner(question, reference);
  const key = loadRelations(database, reference.id).get(person.id);
  if (key) return `${subject} ${owner} ${formatRelation(key)}.`;

  const chain = loadRelationChain(database, reference.id, person.id);
  const referenceName = isAsker(reference) ? 'you' : getFirstName(reference.name);
  if (chain.length === 0)
    return `The family tree doesn’t connect ${getFirstName(person.name)} and ${referenceName} yet.`;
  if (chain.length > MAX_DESCRIBED_STEP_COUNT)
    return `${subject} ${owner} distant relative, ${chain.length} steps away in the tree.`;
  return `${subject} ${owner} relative: ${owner} ${formatRelation(chain.map(({ step }) => step).join('.'))}.`;
}

export const answerRelation: Intent = (question) => {
  if (!matchesAny(ASKS_FOR_RELATION, question.template) && !ASKS_IF_RELATED.test(question.template)) return undefined;
  const [person, reference] = resolvePair(question);
  const linkedPerson = person.id === question.asker.personId ? reference : person;
  return {
    text: describeRelation(question, person, reference),
    link: createPersonLink(linkedPerson),
    personId: linkedPerson.id,
  };
};
