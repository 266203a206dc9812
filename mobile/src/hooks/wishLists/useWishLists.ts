import { invalidateOperations } from '../../api/queryClient';
import type { OperationId, RequestBody, Schemas } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import type { WriteOutcome } from '../../sync/writeQueue';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';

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

/** Returns a function that updates the list, or without `wishListId` creates one. */
export function useSaveWishList(
  wishListId: string | undefined,
): (body: RequestBody<'createWishList'>) => Promise<WriteOutcome> {
  const { familyId } = useMembership();
  const creation = useWrite('createWishList');
  const update = useWrite('updateWishList');
  return (body) =>
    wishListId
      ? update.submit({ path: { wishListId }, body }, { summary: body.title })
      : creation.submit({ path: { familyId }, body }, { summary: body.title });
}

export function useDeleteWishList(): (list: WishList) => Promise<unknown> {
  const write = useWrite('deleteWishList');
  return (list) => write.submit({ path: { wishListId: list.id } }, { summary: list.title });
}

/** Returns a function that updates the item, or without `wishItemId` adds one to the list. */
export function useSaveWishItem(
  wishListId: string,
  wishItemId: string | undefined,
): (gift: Omit<RequestBody<'createGiftIdea'>, 'personId'>, photo: MediaItem | null) => Promise<WriteOutcome> {
  const creation = useWrite('createWishItem');
  const update = useWrite('updateWishItem');
  return (gift, photo) => {
    const body = { ...gift, photoMediaId: photo?.id ?? null };
    const details = { summary: gift.title, media: [photo] };
    return wishItemId
      ? update.submit({ path: { wishItemId }, body }, details)
      : creation.submit({ path: { wishListId }, body }, details);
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
