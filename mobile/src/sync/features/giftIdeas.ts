import type { ApiRequest, Schemas } from '../../api/types';
import { addItem, changeItems, replaceItems } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type GiftIdea = Schemas['GiftIdea'];
type ClaimedGift = Schemas['ClaimedGift'];

export const GIFT_IDEA_WRITES = {
  createGiftIdea: {
    type: 'giftIdea',
    action: 'create',
    editedBy: 'updateGiftIdea',
    deletedBy: { operationId: 'deleteGiftIdea', parameter: 'giftIdeaId' },
  },
  updateGiftIdea: { type: 'giftIdea', action: 'update', textFields: ['note'] },
  setGiftIdeaGiven: { type: 'giftIdea', action: 'update', combine: (_earlier, later) => later },
  deleteGiftIdea: { type: 'giftIdea', action: 'delete' },
} satisfies WriteDefinitions;

function buildGiftIdea(write: ShownWrite<'createGiftIdea'>): GiftIdea {
  const defaults = { link: null, priceCents: null, note: '', claim: 'available', isGiven: false } as const;
  return write.response ?? { ...defaults, ...write.request.body, id: write.createdId, authorPersonId: write.personId };
}

function applyToGift<Gift extends GiftIdea | ClaimedGift>(gift: Gift, write: ShownWrite): Gift | undefined {
  switch (write.operationId) {
    case 'updateGiftIdea': {
      const { base, ...fields } = write.request.body;
      return { ...gift, ...fields };
    }
    case 'setGiftIdeaGiven':
      return { ...gift, ['isGiven' in gift ? 'isGiven' : 'isReceived']: write.request.body.isGiven };
    case 'deleteGiftIdea':
      return undefined;
    default:
      return gift;
  }
}

function applyToIdeas(
  list: { items: GiftIdea[] },
  write: ShownWrite,
  { query }: ApiRequest<'listGiftIdeas'>,
): { items: GiftIdea[] } {
  const isAdded = write.operationId === 'createGiftIdea' && write.request.body.personId === query.personId;
  const ideas = isAdded
    ? addItem(list.items, buildGiftIdea(write), 'first')
    : changeItems(list.items, write, applyToGift);
  return replaceItems(list, ideas);
}

export const GIFT_IDEA_QUERIES = {
  listGiftIdeas: { follows: ['giftIdea'], applyWrite: applyToIdeas },
  listClaimedGifts: {
    follows: ['wishList', 'wishItem', 'giftIdea'],
    applyWrite: (list, write) => replaceItems(list, changeItems(list.items, write, applyToGift)),
  },
} satisfies QueryDefinitions;
