import type { QueryDefinitions, WriteDefinitions } from '../types';

export const EVENT_WRITES = {
  createEvent: { type: 'event', action: 'create', deletedBy: { operationId: 'deleteEvent', parameter: 'eventId' } },
  updateEvent: { type: 'event', action: 'update' },
  cancelEvent: { type: 'event', action: 'update' },
  deleteEvent: { type: 'event', action: 'delete' },
  setRsvp: { type: 'event', action: 'update' },
} satisfies WriteDefinitions;

export const EVENT_QUERIES = {
  getEvent: { follows: ['event'] },
} satisfies QueryDefinitions;
