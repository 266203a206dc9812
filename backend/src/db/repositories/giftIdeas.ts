import type { GiftInput } from '../../schemas/wishLists.js';
import { IS_GIFT_IDEA_VISIBLE } from '../access/wishLists.js';
import type { Database } from '../database.js';

export interface GiftIdeaRow extends GiftInput {
  id: string;
  familyId: string;
  personId: string;
  authorId: string;
  authorPersonId: string;
  isGiven: number;
}

const SELECT_GIFT_IDEAS = `SELECT id, family_id AS familyId, person_id AS personId, author_id AS authorId,
  author_person_id AS authorPersonId, title, link, price_cents AS priceCents, note,
  EXISTS (SELECT 1 FROM gift_claims WHERE gift_idea_id = gift_ideas.id AND is_given) AS isGiven FROM gift_ideas`;

export function findVisibleGiftIdea(
  database: Database,
  parameters: { viewerId: string; id: string },
): GiftIdeaRow | undefined {
  return database.get(`${SELECT_GIFT_IDEAS} WHERE id = :id AND ${IS_GIFT_IDEA_VISIBLE}`, parameters);
}

export function listVisibleGiftIdeas(
  database: Database,
  parameters: { viewerId: string; personId: string },
): GiftIdeaRow[] {
  return database.all(
    `${SELECT_GIFT_IDEAS} WHERE person_id = :personId AND ${IS_GIFT_IDEA_VISIBLE} ORDER BY seq DESC`,
    parameters,
  );
}

export function insertGiftIdea(database: Database, idea: Omit<GiftIdeaRow, 'isGiven'> & { createdAt: string }): void {
  database.run(
    `INSERT INTO gift_ideas (id, family_id, person_id, author_id, author_person_id, title, link, price_cents, note, created_at)
     VALUES (:id, :familyId, :personId, :authorId, :authorPersonId, :title, :link, :priceCents, :note, :createdAt)`,
    idea,
  );
}

export function updateGiftIdeaDetails(database: Database, idea: GiftInput & { id: string }): void {
  database.run(
    'UPDATE gift_ideas SET title = :title, link = :link, price_cents = :priceCents, note = :note WHERE id = :id',
    idea,
  );
}

export function deleteGiftIdeaRow(database: Database, id: string): void {
  database.run('DELETE FROM gift_ideas WHERE id = :id', { id });
}
