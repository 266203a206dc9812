import type { ApiRequest, RequestBody, Schemas } from '../../api/types';
import { applyListEdit } from '../../shared/listEdits.generated';
import { addItem, changeItem, changeItems, editPhoto, replaceItems } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type WishList = Schemas['WishList'];
type Summary = Schemas['WishListSummary'];
type WishItem = Schemas['WishItem'];

export const WISH_LIST_WRITES = {
  createWishList: {
    type: 'wishList',
    action: 'create',
    editedBy: 'updateWishList',
    deletedBy: { operationId: 'deleteWishList', parameter: 'wishListId' },
  },
  updateWishList: { type: 'wishList', action: 'update' },
  deleteWishList: { type: 'wishList', action: 'delete' },
  reorderWishItems: { type: 'wishList', action: 'update', combine: (_earlier, later) => later },
  createWishItem: {
    type: 'wishItem',
    action: 'create',
    editedBy: 'updateWishItem',
    deletedBy: { operationId: 'deleteWishItem', parameter: 'wishItemId' },
  },
  updateWishItem: { type: 'wishItem', action: 'update', textFields: ['note'] },
  setWishItemReceived: { type: 'wishItem', action: 'update' },
  sendThanks: { type: 'wishItem', action: 'update' },
  deleteWishItem: { type: 'wishItem', action: 'delete' },
} satisfies WriteDefinitions;

function buildWishItem(write: ShownWrite<'createWishItem'>): WishItem {
  const { photoMediaId, ...fields } = write.request.body;
  const defaults = { id: write.createdId, link: null, priceCents: null, note: '', isReceived: false, thankedAt: null };
  return write.response ?? { ...defaults, ...fields, photo: editPhoto(write, photoMediaId, null) };
}

/** Spreads `write.response` over `item`, because the response has no `claim`. */
function applyToWishItem(item: WishItem, write: ShownWrite): WishItem | undefined {
  switch (write.operationId) {
    case 'updateWishItem': {
      const { base, photoMediaId, ...fields } = write.request.body;
      return { ...item, ...fields, photo: editPhoto(write, photoMediaId, item.photo), ...write.response };
    }
    case 'setWishItemReceived': {
      const { isReceived } = write.request.body;
      return { ...item, isReceived, thankedAt: isReceived ? item.thankedAt : null };
    }
    case 'sendThanks':
      return { ...item, isReceived: true, thankedAt: write.createdAt };
    case 'deleteWishItem':
      return undefined;
    default:
      return item;
  }
}

/** The title of a newly chosen event is empty until the server has answered. */
function editSummary<List extends Summary>(list: List, { eventId, ...fields }: RequestBody<'updateWishList'>): List {
  if (eventId === undefined || eventId === list.event?.id) return { ...list, ...fields };
  return { ...list, ...fields, event: eventId === null ? null : { id: eventId, title: '' } };
}

function buildWishList(write: ShownWrite<'createWishList'>): WishList {
  const { personId = write.personId, ...fields } = write.request.body;
  const defaults = {
    id: write.createdId,
    personId,
    title: '',
    isForBirthday: false,
    event: null,
    occasion: '',
    itemCount: 0,
  };
  const role = personId === write.personId ? 'owner' : 'guardian';
  return write.response ?? { ...editSummary<Summary>(defaults, fields), role, items: [] };
}

function applyToSummary<List extends Summary>(list: List, write: ShownWrite): List | undefined {
  switch (write.operationId) {
    case 'updateWishList':
      return editSummary(list, write.request.body);
    case 'createWishItem':
      // Once the write has been sent, `itemCount` may include it.
      return write.isUnconfirmed || write.response ? list : { ...list, itemCount: list.itemCount + 1 };
    case 'deleteWishList':
      return undefined;
    default:
      return list;
  }
}

function applyToItems({ id, role, items }: WishList, write: ShownWrite): WishItem[] {
  if (write.operationId === 'createWishItem' && write.request.path.wishListId === id) {
    return addItem<WishItem>(
      items,
      { ...buildWishItem(write), ...(role !== 'owner' && { claim: 'available' }) },
      'last',
    );
  }
  if (write.operationId === 'reorderWishItems' && write.request.path.wishListId === id) {
    const orderedIds = applyListEdit(
      items.map((item) => item.id),
      { order: write.request.body.wishItemIds },
    );
    return [...items].sort((first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id));
  }
  return changeItems<WishItem>(items, write, applyToWishItem);
}

function applyToSummaries(
  lists: { items: Summary[] },
  write: ShownWrite,
  { query }: ApiRequest<'listWishLists'>,
): { items: Summary[] } {
  if (write.operationId !== 'createWishList')
    return replaceItems(lists, changeItems(lists.items, write, applyToSummary));
  const list = buildWishList(write);
  const isListed = list.personId === (query?.personId ?? write.personId);
  return isListed ? replaceItems(lists, addItem(lists.items, list, 'first')) : lists;
}

export const WISH_LIST_QUERIES = {
  listWishLists: { follows: ['wishList', 'wishItem'], followsEvery: ['event'], applyWrite: applyToSummaries },
  getWishList: {
    follows: ['wishList', 'wishItem'],
    followsEvery: ['event'],
    applyWrite: (list, write) => changeItem(replaceItems(list, applyToItems(list, write)), write, applyToSummary),
    buildUnsentData: (write) => (write.operationId === 'createWishList' ? buildWishList(write) : undefined),
  },
} satisfies QueryDefinitions;
