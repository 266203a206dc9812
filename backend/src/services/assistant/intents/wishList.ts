import type { PersonRow } from '../../../db/repositories/people.js';
import { listWishItems } from '../../../db/repositories/wishItems.js';
import { listVisibleWishLists } from '../../../db/repositories/wishLists.js';
import { formatList } from '../../../i18n/formats.js';
import { getCalledName } from '../../../shared/names.js';
import { NAMED, RELATIVE, SUBJECT } from '../language/grammar.js';
import { getRole, listIds, resolveSlot } from '../people.js';
import type { Intent, Question, Reply } from '../question.js';

const MAX_LISTED_ITEM_COUNT = 10;

const OCCASION = '(birthday | christmas | holiday | holidays | hanukkah | graduation | anniversary | retirement)';
const LIST = `[${OCCASION}] (wishlist | wishlists | list | lists | registry | want list)`;
const GIFT = `[good | nice | perfect | best] [${OCCASION}] (gift | gifts | present | presents)`;
const WANTS = `(want | wants | wanting | wish | wishes | wishing | need | needs | fancy | (hoping | hope | wish | wishes | wishing | wished | asking | asked | ask) for)`;
const BUY = '(get | buy | give | gift | pick up | be (getting | buying))';

/** Reads items only: no claim and no gift idea, so the reply is the same for the owner and for everyone else. */
function describeWishes(question: Question, person: PersonRow): Reply {
  const { context, t, asker } = question;
  const role = getRole(question, person);
  const name = getCalledName(person);
  const lists = listVisibleWishLists(context.database, { viewerId: asker.userId, personId: person.id }).filter(
    (list) => list.itemCount > 0,
  );
  const [firstList] = lists;
  if (!firstList) return { text: t(`wren.wishLists.${role}.empty`, { name }) };

  const titles = lists.flatMap((list) =>
    listWishItems(context.database, list.id)
      .filter((item) => !item.isReceived)
      .map((item) => item.title),
  );
  const remainingCount = titles.length - MAX_LISTED_ITEM_COUNT;
  const listedTitles = [
    ...titles.slice(0, MAX_LISTED_ITEM_COUNT).map((text) => t('formats.quotation', { text })),
    ...(remainingCount > 0 ? [t('wren.wishLists.moreItems', { count: remainingCount })] : []),
  ];
  return {
    text: t(`wren.wishLists.${role}.items`, { name, count: lists.length, items: formatList(t, listedTitles) }),
    link: { target: { type: 'wishList', id: firstList.id }, title: firstList.title },
    sources: lists.map(({ id }) => ({ type: 'wishList', id })),
  };
}

export const wishListIntent: Intent = {
  forms: [
    `[on | in] ${SUBJECT} (${LIST} | [${OCCASION}] wishes)`,
    `[on | in] (wishlist | wishlists) [for | of] {subject ${NAMED}}`,
    `[what | anything] [has | have | does | did] ${SUBJECT} [has] (put | got | have | has | added | add | listed | made | make | done | written | write | created | started | set up | shared | posted) [anything] [down] [on | to | in] [his | her | their | my] ${LIST}`,
    `(what | which | anything | something) [${GIFT} | things | (kind | sort) of (things | ${GIFT})] [is it] [that] [do you (think | reckon)] [does | do | is | are | has | have] ${RELATIVE} [has | is | are] [been] (${WANTS} | after | (hoping | hope | wants | want) to (get | receive) | eyeing | got (his | her | their) eye on)`,
    `[i [would]] (want | need | like) to ${BUY} (${RELATIVE} (something | ${GIFT}) | something for ${RELATIVE}) & (ideas | suggestions)`,
    `(does | has | is | did | if) ${RELATIVE} [has] ${WANTS} (anything | something) [special | specific]`,
    `(what | anything | something) [${GIFT}] [do you (think | reckon)] (would | might) ${RELATIVE} (like | love | want | enjoy | appreciate)`,
    `(what | anything | something) [${GIFT}] [do you (think | reckon)] ${RELATIVE} (would | might) (like | love | want | enjoy | appreciate)`,
    `(what | which) [${GIFT}] [do you (think | reckon)] ((should | can | could | shall | do | might) (i | we) | (i | we) (should | can | could) | do you (suggest | recommend) (i | we) | to) ${BUY} [for | to] ${RELATIVE}`,
    `[what (is | would be | would make)] (${GIFT} [idea | ideas | suggestions | inspiration] | (ideas | idea | suggestions) (for | on) ${GIFT}) (for | to ${BUY}) ${RELATIVE}`,
    `{subject ${NAMED}} ${GIFT} (idea | ideas | suggestions) | ${GIFT} (idea | ideas) {subject ${NAMED}}`,
    `help [me] (find | pick | choose | buy) ${GIFT} for ${RELATIVE}`,
    `would ${RELATIVE} like anything`,
    `[i am] (shopping | buying) for ${RELATIVE} & (ideas | suggestions)`,
    `[i] (need | want) [to (buy | get | find)] ${GIFT} for ${RELATIVE}`,
    `(ideas | suggestions) for ${RELATIVE} ${OCCASION} (gift | present)`,
    `what did ${RELATIVE} ((ask | wish) for | say (he | she | they) (wanted | wants | want))`,
    `what did ${RELATIVE} want for [his | her | their] ${OCCASION}`,
    `(has | did) ${RELATIVE} (said | say | mention | mentioned) what (he | she | they) (wants | want | would like | wanted)`,
    `(something | anything) (to ${BUY} | (i | we) (can | could) ${BUY}) [for] ${RELATIVE}`,
    `(ideas | suggestions) for ${RELATIVE} for [his | her] ${OCCASION}`,
    `(what | which) ${GIFT} would (suit | please) ${RELATIVE}`,
    `help [me] (shop | shopping) for ${RELATIVE}`,
    `what would make ${RELATIVE} happy for (his | her) ${OCCASION}`,
  ],
  modifiers: [
    `[for] [his | her | their | this] [upcoming | next] ${OCCASION} | for (his | her | their) ORDINAL [birthday] | as ${GIFT} | this year | these days | at moment | [right] now`,
    'what | if | whether | anything | there | any | some | (things | items | stuff | everything) | yet | good | go through | look at | (what is | tell me what is) | open | pull up | (ideas | idea | suggestions | hints) [on | for | about | as to] | suggest | recommend',
  ],
  answer(question) {
    const people = resolveSlot(question);
    const replies = people.map((person) => describeWishes(question, person));
    return {
      text: replies.map(({ text }) => text).join('\n'),
      link: replies.find(({ link }) => link)?.link,
      sources: replies.flatMap(({ sources = [] }) => sources),
      personIds: listIds(people),
    };
  },
};
