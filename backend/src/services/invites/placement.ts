import type { Context } from '../../context.js';
import { insertInviteLink, takeInviteLinks, type LinkEnd } from '../../db/repositories/inviteParentLinks.js';
import { findInvite, type InviteRow } from '../../db/repositories/invites.js';
import type { InviteInput } from '../../schemas/invites.js';
import { createParentEdge, listRelativeEdges } from '../../shared/relativeEdges.js';
import { requireFamilyPerson } from '../families/members.js';
import { createRelationship } from '../people/relationships.js';
import { applyUnlessRefused } from '../writes/applyUnlessRefused.js';

function requireLinkEnd(context: Context, { inviterId, familyId }: InviteRow, id: string): LinkEnd {
  const other = findInvite(context.database, id);
  const isOwnInvite = other?.inviterId === inviterId && other.familyId === familyId && other.status === 'pending';
  if (isOwnInvite) return { personId: null, inviteId: id };
  return { personId: requireFamilyPerson(context, familyId, id).id, inviteId: null };
}

/** Replaces the further parents and children that the invitee gets. */
export function saveInviteLinks(
  context: Context,
  invite: InviteRow,
  { parentIds = [], childIds = [] }: InviteInput,
): void {
  const { database } = context;
  const invitee = { personId: null, inviteId: invite.id };
  takeInviteLinks(database, invite.id);
  for (const id of parentIds) insertInviteLink(database, requireLinkEnd(context, invite, id), invitee);
  for (const id of childIds) insertInviteLink(database, invitee, requireLinkEnd(context, invite, id));
}

/**
 * Adds the links of `invite` to `personId`. A link to another pending invite waits for that one, and a link that the
 * tree refuses by now is skipped.
 */
export function placeInvitee(context: Context, invite: InviteRow, personId: string): void {
  const { inviterId, familyId, relationType, relatedPersonId } = invite;
  const edges = relationType === 'self' ? [] : listRelativeEdges(relatedPersonId, personId, { relation: relationType });
  const resolveEnd = (end: LinkEnd): LinkEnd => (end.inviteId === invite.id ? { personId, inviteId: null } : end);
  for (const ends of takeInviteLinks(context.database, invite.id)) {
    const [parent, child] = [resolveEnd(ends[0]), resolveEnd(ends[1])];
    if (parent.personId && child.personId) edges.push(createParentEdge(parent.personId, child.personId));
    else insertInviteLink(context.database, parent, child);
  }
  for (const edge of edges) applyUnlessRefused(context, () => createRelationship(context, inviterId, familyId, edge));
}
