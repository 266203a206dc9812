import type { Context } from '../../context.js';
import { filterViewers } from '../../db/access/index.js';
import {
  listHostIds,
  listSelectedGuestIds,
  replaceGuests,
  replaceHosts,
  type EventRow,
  type GuestRow,
} from '../../db/repositories/events.js';
import { listMemberIds, listMembers } from '../../db/repositories/families.js';
import { findPerson } from '../../db/repositories/people.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { EventChanges } from '../../schemas/events.js';
import { applyAudienceEdit, applyListEdit, type ListEdit } from '../../shared/listEdits.js';
import { listRepresentativeIds, requireFamilyPerson, requireMemberIds } from '../families/members.js';
import { assertListWithinLimit } from '../writes/listEdits.js';
import { loadGuests } from './eventAccess.js';

/** Stores the edited hosts, of whom `userId` is always one. Returns the added user ids. */
export function saveHosts(context: Context, userId: string, event: EventRow, edit: ListEdit | undefined): string[] {
  const { database } = context;
  const previousIds = listHostIds(database, event.id);
  const memberIds = listMemberIds(database, event.familyId);
  const hostIds = [...new Set([userId, ...applyListEdit(previousIds, edit)])];
  const addedIds = hostIds.filter((id) => !previousIds.includes(id));
  requireMemberIds(context, event.familyId, addedIds);
  assertListWithinLimit('coHostIds', hostIds.slice(1), LIMITS.selectedPeopleCount);
  if (previousIds.some((id) => id === event.creatorId && memberIds.includes(id) && !hostIds.includes(id))) {
    throw new ApiError(403, 'CREATOR_MUST_HOST', `coHostIds omits "${event.creatorId}", who created the event.`);
  }
  replaceHosts(database, event.id, hostIds);
  return addedIds;
}

/** Stores the edited guests, which include the hosts. Returns the resulting audience. */
export function saveGuests(
  context: Context,
  event: EventRow,
  { audience: editedAudience, guestPersonIds }: Pick<EventChanges, 'audience' | 'guestPersonIds'>,
): EventRow['audience'] {
  const { database } = context;
  const { audience, ids } = applyAudienceEdit(
    { audience: event.audience, ids: listSelectedGuestIds(database, event.id) },
    { audience: editedAudience, ids: guestPersonIds },
    loadGuests(context, event).map(({ personId }) => personId),
  );
  if (Array.isArray(guestPersonIds)) ids.forEach((id) => requireFamilyPerson(context, event.familyId, id));
  // An id in `add` whose Person was deleted is dropped and not refused, so that it cannot make a narrowing fail.
  const guestIds = ids.filter((id) => findPerson(database, id)?.familyId === event.familyId);
  const hostIds = listHostIds(database, event.id);
  const hosts = listMembers(database, event.familyId).filter(({ userId }) => hostIds.includes(userId));
  replaceGuests(database, event.id, audience === 'all' ? [] : [...hosts.map(({ personId }) => personId), ...guestIds]);
  return audience;
}

/** The users who can see `eventId` and represent one of `guests`. */
export function listGuestViewerIds(context: Context, eventId: string, guests: GuestRow[]): string[] {
  const userIds = guests.flatMap(({ userId, personId }) => userId ?? listRepresentativeIds(context, personId));
  return filterViewers(context.database, [...new Set(userIds)], { type: 'event', id: eventId });
}
