import { findPerson, type PersonRow } from '../../db/repositories/people.js';
import { loadRelations } from '../people/relations.js';
import { createClarificationError, getFirstName } from './formatting.js';
import { formatRelation, type KinTerm } from './language/kinship.js';
import type { Mention } from './language/mentions.js';
import { UnresolvedReferenceError, type Question } from './question.js';

/** Past this many people of one name, those who are only ancestors in an imported tree are left out. */
const MAX_NAMESAKE_COUNT = 3;

export function createUnknownPersonError(): UnresolvedReferenceError {
  return new UnresolvedReferenceError({
    text: 'I’m not sure who you mean. Please ask again with their name as it is in the family tree.',
  });
}

function loadPeople({ context }: Question, personIds: (string | undefined)[]): PersonRow[] {
  return personIds.flatMap((id) => (id && findPerson(context.database, id)) || []);
}

export function getAsker(question: Question): PersonRow {
  return loadPeople(question, [question.asker.personId])[0]!;
}

/** "Tom’s", or "Your" for the asker. */
export function formatOwner({ asker }: Question, person: PersonRow): string {
  return person.id === asker.personId ? 'Your' : `${getFirstName(person.name)}’s`;
}

export function listRelatives(question: Question, person: PersonRow, { keys }: Pick<KinTerm, 'keys'>): PersonRow[] {
  const relations = [...loadRelations(question.context.database, person.id)];
  return loadPeople(
    question,
    relations.filter(([, key]) => keys.includes(key)).map(([personId]) => personId),
  );
}

/** Adds the relation to the asker, or the year of birth, where two candidates have the same name. */
function labelCandidates(question: Question, candidates: PersonRow[]): { id: string; label: string }[] {
  const relations = loadRelations(question.context.database, question.asker.personId);
  return candidates.map(({ id, name, birthDate }) => {
    if (!candidates.some((other) => other.id !== id && other.name === name)) return { id, label: name };
    const relation = relations.get(id);
    const birthYear = /^\d{4}/.exec(birthDate ?? '')?.[0];
    const hints = [
      relation && (relation === 'self' ? 'you' : `your ${formatRelation(relation)}`),
      birthYear && `born ${birthYear}`,
    ];
    const hint = hints.filter(Boolean).join(', ');
    return { id, label: hint ? `${name} (${hint})` : name };
  });
}

function selectOne(question: Question, key: string, candidates: PersonRow[]): PersonRow {
  const chosen = candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === question.choices[key]);
  if (chosen) return chosen;
  if (candidates.length === 0) throw createUnknownPersonError();
  throw createClarificationError({ key, options: labelCandidates(question, candidates) });
}

function resolveOrigin(question: Question, { origin, title, startIndex }: Mention): PersonRow {
  if (origin === 'asker') return getAsker(question);
  if (origin === 'previous') {
    const earlierMention = question.mentions.find((mention) => mention.startIndex < startIndex);
    return earlierMention
      ? resolvePerson(question, earlierMention)
      : selectOne(question, '', loadPeople(question, [question.previousPersonId]));
  }
  const namesakes = loadPeople(
    question,
    origin.map(({ id }) => id),
  );
  const titledIds =
    title && namesakes.length > 1 ? listRelatives(question, getAsker(question), title).map(({ id }) => id) : [];
  const shortlists = [
    namesakes.filter(({ id }) => titledIds.includes(id)),
    namesakes.length > MAX_NAMESAKE_COUNT ? namesakes.filter(({ kind }) => kind !== 'placeholder') : [],
  ];
  return selectOne(question, `name:${startIndex}`, shortlists.find((people) => people.length > 0) ?? namesakes);
}

/** Everyone whom a mention means: one person, or several for a plural such as "my children". */
export function resolvePeople(question: Question, mention: Mention): PersonRow[] {
  if (question.substitutePersonId && mention.startIndex === question.mentions[0]?.startIndex) {
    return loadPeople(question, [question.substitutePersonId]);
  }
  const lastTerm = mention.kinTerms.at(-1);
  if (!lastTerm) return [resolveOrigin(question, mention)];

  const owner = resolveOwner(question, mention);
  const relatives = listRelatives(question, owner, lastTerm);
  if (relatives.length === 0) {
    const ownerName = owner.id === question.asker.personId ? 'you' : getFirstName(owner.name);
    throw new UnresolvedReferenceError({
      text: `The family tree has no ${formatRelation(lastTerm.keys[0]!)} for ${ownerName} yet. Try asking with a name.`,
    });
  }
  return lastTerm.isPlural ? relatives : [selectOne(question, `${lastTerm.canonicalWord}:${owner.id}`, relatives)];
}

export function resolvePerson(question: Question, mention: Mention): PersonRow {
  return selectOne(question, `mention:${mention.startIndex}`, resolvePeople(question, mention));
}

/** The "Tom" of "Tom’s parents". */
export function resolveOwner(question: Question, mention: Mention): PersonRow {
  return resolvePerson(question, { ...mention, kinTerms: mention.kinTerms.slice(0, -1) });
}

/** Whom the question is about: those it names, or else the person of a pronoun. Empty if it has neither. */
export function resolveSubjects(question: Question): PersonRow[] {
  const { mentions, template, otherWords } = question;
  if (mentions.length > 0) {
    const people = mentions.flatMap((mention) => resolvePeople(question, mention));
    return [...new Map(people.map((person) => [person.id, person])).values()];
  }
  // An unknown word may be the name of someone who is not in the tree.
  if (otherWords.length > 0) return [];
  if (/\b(he|she|they|him|his|her|their|them)\b/.test(template))
    return loadPeople(question, [question.previousPersonId]);
  const isAboutAsker = /\b(my|our|mine|(am|do|did|will|was|are) (i|we)|(i|we) (am|are|was|land|turn|stay))\b/.test(
    template,
  );
  return isAboutAsker ? loadPeople(question, [question.substitutePersonId ?? question.asker.personId]) : [];
}

export function requireSubjects(question: Question): [PersonRow, ...PersonRow[]] {
  const [first, ...others] = resolveSubjects(question);
  if (!first) throw createUnknownPersonError();
  return [first, ...others];
}
