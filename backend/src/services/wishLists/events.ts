import { defineEvent } from '../../jobs/definitions.js';

export type ClaimedGiftChange = 'claimedGiftEdited' | 'claimedGiftRemoved' | 'claimedGiftReceived' | 'giftThanked';

/** A gift that `claimerId` claimed has changed. Its row may be deleted, so the payload includes `title`. */
export const claimedGiftChanged = defineEvent<{
  kind: ClaimedGiftChange;
  claimerId: string;
  familyId: string;
  personId: string;
  title: string;
}>('wishList.claimedGiftChanged');
