import { defineEvent } from '../../jobs/definitions.js';

export type ClaimedGiftChange = 'claimedGiftEdited' | 'claimedGiftRemoved' | 'claimedGiftReceived' | 'giftThanked';

/** Something happened to a gift that `claimerId` has claimed. The gift may be gone, so the payload has its title. */
export const claimedGiftChanged = defineEvent<{
  kind: ClaimedGiftChange;
  claimerId: string;
  familyId: string;
  personId: string;
  title: string;
}>('wishList.claimedGiftChanged');
