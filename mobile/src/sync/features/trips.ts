import type { QueryDefinitions, WriteDefinitions } from '../types';

export const TRIP_WRITES = {
  createTrip: { type: 'trip', action: 'create', deletedBy: { operationId: 'deleteTrip', parameter: 'tripId' } },
  updateTrip: { type: 'trip', action: 'update' },
  deleteTrip: { type: 'trip', action: 'delete' },
  leaveTrip: { type: 'trip', action: 'update' },
  createTripItem: {
    type: 'tripItem',
    action: 'create',
    deletedBy: { operationId: 'deleteTripItem', parameter: 'tripItemId' },
  },
  updateTripItem: { type: 'tripItem', action: 'update' },
  deleteTripItem: { type: 'tripItem', action: 'delete' },
} satisfies WriteDefinitions;

export const TRIP_QUERIES = {
  getTrip: { follows: ['trip', 'tripItem'] },
  getTripItem: { follows: ['tripItem'], followsEvery: ['trip'] },
} satisfies QueryDefinitions;
