import type { PersonRow } from '../../../db/repositories/people.js';
import { formatRelation } from '../../../i18n/formats.js';
import { getCalledName } from '../../../shared/names.js';
import { loadRelationChain, loadRelations } from '../../people/relations.js';
import { createPersonLink } from '../formatting.js';
import { IN_FAMILY, NAMED, OTHER, SINGLE_SUBJECT } from '../language/grammar.js';
import { getAsker, getRole, listIds, resolveOneOfSlot, resolveOwner } from '../people.js';
import type { Intent, Question } from '../question.js';

const MAX_DESCRIBED_STEP_COUNT = 8;

const MUTUAL_KEYS = ['sibling', 'cousin', 'partner', 'siblingInLaw', 'parentInLaw', 'stepSibling'];

const RELATED = '(related | [blood] (relatives | relations) | relate | relates | connected | linked | kin)';
const RELATION = '[family] (relation | tie | relationship | connection | link)';

/** Returns `[person, reference]`: the reply states the relation of `person` to `reference`. */
function resolvePair(question: Question): [PersonRow, PersonRow] | undefined {
  const { slots } = question;
  // A bare term, as in "are Tom and Ann cousins?", is the question and not a third person.
  const kinMention = slots.kin?.[0]!.mention;
  if (kinMention && !(kinMention.isBare && MUTUAL_KEYS.includes(kinMention.kinTerms[0]!.keys[0]!))) return undefined;
  // "Is Helen a grandmother?" names nobody to relate her to.
  if (slots.claim?.[0]!.mention!.isBare && slots.claim[0]!.mention!.kinTerms[0]!.keys[0] !== 'cousin') return undefined;
  // "How are we related?" does not say to whom.
  if (slots.subject![0]!.symbol === 'we' && !slots.other) return undefined;
  const asker = getAsker(question);
  const subject = resolveOneOfSlot(question)!;
  const other = slots.claim
    ? resolveOwner(question, slots.claim[0]!.mention!)
    : (resolveOneOfSlot(question, 'other') ?? asker);
  return subject.id === asker.id && !slots.claim && !slots.direction ? [other, subject] : [subject, other];
}

function describeRelation(question: Question, person: PersonRow, reference: PersonRow): string {
  const { context, t } = question;
  if (person.id === reference.id) return t(`wren.people.samePerson.${getRole(question, person)}`);
  const isFromAsker = getRole(question, person) === 'asker';
  const isToAsker = getRole(question, reference) === 'asker';
  const state = person.isDeceased ? 'deceased' : 'living';
  const pair = isFromAsker ? 'askerToOther' : (`${state}To${isToAsker ? 'Asker' : 'Other'}` as const);
  const names = { name: getCalledName(person), owner: getCalledName(reference) };
  const key = loadRelations(context.database, reference.id).get(person.id);
  if (key === 'partner' && reference.isDeceased) {
    const pastKey = isFromAsker ? 'askerToLatePartner' : 'relation.deceasedToOther.direct';
    return t(`wren.people.${pastKey}`, { ...names, relation: formatRelation(t, key) });
  }
  if (key) return t(`wren.people.relation.${pair}.direct`, { ...names, relation: formatRelation(t, key) });

  const steps = loadRelationChain(context.database, reference.id, person.id)?.map(({ step }) => step);
  if (!steps) return t('wren.people.tooDistant');
  if (steps.length === 0 && isFromAsker) return t('wren.people.unconnected.fromAsker', names);
  if (steps.length === 0) return t(`wren.people.unconnected.${isToAsker ? 'toAsker' : 'others'}`, names);
  if (steps.length > MAX_DESCRIBED_STEP_COUNT)
    return t(`wren.people.relation.${pair}.distant`, { ...names, stepCount: steps.length });
  return t(`wren.people.relation.${pair}.chain`, { ...names, relation: formatRelation(t, steps.join('.')) });
}

export const relationIntent: Intent = {
  forms: [
    `(how | in what way | is | are | am | was | if | whether) & [was | were] ${SINGLE_SUBJECT} [is | am | was] ${RELATED} [(to | with) ${OTHER}]`,
    `how (does | did | do) ${SINGLE_SUBJECT} come to be ${RELATED} to ${OTHER}`,
    `how (does | is) ${SINGLE_SUBJECT} (connect | link | tie in | fit in) (to | with) ${OTHER}`,
    `(what | which) (kind | sort | type) of (relative | relation) (is | was) ${SINGLE_SUBJECT} [{direction to} ${OTHER}]`,
    `${SINGLE_SUBJECT} [is] ${RELATED} to ${OTHER} how`,
    `[how | in what way] [are | was | were] ${SINGLE_SUBJECT} and ${OTHER} [are | were] (${RELATED} | ${RELATION} | relatives | family) [how]`,
    `[what [is]] ${RELATION} [is there | is] [between | of] ${SINGLE_SUBJECT} [(and | to | with) ${OTHER}]`,
    `what ${RELATION} (is | am | was | are) ${SINGLE_SUBJECT} {direction to} ${OTHER}`,
    `[what is] ${SINGLE_SUBJECT} [{other PERSON}] ${RELATION}`,
    `[what is] ${SINGLE_SUBJECT} ${RELATION} (to | with) ${OTHER}`,
    `(what | who) [is | am | was | does that make] ${SINGLE_SUBJECT} [is | was] {direction (to | in relation to)} ${OTHER}`,
    `${SINGLE_SUBJECT} (is | was) (what | who) [relation] {direction to} ${OTHER}`,
    'who [on earth] [is | was] [this] {subject PERSON} [is | was | person]',
    'tell (me | us) about {subject PERSON}',
    `how (does | do) ${SINGLE_SUBJECT} know ${OTHER}`,
    `what (would | does | do | should) ${OTHER} call ${SINGLE_SUBJECT}`,
    `(how | where) [does] ${SINGLE_SUBJECT} (fit | fits) [in | into]`,
    `(are | were | if | whether) ${SINGLE_SUBJECT} and ${OTHER} [are] ({kin KIN} | married)`,
    `(is | am) ${SINGLE_SUBJECT} married to ${OTHER}`,
    `(is | was | am | if | whether) ${SINGLE_SUBJECT} [is] {claim KIN} [or KIN]`,
    `(is | am | if | whether) ${SINGLE_SUBJECT} [is] [any] (relation | relative) (of | to) ${OTHER}`,
    `what (relation | relationship) (is | was) {subject PERSON}`,
    `${SINGLE_SUBJECT} (is | was) {claim KIN} (right | correct | is not (he | she)) $`,
    `${SINGLE_SUBJECT} and ${OTHER} are {kin KIN} (right | correct | are not they) $`,
    `{subject ${NAMED}} is ${OTHER} what`,
    `what does that make ${SINGLE_SUBJECT} and ${OTHER}`,
  ],
  modifiers: [
    IN_FAMILY,
    '[in | on] [family] tree | explain [to me] | describe | trace | to (each other | one another)',
  ],
  answer(question) {
    const pair = resolvePair(question);
    if (!pair) return undefined;
    const [person, reference] = pair;
    const others = pair.filter(({ id }) => id !== question.asker.personId);
    return {
      text: describeRelation(question, person, reference),
      link: createPersonLink(others[0] ?? person),
      personIds: listIds(others),
    };
  },
};
