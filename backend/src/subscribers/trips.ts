import type { FastifyPluginAsync } from 'fastify';
import { travellerLeft, travellersAdded, tripDatesChanged, tripItemSaved } from '../services/trips/events.js';
import {
  notifyAddedTravellers,
  notifyTravellerLeft,
  notifyTripDatesChange,
  notifyTripItemSaved,
} from '../services/trips/notifications.js';

const tripSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;

  jobs.subscribe(travellersAdded, 'notifyTravellers', (payload) => notifyAddedTravellers(context, payload));
  jobs.subscribe(travellerLeft, 'notifyTravellers', (payload) => notifyTravellerLeft(context, payload));
  jobs.subscribe(tripDatesChanged, 'notifyTravellers', (payload) => notifyTripDatesChange(context, payload));
  jobs.subscribe(tripItemSaved, 'notifyTravellers', (payload) => notifyTripItemSaved(context, payload));
};

export default tripSubscribers;
