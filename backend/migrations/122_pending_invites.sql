-- Lists a member's pending invites without reading their accepted and revoked ones.
DROP INDEX invites_by_inviter;
CREATE INDEX invites_by_inviter ON invites (inviter_id, family_id, status);
