import type { QueryDefinitions, WriteDefinitions } from '../types';

export const WISH_LIST_WRITES = {
  createWishList: {
    type: 'wishList',
    action: 'create',
    deletedBy: { operationId: 'deleteWishList', parameter: 'wishListId' },
  },
  updateWishList: { type: 'wishList', action: 'update' },
  deleteWishList: { type: 'wishList', action: 'delete' },
  reorderWishItems: { type: 'wishList', action: 'update' },
  createWishItem: {
    type: 'wishItem',
    action: 'create',
    deletedBy: { operationId: 'deleteWishItem', parameter: 'wishItemId' },
  },
  updateWishItem: { type: 'wishItem', action: 'update' },
  setWishItemReceived: { type: 'wishItem', action: 'update' },
  sendThanks: { type: 'wishItem', action: 'update' },
  deleteWishItem: { type: 'wishItem', action: 'delete' },
  createGiftIdea: {
    type: 'giftIdea',
    action: 'create',
    deletedBy: { operationId: 'deleteGiftIdea', parameter: 'giftIdeaId' },
  },
  updateGiftIdea: { type: 'giftIdea', action: 'update' },
  deleteGiftIdea: { type: 'giftIdea', action: 'delete' },
} satisfies WriteDefinitions;

export const WISH_LIST_QUERIES = {
  listWishLists: { follows: ['wishList', 'wishItem'] },
  getWishList: { follows: ['wishList', 'wishItem'] },
  listGiftIdeas: { follows: ['giftIdea'] },
  listClaimedGifts: { follows: ['wishList', 'wishItem', 'giftIdea'] },
} satisfies QueryDefinitions;
