import type { FastifyPluginAsync } from 'fastify';
import {
  bookingChanged,
  travellerLeft,
  travellersAdded,
  tripDatesChanged,
  tripItemSaved,
  tripRenamed,
} from '../services/trips/events.js';
import {
  notifyAddedTravellers,
  notifyBookingChange,
  notifyTravellerLeft,
  notifyTripDatesChange,
  notifyTripItemSaved,
  notifyTripRenamed,
} from '../services/trips/notifications.js';

const tripSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;

  jobs.subscribe(travellersAdded, 'notifyTravellers', (payload) => notifyAddedTravellers(context, payload));
  jobs.subscribe(travellerLeft, 'notifyTravellers', (payload) => notifyTravellerLeft(context, payload));
  jobs.subscribe(tripDatesChanged, 'notifyTravellers', (payload) => notifyTripDatesChange(context, payload));
  jobs.subscribe(tripItemSaved, 'notifyTravellers', (payload) => notifyTripItemSaved(context, payload));
  jobs.subscribe(tripRenamed, 'notifyTravellers', (payload) => notifyTripRenamed(context, payload));
  jobs.subscribe(bookingChanged, 'notifyTravellers', (payload) => notifyBookingChange(context, payload));
};

export default tripSubscribers;
