import type { PersonRow } from '../../../db/repositories/people.js';
import { formatList, formatRelation } from '../../../i18n/formats.js';
import { getCalledName } from '../../../shared/names.js';
import { createPersonLink } from '../formatting.js';
import { NAMED, SINGLE_SUBJECT, WHO } from '../language/grammar.js';
import { getRole, listIds, listRelatives, resolveOneOfSlot, resolveOwner } from '../people.js';
import { hasSymbol, type Intent, type Question } from '../question.js';

const INVERSE_KEYS: Record<string, string> = {
  parent: 'child',
  child: 'parent',
  grandparent: 'grandchild',
  grandchild: 'grandparent',
  sibling: 'sibling',
  partner: 'partner',
  cousin: 'cousin',
};

/** Whose relatives the question asks for, and which. In "Tom’s parents" the subject holds both. */
function parseRequest(question: Question): { person: PersonRow; keys: string[]; isGendered?: boolean } | undefined {
  const { slots, substitute } = question;
  const fixedKey = (slots.partner && 'partner') ?? (slots.parent && 'parent');
  if (fixedKey) return { person: resolveOneOfSlot(question)!, keys: [fixedKey] };

  const bareKinTokens = slots.kin ?? slots.inverse ?? slots.only;
  const mention = (bareKinTokens ?? slots.subject)![0]!.mention!;
  const term = mention.kinTerms.at(-1);
  if (slots.listed && !term?.isPlural) return undefined;
  // "Hi Mum" is a greeting.
  if (!term || (slots.alone && mention.isBare && !term.isPlural)) return undefined;
  if (!bareKinTokens)
    return { ...term, person: substitute ? resolveOneOfSlot(question)! : resolveOwner(question, mention) };
  if (!mention.isBare || mention.kinTerms.length > 1) return undefined;
  if (slots.kin) return { ...term, person: resolveOneOfSlot(question)! };
  const key = slots.only ? term.keys[0] === 'child' && 'sibling' : INVERSE_KEYS[term.keys[0]!];
  return key ? { person: resolveOneOfSlot(question)!, keys: [key] } : undefined;
}

export const relativesIntent: Intent = {
  forms: [
    `(${WHO} | name | what [is | are | was | were] (name | names) of | (name | names) of) & [was | were] {subject KIN} [was | were]`,
    '[what [is | are | was | were]] {subject KIN} (name | names | called | named)',
    '^ (list | show | tell | give | me | us | all | of | wren | hi | hey | ok | so | good morning | can | could | you)* {alone {subject KIN}}',
    `(does | do | did | has | have | if | whether) ${SINGLE_SUBJECT} (have | has | got | had | has got) [any] {kin KIN}`,
    `(how many | what | which | who are) {kin KIN} [does | do | did | has | have] ${SINGLE_SUBJECT} (have | has | got | had)`,
    `${SINGLE_SUBJECT} (has | have | got | have got) (how many | any) {kin KIN}`,
    `[any] {kin KIN} (for | of) ${SINGLE_SUBJECT}`,
    `(whose | who is) {inverse (KIN | PERSON)} (is | was) ${SINGLE_SUBJECT}`,
    `who (is | was) ${SINGLE_SUBJECT} {inverse KIN} (of | to)`,
    `${SINGLE_SUBJECT} (is | was) ({inverse KIN} of (who | whom)) `,
    `${SINGLE_SUBJECT} (is | was) whose {inverse KIN}`,
    `(is | was | am) ${SINGLE_SUBJECT} only {only KIN}`,
    `[to] ${WHO} [was | did] & ${SINGLE_SUBJECT} [is | was] {partner (married | marry)} [to]`,
    `${WHO} [is | was] {partner married} [to] {subject ${NAMED}}`,
    `(is | if | whether) ${SINGLE_SUBJECT} [is] {partner married}`,
    `(${WHO} | names of) [are] {sharer PERSON} and {subject KIN}`,
    `(${WHO} | names of) & {subject KIN} and {sharer ${NAMED}}`,
    `(how many {kin KIN} do ${SINGLE_SUBJECT} and {sharer (${NAMED} | i)} have | do ${SINGLE_SUBJECT} and {sharer (${NAMED} | i)} have [any] {kin KIN})`,
    `who {parent (raised | brought up)} ${SINGLE_SUBJECT}`,
    `(how many | number of) {kin KIN} (for | of) ${SINGLE_SUBJECT}`,
    `how many {subject KIN} [are there]`,
    `(has | have) ${SINGLE_SUBJECT} any {kin KIN}`,
    `tell (me | us) about {listed {subject KIN}}`,
  ],
  modifiers: [
    'all [of] | in [family] tree',
    '[and] (who are they | what are (they called | their names))',
    '[now] in total | altogether | now | list of',
    'of (his | her | their | my) own',
  ],
  answer(question) {
    const { t } = question;
    const request = parseRequest(question);
    if (!request) return undefined;
    const { person, keys, isGendered } = request;
    const relatives = listRelatives(question, person, { keys });
    // "Will and May’s parents" has an answer only if the two have the same ones.
    const sharer = resolveOneOfSlot(question, 'sharer');
    if (
      sharer &&
      listIds(listRelatives(question, sharer, { keys }))
        .sort()
        .join() !== listIds(relatives).sort().join()
    )
      return undefined;
    const name = getCalledName(person);
    const relation = formatRelation(
      t,
      keys[0]!,
      keys[0] === 'partner' ? Math.max(1, relatives.length) : relatives.length,
    );
    if (relatives.length === 0)
      return {
        text: t(`wren.people.noRelatives.${getRole(question, person)}`, { relation, name }),
        link: createPersonLink(person),
        personIds: [person.id],
      };

    if (isGendered && keys[0] !== 'partner') question.caveats.add(t('wren.people.noGender'));
    const owner = sharer ? 'pair' : getRole(question, person);
    const isSingle = relatives.length === 1;
    // A death ends a partnership; a parent or a sibling stays one.
    const isLatePartner = (relative: PersonRow): boolean => keys[0] === 'partner' && Boolean(relative.isDeceased);
    const isPast = (keys[0] === 'partner' && person.isDeceased) || relatives.every((relative) => relative.isDeceased);
    const form = !isSingle && hasSymbol(question, 'many') ? 'counted' : isPast ? 'past' : 'list';
    return {
      text: t(`wren.people.relatives.${owner}.${form}`, {
        name,
        names: sharer ? formatList(t, [name, getCalledName(sharer)].sort()) : name,
        count: relatives.length,
        relation,
        relatives: formatList(
          t,
          relatives.map((relative) =>
            !isPast && isLatePartner(relative) ? t('wren.people.latePartner', { name: relative.name }) : relative.name,
          ),
        ),
      }),
      link: createPersonLink(isSingle ? relatives[0]! : person),
      personIds: listIds(relatives),
    };
  },
};
