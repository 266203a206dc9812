import { listWishItems } from '../../../db/repositories/wishItems.js';
import { listVisibleWishLists } from '../../../db/repositories/wishLists.js';
import { formatList } from '../formatting.js';
import { matchesAny } from '../language/words.js';
import { formatOwner, requireSubjects } from '../people.js';
import type { Intent } from '../question.js';

const MAX_LISTED_ITEM_COUNT = 10;

const ASKS_FOR_WISHES = [
  /\b(wishlist|wishes|wishing|wished|registry)\b|\bon (PERSON|KIN|my|his|her|their) (s )?(\w+ )?list\b|\b(PERSON|KIN) (s )?((birthday|christmas|xmas|holiday) )?list\b/,
  /\b(what|anything|something) (\w+ ){0,2}(PERSON|KIN|he|she|they) (really )?(want|wants|wish|need|needs|hoping|hope|after|asking for|asked for|ask for)\b(?! to\b)/,
  /\b(PERSON|KIN|he|she|they) (want|wants|need|needs|asked for|ask for) (anything|something)\b/,
  /\bwhat (\w+ ){0,3}(would (PERSON|KIN|he|she|they) (like|love|enjoy)|(PERSON|KIN) (would|might) (like|love|want))\b(?! to\b)/,
  /\b(get|buy|give|getting|buying|shopping) (for )?(PERSON|KIN|him|her|them)\b(?! (from|at|to)\b)/,
  /\b(gifts?|presents?) (\w+ ){0,3}(for|does|would) (PERSON|KIN|him|her|them|he|she)\b|\b(PERSON|KIN) (s )?(birthday )?(gifts?|presents?)\b(?! (exchange|swap))/,
];

/** Reads items only: no claim and no gift idea, so the reply is the same for the owner and for everyone else. */
export const answerWishList: Intent = (question) => {
  if (!matchesAny(ASKS_FOR_WISHES, question.template)) return undefined;
  const { context, asker } = question;
  const [person] = requireSubjects({
    ...question,
    otherWords: question.otherWords.filter((word) => !/^(christmas|xmas|holiday)$/.test(word)),
  });
  const owner = formatOwner(question, person);
  const lists = listVisibleWishLists(context.database, { viewerId: asker.userId, personId: person.id }).filter(
    (list) => list.itemCount > 0,
  );
  const [firstList] = lists;
  if (!firstList)
    return { text: `I don’t see anything on ${owner.replace(/^Your$/, 'your')} wish list yet.`, personId: person.id };

  const titles = lists.flatMap((list) =>
    listWishItems(context.database, list.id)
      .filter((item) => !item.isReceived)
      .map((item) => item.title),
  );
  const remainingCount = titles.length - MAX_LISTED_ITEM_COUNT;
  const listedTitles = [
    ...titles.slice(0, MAX_LISTED_ITEM_COUNT).map((title) => `“${title}”`),
    ...(remainingCount > 0 ? [`${remainingCount} more`] : []),
  ];
  return {
    text: `${owner} wish ${lists.length === 1 ? 'list has' : 'lists have'} ${formatList(listedTitles)}.`,
    link: { target: { type: 'wishList', id: firstList.id }, title: firstList.title },
    sources: lists.map(({ id }) => ({ type: 'wishList', id })),
    personId: person.id,
  };
};
