import type { RelationType } from '../../schemas/invites.js';
import { IS_INVITE_ADDRESSED_TO_VIEWER } from '../access/invites.js';
import type { Database } from '../database.js';

export interface InviteRow {
  id: string;
  familyId: string;
  inviterId: string;
  email: string | null;
  relationType: RelationType;
  relatedPersonId: string;
  relatedPersonName: string;
  status: 'pending' | 'accepted' | 'revoked';
  expiresAt: string;
}

const SELECT_INVITES = `SELECT id, family_id AS familyId, inviter_id AS inviterId, email, relation_type AS relationType,
  related_person_id AS relatedPersonId, (SELECT name FROM people WHERE people.id = related_person_id) AS relatedPersonName,
  status, expires_at AS expiresAt FROM invites`;

export function findInvite(database: Database, id: string): InviteRow | undefined {
  return database.get(`${SELECT_INVITES} WHERE id = :id`, { id });
}

export function findInviteByTokenHash(database: Database, tokenHash: string): InviteRow | undefined {
  return database.get(`${SELECT_INVITES} WHERE token_hash = :tokenHash`, { tokenHash });
}

export function listPendingInvitesBy(
  database: Database,
  parameters: { userId: string; familyId: string },
): InviteRow[] {
  return database.all(
    `${SELECT_INVITES} WHERE inviter_id = :userId AND family_id = :familyId AND status = 'pending' ORDER BY seq DESC`,
    parameters,
  );
}

export function listInvitesAddressedTo(database: Database, parameters: { viewerId: string; now: string }): InviteRow[] {
  return database.all(
    `${SELECT_INVITES} WHERE ${IS_INVITE_ADDRESSED_TO_VIEWER} AND expires_at > :now ORDER BY seq DESC`,
    parameters,
  );
}

export function insertInvite(database: Database, invite: InviteRow & { tokenHash: string; createdAt: string }): void {
  database.run(
    `INSERT INTO invites (id, family_id, inviter_id, email, token_hash, relation_type, related_person_id, status, expires_at, created_at)
     VALUES (:id, :familyId, :inviterId, :email, :tokenHash, :relationType, :relatedPersonId, :status, :expiresAt, :createdAt)`,
    invite,
  );
}

export function renewInvite(
  database: Database,
  parameters: { id: string; tokenHash: string; expiresAt: string },
): void {
  database.run('UPDATE invites SET token_hash = :tokenHash, expires_at = :expiresAt WHERE id = :id', parameters);
}

export function updateInvitePlacement(
  database: Database,
  invite: Pick<InviteRow, 'id' | 'relationType' | 'relatedPersonId'>,
): void {
  database.run(
    'UPDATE invites SET relation_type = :relationType, related_person_id = :relatedPersonId WHERE id = :id',
    invite,
  );
}

export function updateInviteStatus(database: Database, parameters: Pick<InviteRow, 'id' | 'status'>): void {
  database.run('UPDATE invites SET status = :status WHERE id = :id', parameters);
}

export function revokePendingInvitesBy(database: Database, parameters: { userId: string; familyId: string }): void {
  database.run(
    `UPDATE invites SET status = 'revoked' WHERE inviter_id = :userId AND family_id = :familyId AND status = 'pending'`,
    parameters,
  );
}

export function listPendingInvitesTo(database: Database, parameters: { email: string; familyId: string }): InviteRow[] {
  return database.all(
    `${SELECT_INVITES} WHERE email = :email AND family_id = :familyId AND status = 'pending'`,
    parameters,
  );
}

export function listPendingInvitesAbout(database: Database, personId: string): InviteRow[] {
  return database.all(`${SELECT_INVITES} WHERE related_person_id = :personId AND status = 'pending'`, { personId });
}

/** True if a pending invite gives `personId` to its invitee. */
export function hasPendingHandover(database: Database, personId: string): boolean {
  return listPendingInvitesAbout(database, personId).some(
    (invite) => invite.relationType === 'self' && invite.relatedPersonId === personId,
  );
}
