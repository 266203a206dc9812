import type { Context } from '../../context.js';
import { listHiddenUserIds } from '../../db/repositories/blocks.js';
import { listHostIds, type GuestRow } from '../../db/repositories/events.js';
import type { Event, Guest } from '../../schemas/events.js';
import { presentDraw } from './presentDraw.js';
import { loadMedia } from '../media/attachments.js';
import { listAttendeeIdsWithoutGuardian, loadGuests, requireVisibleEvent } from './eventAccess.js';

/** Reports the answer of a guest in `hiddenUserIds` as "none", because omitting the guest would reveal the block. */
function presentGuest({ personId, userId, answer, setBy }: GuestRow, hiddenUserIds: string[]): Guest {
  const isOwnAnswer = setBy === userId;
  const isSetterBlocked = setBy !== null && hiddenUserIds.includes(setBy);
  return {
    personId,
    answer: isOwnAnswer && isSetterBlocked ? 'none' : answer,
    setBy: isOwnAnswer || isSetterBlocked ? null : setBy,
  };
}

export function getEvent(context: Context, userId: string, eventId: string): Event {
  const event = requireVisibleEvent(context, userId, eventId);
  const hiddenUserIds = listHiddenUserIds(context.database, userId);
  const draw = event.isGiftExchange ? presentDraw(context, userId, eventId) : null;
  const hostIds = listHostIds(context.database, eventId);
  const guests = loadGuests(context, event);
  const canDraw = Boolean(event.isGiftExchange) && hostIds.includes(userId);
  return {
    ...event,
    isAllDay: Boolean(event.isAllDay),
    isCancelled: Boolean(event.isCancelled),
    isGiftExchange: Boolean(event.isGiftExchange),
    cover: loadMedia(context, { type: 'event', id: eventId })[0] ?? null,
    hostIds,
    guests: guests.map((guest) => presentGuest(guest, hiddenUserIds)),
    guestIdsWithoutGuardian: canDraw ? listAttendeeIdsWithoutGuardian(context, guests) : [],
    drawDone: draw !== null,
    draw,
  };
}
