import type { ProfileOffer } from '../../schemas/people.js';
import { IS_PROFILE_OFFER_VISIBLE } from '../access/people.js';
import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';

export type ProfileOfferRow = Omit<ProfileOffer, 'photo'> & { personId: string };

const SELECT_VISIBLE_OFFERS = `SELECT id, person_id AS personId, name, called_name AS calledName, birth_date AS birthDate,
  death_date AS deathDate, bio FROM profile_offers WHERE ${IS_PROFILE_OFFER_VISIBLE}`;

export function listVisibleOffers(
  database: Database,
  parameters: { viewerId: string; personId: string; rowLimit: number },
): ProfileOfferRow[] {
  return database.all(`${SELECT_VISIBLE_OFFERS} AND person_id = :personId ORDER BY seq ${LIMIT_CLAUSE}`, parameters);
}

export function findVisibleOffer(
  database: Database,
  parameters: { viewerId: string; id: string },
): ProfileOfferRow | undefined {
  return database.get(`${SELECT_VISIBLE_OFFERS} AND id = :id`, parameters);
}

export function insertOffer(database: Database, offer: ProfileOfferRow): void {
  database.run(
    `INSERT INTO profile_offers (id, person_id, name, called_name, birth_date, death_date, bio)
     VALUES (:id, :personId, :name, :calledName, :birthDate, :deathDate, :bio)`,
    offer,
  );
}

export function deleteOffer(database: Database, id: string): void {
  database.run('DELETE FROM profile_offers WHERE id = :id', { id });
}
