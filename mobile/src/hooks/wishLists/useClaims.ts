import type { OperationId } from '../../api/types';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';

export type GiftType = 'wishItem' | 'giftIdea';

const CLAIM_QUERIES: OperationId[] = ['getWishList', 'listGiftIdeas', 'listClaimedGifts'];

export function useClaimedGifts(): ApiQuery<'listClaimedGifts'> {
  const { familyId } = useMembership();
  return useApiQuery('listClaimedGifts', { path: { familyId } }, { isAvailableOffline: true, staleTime: 0 });
}

/** A mutation instead of a queued write, because the result depends on the server's response. */
export function useClaim(
  type: GiftType,
  id: string,
): { setClaimed(isClaimed: boolean): Promise<unknown>; isPending: boolean } {
  const itemClaim = useApiMutation('claimWishItem', CLAIM_QUERIES);
  const itemRelease = useApiMutation('unclaimWishItem', CLAIM_QUERIES);
  const ideaClaim = useApiMutation('claimGiftIdea', CLAIM_QUERIES);
  const ideaRelease = useApiMutation('unclaimGiftIdea', CLAIM_QUERIES);
  return {
    setClaimed: (isClaimed) =>
      type === 'wishItem'
        ? (isClaimed ? itemClaim : itemRelease).mutateAsync({ path: { wishItemId: id } })
        : (isClaimed ? ideaClaim : ideaRelease).mutateAsync({ path: { giftIdeaId: id } }),
    isPending: [itemClaim, itemRelease, ideaClaim, ideaRelease].some((mutation) => mutation.isPending),
  };
}
