import type { PersonRow } from '../../../db/repositories/people.js';
import { createPersonLink, formatList, getFirstName } from '../formatting.js';
import { formatRelation } from '../language/kinship.js';
import { matchesAny } from '../language/words.js';
import { formatOwner, listRelatives, requireSubjects, resolveOwner, resolvePerson } from '../people.js';
import type { Intent, Question } from '../question.js';

/** A question made only of these words asks for the people of its kin term, and for nothing about them. */
const LISTING_WORD =
  /^(KIN|who|what|which|how|many|all|are|is|was|were|the|list|names?|of|tell|me|us|show|give|can|could|you|do|know|please|remind|again|called|named|s|hey|hi|wren|thanks|there|any|i|have|got|about|and|exactly)$/;
const ASKS_IF_PERSON_HAS = [
  /\b(PERSON|KIN|he|she|they) (have|has|had|got)\b.*\bKIN\b/,
  /\bKIN (does|did|do|has) (PERSON|KIN|he|she|they)\b/,
  /^(\w+ )?any KIN for PERSON$/,
];

const INVERSE_KEYS: Record<string, string> = {
  parent: 'child',
  child: 'parent',
  grandparent: 'grandchild',
  grandchild: 'grandparent',
  sibling: 'sibling',
  partner: 'partner',
  cousin: 'cousin',
};

function parseRequest(question: Question): { person: PersonRow; keys: string[] } | undefined {
  const { template, mentions } = question;
  const kinMentions = mentions.filter(({ kinTerms }) => kinTerms.length > 0);
  // In "does grandma have kids" the relation asked for comes last; in "how many kids does grandma have", first.
  const kinMention = /\b(have|has|had|got)\b.*\bKIN\b/.test(template) ? kinMentions.at(-1) : kinMentions[0];
  const keys = kinMention?.kinTerms.at(-1)?.keys;
  const resolveOtherPerson = (): PersonRow =>
    requireSubjects({ ...question, mentions: mentions.filter((mention) => mention !== kinMention) })[0];

  if (/\bmarried( to( who| whom)?)?$|\bwho (did|is) \w+ (marry|dating|with)$|\bwho is married to\b/.test(template)) {
    return { person: requireSubjects({ ...question, otherWords: [] })[0], keys: ['partner'] };
  }
  if (/\b(PERSON|KIN|i) an only KIN$/.test(template)) return { person: resolveOtherPerson(), keys: ['sibling'] };
  if (!kinMention || !keys) return undefined;
  const inverseKey = INVERSE_KEYS[keys[0]!];
  if (
    /^whose KIN (is|was) (PERSON|KIN)$|^who (is|was) PERSON (the|a) KIN of$|^PERSON (is|was) (the|a) KIN of whom?$|^PERSON is whose KIN$/.test(
      template,
    ) &&
    inverseKey
  ) {
    return {
      person: resolvePerson(question, mentions.find((mention) => mention !== kinMention) ?? kinMention),
      keys: [inverseKey],
    };
  }
  if (matchesAny(ASKS_IF_PERSON_HAS, template) && question.otherWords.length === 0)
    return { person: resolveOtherPerson(), keys };
  return mentions.length === 1 && template.split(' ').every((word) => LISTING_WORD.test(word))
    ? { person: resolveOwner(question, kinMention), keys }
    : undefined;
}

export const answerRelatives: Intent = (question) => {
  const request = parseRequest(question);
  if (!request) return undefined;
  const { person, keys } = request;
  const relatives = listRelatives(question, person, { keys });
  const word = formatRelation(keys[0]!, relatives.length);
  const name = person.id === question.asker.personId ? 'you' : getFirstName(person.name);
  const names = formatList(relatives.map((relative) => relative.name));
  const count = relatives.length > 1 && /\bhow many\b/.test(question.template) ? `${relatives.length} ` : '';
  const text =
    relatives.length === 0
      ? `The family tree shows no ${word} for ${name}.`
      : `${formatOwner(question, person)} ${count}${word} ${relatives.length === 1 ? 'is' : 'are'} ${names}.`;
  const linkedPerson = relatives.length === 1 ? relatives[0]! : person;
  return { text, link: createPersonLink(linkedPerson), personId: linkedPerson.id };
};
