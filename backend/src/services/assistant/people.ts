import { groupBy } from '../../collections.js';
import { findPerson, type PersonRow } from '../../db/repositories/people.js';
import { formatRelation } from '../../i18n/formats.js';
import { LIMITS } from '../../limits.js';
import { getCalledName } from '../../shared/names.js';
import { loadRelations } from '../people/relations.js';
import { createClarificationError } from './formatting.js';
import { type KinTerm } from './language/kinship.js';
import type { Mention } from './language/mentions.js';
import type { Token } from './language/tokens.js';
import { UnresolvedReferenceError, type Question } from './question.js';

/** Past this many people of one name, those who are only ancestors in an imported tree are left out. */
const MAX_NAMESAKE_COUNT = 3;

function loadPeople({ context }: Question, personIds: string[] = []): PersonRow[] {
  return personIds.flatMap((id) => findPerson(context.database, id) ?? []);
}

export function getAsker(question: Question): PersonRow {
  return loadPeople(question, [question.asker.personId])[0]!;
}

/** The catalogue key that selects between a sentence about "you" and one about a named person. */
export function getRole({ asker }: Question, person: PersonRow): 'asker' | 'other' {
  return person.id === asker.personId ? 'asker' : 'other';
}

/** `getCalledName` of each person by id, or the full name where two of them share it. */
export function loadDistinctNames(question: Question, personIds: string[]): Map<string, string> {
  const people = loadPeople(question, personIds);
  const peopleByName = groupBy(people, getCalledName);
  return new Map(
    [...peopleByName].flatMap(([calledName, namesakes]) =>
      namesakes.map(({ id, name }) => [id, namesakes.length > 1 ? name : calledName]),
    ),
  );
}

export function listRelatives(question: Question, person: PersonRow, { keys }: Pick<KinTerm, 'keys'>): PersonRow[] {
  const relations = [...loadRelations(question.context.database, person.id)];
  return loadPeople(
    question,
    relations
      .filter(([, key]) => keys.includes(key))
      .slice(0, LIMITS.personLinkCount)
      .map(([personId]) => personId),
  );
}

/** Adds the relation to the asker, or the year of birth, where two candidates have the same name. */
function labelCandidates(question: Question, candidates: PersonRow[]): { id: string; label: string }[] {
  const { t } = question;
  const relations = loadRelations(question.context.database, question.asker.personId);
  return candidates.map(({ id, name, birthDate }) => {
    if (!candidates.some((other) => other.id !== id && other.name === name)) return { id, label: name };
    const relation = relations.get(id);
    const birthYear = /^\d{4}/.exec(birthDate ?? '')?.[0];
    const hints = [
      relation &&
        (relation === 'self'
          ? t('wren.people.hints.asker')
          : t('wren.people.hints.relation', { relation: formatRelation(t, relation) })),
      birthYear && t('wren.people.hints.birthYear', { year: birthYear }),
    ];
    const hint = hints.filter(Boolean).join(', ');
    return { id, label: hint ? `${name} (${hint})` : name };
  });
}

/** Returns the candidate in `choices[key]`, or throws an `UnresolvedReferenceError` that lists `candidates`. */
function requireChoice(question: Question, key: string, candidates: PersonRow[]): PersonRow {
  const chosen = candidates.find(({ id }) => id === question.choices[key]);
  if (chosen) return chosen;
  if (candidates.length === 0) throw new UnresolvedReferenceError({ text: question.t('wren.people.unknown') });
  throw createClarificationError(question.t, { key, options: labelCandidates(question, candidates) });
}

function selectOne(question: Question, key: string, candidates: PersonRow[]): PersonRow {
  return candidates.length === 1 ? candidates[0]! : requireChoice(question, key, candidates);
}

/** "He" is the last person whom `earlierTokens` name, or else a person of the previous reply. */
function resolvePronoun(question: Question, earlierTokens: Token[]): PersonRow[] {
  const earlierMention = earlierTokens.findLast(({ mention }) => mention)?.mention;
  const people = earlierMention
    ? resolvePeople(question, earlierMention)
    : loadPeople(question, question.antecedents.personIds);
  if (people.length === 0) throw new UnresolvedReferenceError({ text: question.t('wren.people.unknown') });
  return people;
}

