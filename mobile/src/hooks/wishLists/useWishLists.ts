import { invalidateOperations } from '../../api/queryClient';
import type { OperationId, RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useEdit, useWrite } from '../useWrite';

type WishList = Schemas['WishList'];
type WishItem = Schemas['WishItem'];

const WISH_LIST_QUERIES: OperationId[] = ['listWishLists', 'getWishList', 'listClaimedGifts'];

export function useWishLists(personId: string): ApiQuery<'listWishLists'> {
  const { familyId } = useMembership();
  return useApiQuery('listWishLists', { path: { familyId }, query: { personId } }, { isAvailableOffline: true });
}

export function useWishList(wishListId: string): ApiQuery<'getWishList'> {
  return useApiQuery('getWishList', { path: { wishListId } }, { isAvailableOffline: true, staleTime: 0 });
}

export function useRefreshWishLists(): () => Promise<void> {
  const { queryClient } = useRuntime();
  return () => invalidateOperations(queryClient, [...WISH_LIST_QUERIES, 'listGiftIdeas']);
}

/** Returns a function that saves the changes to `initialBody`, or without `wishListId` creates a list. It resolves to the id. */
export function useSaveWishList(
  wishListId: string | undefined,
  initialBody: RequestBody<'createWishList'>,
): (body: RequestBody<'createWishList'>) => Promise<string> {
  const { familyId } = useMembership();
  const creation = useWrite('createWishList');
  const edit = useEdit('updateWishList', { wishListId: wishListId ?? '' }, initialBody);
  return async (body) => {
    const details = { summary: body.title };
    if (!wishListId) return (await creation.submit({ path: { familyId }, body }, details)).createdId;
    await edit.save(body, details);
    return wishListId;
  };
}

export function useDeleteWishList(): (list: WishList) => Promise<unknown> {
  const write = useWrite('deleteWishList');
  return (list) => write.submit({ path: { wishListId: list.id } }, { summary: list.title });
}

/** Returns a function that saves the changes to `initialBody`, or without `wishItemId` adds an item. It resolves to the id. */
export function useSaveWishItem(
  wishListId: string,
  wishItemId: string | undefined,
  initialBody: RequestBody<'createWishItem'>,
): (body: RequestBody<'createWishItem'>, photo: MediaItem | null) => Promise<string> {
  const creation = useWrite('createWishItem');
  const edit = useEdit('updateWishItem', { wishItemId: wishItemId ?? '' }, initialBody);
  return async (body, photo) => {
    const details = { summary: body.title, media: [photo] };
    if (!wishItemId) return (await creation.submit({ path: { wishListId }, body }, details)).createdId;
    await edit.save(body, details);
    return wishItemId;
  };
}

interface WishItemActions {
  moveItem(offset: -1 | 1): Promise<unknown>;
  setReceived(isReceived: boolean): Promise<unknown>;
  sendThanks(message: string): Promise<unknown>;
  deleteItem(): Promise<unknown>;
}

export function useWishItemActions(list: WishList, item: WishItem): WishItemActions {
  const reordering = useWrite('reorderWishItems');
  const receipt = useWrite('setWishItemReceived');
  const thanks = useWrite('sendThanks');
  const deletion = useWrite('deleteWishItem');
  const path = { wishItemId: item.id };
  const details = { summary: item.title };
  return {
    moveItem(offset) {
      const wishItemIds = list.items.map(({ id }) => id);
      const index = wishItemIds.indexOf(item.id);
      wishItemIds.splice(index, 1);
      wishItemIds.splice(index + offset, 0, item.id);
      return reordering.submit({ path: { wishListId: list.id }, body: { wishItemIds } }, details);
    },
    setReceived: (isReceived) => receipt.submit({ path, body: { isReceived } }, details),
    sendThanks: (message) => thanks.submit({ path, body: { message } }, details),
    deleteItem: () => deletion.submit({ path }, details),
  };
}
