import { tripInputSchema, tripItemInputSchema } from '../../../src/schemas/trips.js';
import { createTripItem } from '../../../src/services/trips/tripItems.js';
import { createTrip } from '../../../src/services/trips/trips.js';
import type { DevUser } from '../../users.js';
import { DEMO_TIME_ZONE, type DemoSeed } from '../demo.js';

const LAKE_TIME_ZONE = 'America/Edmonton';
const DAYS_UNTIL_TRIP = 8;

const OUTBOUND_FLIGHT = {
  kind: 'flight',
  departureAirport: 'YYZ',
  departureCity: 'Toronto',
  arrivalAirport: 'YYC',
  arrivalCity: 'Calgary',
  startTimeZone: DEMO_TIME_ZONE,
  endTimeZone: LAKE_TIME_ZONE,
};

const RETURN_FLIGHT = {
  kind: 'flight',
  departureAirport: 'YYC',
  departureCity: 'Calgary',
  arrivalAirport: 'YYZ',
  arrivalCity: 'Toronto',
  endTimeZone: DEMO_TIME_ZONE,
};

const seedTrips: DemoSeed = async ({ context, familyId, members, profileIds, today, uploadPhoto, runInPast }) => {
  const { emma, daniel, helen, tom } = members;
  const firstDay = today.add({ days: DAYS_UNTIL_TRIP });
  const householdIds = [emma.personId, daniel.personId, profileIds.lily, profileIds.noah];
  const getLocalTime = (dayIndex: number, time: string): string =>
    `${firstDay.add({ days: dayIndex }).toString()}T${time}`;

  const tripInput = tripInputSchema.parse({
    title: 'Lake week',
    startDate: firstDay.toString(),
    endDate: firstDay.add({ days: 3 }).toString(),
    coverMediaId: await uploadPhoto(emma, 'mountain-lake'),
    travellerPersonIds: [
      emma.personId,
      daniel.personId,
      helen.personId,
      tom.personId,
      profileIds.lily,
      profileIds.noah,
    ],
  });
  const trip = await runInPast(12 * 24, () => createTrip(context, emma.userId, familyId, tripInput));

  function addItem(author: DevUser, details: object): void {
    const input = tripItemInputSchema.parse({ startTimeZone: LAKE_TIME_ZONE, ...details });
    createTripItem(context, author.userId, trip.id, input);
  }

  await runInPast(11 * 24, () => {
    addItem(emma, {
      ...OUTBOUND_FLIGHT,
      personIds: [...householdIds, helen.personId],
      title: 'WestJet',
      flightNumber: 'WS 657',
      localStart: getLocalTime(0, '09:30'),
      localEnd: getLocalTime(0, '11:50'),
      confirmationCode: 'HT4K9B',
    });
    addItem(emma, {
      ...RETURN_FLIGHT,
      personIds: [...householdIds, helen.personId],
      title: 'WestJet',
      flightNumber: 'WS 662',
      localStart: getLocalTime(3, '15:45'),
      localEnd: getLocalTime(3, '21:35'),
      confirmationCode: 'HT4K9B',
    });
    addItem(emma, {
      kind: 'lodging',
      personIds: [...householdIds, helen.personId],
      title: 'Pine Cabin',
      address: '14 Lakeshore Trail, Lake Louise',
      localStart: getLocalTime(0, '15:00'),
      localEnd: getLocalTime(3, '11:00'),
      confirmationCode: 'PINE-2041',
      detail: 'The key is in the box by the woodpile.',
    });
    addItem(tom, {
      kind: 'lodging',
      title: 'Larch Lodge',
      address: '2 Village Road, Lake Louise',
      localStart: getLocalTime(0, '16:00'),
      localEnd: getLocalTime(3, '10:00'),
    });
    addItem(emma, { kind: 'activity', title: 'Dinner by the fire', localStart: getLocalTime(0, '19:00') });
    addItem(emma, {
      kind: 'activity',
      title: 'Walk around the lake',
      localStart: getLocalTime(1, '10:00'),
      detail: 'Bring boots and a flask.',
    });
    addItem(emma, { kind: 'activity', title: 'Gondola to the summit', localStart: getLocalTime(2, '11:00') });
  });

  await runInPast(5, () =>
    addItem(tom, {
      ...OUTBOUND_FLIGHT,
      title: 'Air Canada',
      flightNumber: 'AC 139',
      localStart: getLocalTime(0, '08:10'),
      localEnd: getLocalTime(0, '10:35'),
      confirmationCode: 'QX7P2L',
      detail: 'Seat 14A. I’ll wait by the rental cars.',
    }),
  );
};

export default seedTrips;