function resolveOrigin(question: Question, { origin, title, endIndex }: Mention): PersonRow {
  if (origin === 'asker') return getAsker(question);
  if (origin === 'previous') {
    const earlierTokens = question.tokens.filter(({ mention }) => mention && mention.endIndex < endIndex);
    return selectOne(question, 'pronoun', resolvePronoun(question, earlierTokens));
  }
  const namesakes = loadPeople(
    question,
    origin.candidates.map(({ id }) => id),
  );
  const key = `name:${origin.candidates[0]!.id}:${endIndex}`;
  if (origin.isUncertain) return requireChoice(question, key, namesakes);
  const titledIds =
    title && namesakes.length > 1 ? listRelatives(question, getAsker(question), title).map(({ id }) => id) : [];
  const shortlists = [
    namesakes.filter(({ id }) => titledIds.includes(id)),
    namesakes.length > MAX_NAMESAKE_COUNT ? namesakes.filter(({ kind }) => kind !== 'placeholder') : [],
  ];
  return selectOne(question, key, shortlists.find((people) => people.length > 0) ?? namesakes);
}

/** Returns one person, or several if the last kin term of `mention` is plural. */
export function resolvePeople(question: Question, mention: Mention): PersonRow[] {
  const lastTerm = mention.kinTerms.at(-1);
  if (!lastTerm) return [resolveOrigin(question, mention)];

  const owner = resolveOwner(question, mention);
  const { t } = question;
  const role = getRole(question, owner);
  const values = { name: getCalledName(owner), relation: formatRelation(t, lastTerm.keys[0]!) };
  const relatives = listRelatives(question, owner, lastTerm);
  if (relatives.length === 0) {
    throw new UnresolvedReferenceError({ text: t(`wren.people.missingRelative.${role}`, values) });
  }
  if (lastTerm.isGendered && relatives.length === 1 && lastTerm.keys[0] !== 'partner')
    question.caveats.add(t(`wren.people.onlyRelative.${role}`, { ...values, relative: getCalledName(relatives[0]!) }));
  else if (lastTerm.isGendered && lastTerm.isPlural) question.caveats.add(t('wren.people.noGender'));
  return lastTerm.isPlural ? relatives : [selectOne(question, `${lastTerm.canonicalWord}:${owner.id}`, relatives)];
}

/** Resolves `mention` without its last kin term: Tom for "Tom’s parents". */
export function resolveOwner(question: Question, mention: Mention): PersonRow {
  const owners = resolvePeople(question, { ...mention, kinTerms: mention.kinTerms.slice(0, -1) });
  return selectOne(question, `owner:${mention.endIndex}`, owners);
}

function resolveToken(question: Question, token: Token): PersonRow[] {
  if (token.mention) return resolvePeople(question, token.mention);
  if (/^(i|me|my|mine|myself|we|us|our)$/.test(token.symbol)) return [getAsker(question)];
  if (/^(and|or)$/.test(token.symbol)) return [];
  // In "how is Tom related to him", "him" is not Tom.
  const { tokens, slots } = question;
  const people = resolvePronoun(
    question,
    tokens.slice(0, tokens.indexOf(token)).filter((earlier) => !slots.subject?.includes(earlier)),
  );
  return /^(they|them|their)$/.test(token.symbol) ? people : [selectOne(question, 'pronoun', people)];
}

/** The people of a slot. Empty if the question has no such slot. */
export function resolveSlot(question: Question, slotName = 'subject'): PersonRow[] {
  const { slots, substitute } = question;
  if (substitute && slotName === 'subject') return resolvePeople(question, substitute);
  const people = (slots[slotName] ?? []).flatMap((token) => resolveToken(question, token));
  return [...new Map(people.map((person) => [person.id, person])).values()];
}

/** The one person of a slot, if the question has that slot. */
export function resolveOneOfSlot(question: Question, slotName = 'subject'): PersonRow | undefined {
  const people = resolveSlot(question, slotName);
  return people.length === 0 ? undefined : selectOne(question, `slot:${slotName}`, people);
}

export function listIds(people: (PersonRow | undefined)[]): string[] {
  return people.flatMap((person) => person?.id ?? []);
}
