import type { RequestBody, Schemas } from '../../api/types';
import { applyAudienceEdit, applyListEdit } from '../../shared/listEdits.generated';
import { getDeviceTimeZone } from '../../utils/dates';
import { getDateRange } from '../../utils/schedule';
import { splitAudienceEdit, splitRemovals } from '../edits';
import { changeItem, editPhoto } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type Event = Schemas['Event'];
type EventChanges = RequestBody<'updateEvent'>;

/** A host is always a guest, so the removal of a co-host is sent with the removal of guests. */
function splitEventEdit(body: EventChanges): { narrowing: EventChanges; rest: EventChanges } {
  const guests = splitAudienceEdit(body, 'guestPersonIds');
  const hosts = splitRemovals(guests.rest, 'coHostIds');
  return { narrowing: { ...guests.narrowing, ...hosts.narrowing }, rest: hosts.rest };
}

export const EVENT_WRITES = {
  createEvent: {
    type: 'event',
    action: 'create',
    editedBy: 'updateEvent',
    deletedBy: { operationId: 'deleteEvent', parameter: 'eventId' },
  },
  updateEvent: {
    type: 'event',
    action: 'update',
    textFields: ['notes'],
    audience: { fields: ['audience', 'guestPersonIds', 'coHostIds'], split: splitEventEdit },
  },
  cancelEvent: { type: 'event', action: 'update' },
  deleteEvent: { type: 'event', action: 'delete' },
  setRsvp: { type: 'event', action: 'update', combine: (_earlier, later) => later },
} satisfies WriteDefinitions;

/** The phone cannot list the guests of the audience "all", so the known ones stay until the server answers. */
function editGuests(event: Event, write: ShownWrite, changes: EventChanges): Pick<Event, 'audience' | 'guests'> {
  const currentIds = event.guests.map(({ personId }) => personId);
  const edit = { audience: changes.audience, ids: changes.guestPersonIds };
  const { audience, ids } = applyAudienceEdit({ audience: event.audience, ids: currentIds }, edit, currentIds);
  const guestIds = audience === 'all' ? currentIds : applyListEdit(ids, { add: [write.personId] });
  const findGuest = (personId: string): Schemas['Guest'] =>
    event.guests.find((guest) => guest.personId === personId) ?? { personId, answer: 'none', setBy: null };
  return { audience, guests: guestIds.map(findGuest) };
}

function editEvent(event: Event, write: ShownWrite, changes: EventChanges): Event {
  const { base, coverMediaId, coHostIds, audience, guestPersonIds, ...fields } = changes;
  const edited = { ...event, ...fields };
  const hostIds = applyListEdit(event.hostIds, coHostIds);
  return {
    ...edited,
    ...getDateRange(edited, edited.timeZone),
    ...editGuests(event, write, { audience, guestPersonIds }),
    hostIds: hostIds.includes(write.accountId) ? hostIds : [write.accountId, ...hostIds],
    cover: editPhoto(write, coverMediaId, event.cover),
  };
}

export function buildEvent(write: ShownWrite<'createEvent'>): Event {
  const { body } = write.request;
  const defaults: Event = {
    id: write.createdId,
    title: body.title,
    place: '',
    notes: '',
    startsAt: body.startsAt,
    endsAt: body.endsAt,
    timeZone: getDeviceTimeZone(),
    isAllDay: false,
    startDate: '',
    endDate: '',
    cover: null,
    audience: 'all',
    creatorId: write.accountId,
    hostIds: [],
    guests: [{ personId: write.personId, answer: 'none', setBy: null }],
    guestIdsWithoutGuardian: [],
    isCancelled: false,
    isGiftExchange: false,
    budgetNote: '',
    drawDone: false,
    draw: null,
  };
  return write.response ?? editEvent(defaults, write, body);
}

function applyRsvp(event: Event, write: ShownWrite<'setRsvp'>): Event {
  const { personId } = write.request.path;
  const rsvp = { personId, ...write.request.body, setBy: personId === write.personId ? null : write.accountId };
  return { ...event, guests: event.guests.map((guest) => (guest.personId === personId ? rsvp : guest)) };
}

function applyToEvent(event: Event, write: ShownWrite): Event | undefined {
  switch (write.operationId) {
    case 'updateEvent':
      return write.response ?? editEvent(event, write, write.request.body);
    case 'setRsvp':
      return write.response ?? applyRsvp(event, write);
    case 'cancelEvent':
      return { ...event, isCancelled: true };
    case 'deleteEvent':
      return undefined;
    default:
      return event;
  }
}

export const EVENT_QUERIES = {
  getEvent: {
    follows: ['event'],
    followsEvery: ['person'],
    applyWrite: (event, write) => changeItem(event, write, applyToEvent),
    buildUnsentData: (write) => (write.operationId === 'createEvent' ? buildEvent(write) : undefined),
  },
} satisfies QueryDefinitions;
