import type { GiftInput } from '../../schemas/wishLists.js';
import { isOwnPerson } from '../access/conditions.js';
import { IS_GIFT_IDEA_VISIBLE, IS_WISH_LIST_VISIBLE } from '../access/wishLists.js';
import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';

/** A reference to a claimable row. */
export interface Gift {
  type: 'wishItem' | 'giftIdea';
  id: string;
}

export interface ClaimedGiftRow extends GiftInput {
  id: string;
  personId: string;
  wishListId: string | null;
  isReceived: number;
  thanksMessage: string | null;
}

/** Claimers by the id of the wish item or gift idea. */
export function listClaimers(database: Database, giftIds: string[]): Map<string, string> {
  const rows = database.all<{ giftId: string; claimerId: string }>(
    `SELECT value AS giftId, claimer_id AS claimerId FROM json_each(:giftIds)
     CROSS JOIN gift_claims ON wish_item_id = value OR gift_idea_id = value`,
    { giftIds: JSON.stringify(giftIds) },
  );
  return new Map(rows.map(({ giftId, claimerId }) => [giftId, claimerId]));
}

export function insertClaim(database: Database, claim: Gift & { familyId: string; claimerId: string }): void {
  database.run(
    `INSERT INTO gift_claims (wish_item_id, gift_idea_id, family_id, claimer_id)
     VALUES (iif(:type = 'wishItem', :id, NULL), iif(:type = 'giftIdea', :id, NULL), :familyId, :claimerId)`,
    claim,
  );
}

export function deleteClaim(database: Database, claim: { id: string; claimerId: string }): void {
  database.run(
    'DELETE FROM gift_claims WHERE (wish_item_id = :id OR gift_idea_id = :id) AND claimer_id = :claimerId',
    claim,
  );
}

export function updateClaimGiven(database: Database, claim: { giftIdeaId: string; isGiven: number }): void {
  database.run('UPDATE gift_claims SET is_given = :isGiven WHERE gift_idea_id = :giftIdeaId', claim);
}

/** Returns the gifts whose claims it deleted. */
export function deleteClaimsOfMember(database: Database, member: { userId: string; familyId: string }): Gift[] {
  return database.all(
    `DELETE FROM gift_claims WHERE claimer_id = :userId AND family_id = :familyId
     RETURNING iif(gift_idea_id IS NULL, 'wishItem', 'giftIdea') AS type, coalesce(wish_item_id, gift_idea_id) AS id`,
    member,
  );
}

/** The viewer's own claims, the newest first. */
export function listVisibleClaimedGifts(
  database: Database,
  parameters: { viewerId: string; familyId: string; rowLimit: number },
): ClaimedGiftRow[] {
  return database.all(
    `SELECT coalesce(wish_items.id, gift_ideas.id) AS id, wish_lists.id AS wishListId,
       coalesce(wish_lists.person_id, gift_ideas.person_id) AS personId,
       coalesce(wish_items.title, gift_ideas.title) AS title, coalesce(wish_items.link, gift_ideas.link) AS link,
       coalesce(wish_items.price_cents, gift_ideas.price_cents) AS priceCents,
       coalesce(wish_items.note, gift_ideas.note) AS note, coalesce(is_received, is_given) AS isReceived,
       iif(thanked_at IS NULL, NULL, thanks_message) AS thanksMessage
     FROM gift_claims
     LEFT JOIN wish_items ON wish_items.id = wish_item_id
     LEFT JOIN wish_lists ON wish_lists.id = wish_items.wish_list_id
     LEFT JOIN gift_ideas ON gift_ideas.id = gift_idea_id
     WHERE claimer_id = :viewerId AND gift_claims.family_id = :familyId
       AND iif(gift_idea_id IS NULL,
         ${IS_WISH_LIST_VISIBLE} AND NOT ${isOwnPerson('wish_lists.person_id')}, ${IS_GIFT_IDEA_VISIBLE})
     ORDER BY gift_claims.seq DESC ${LIMIT_CLAUSE}`,
    parameters,
  );
}
