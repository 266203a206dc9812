import { eventInputSchema, type RsvpAnswer } from '../../../src/schemas/events.js';
import { toInstantInZone } from '../../../src/services/calendar/dates.js';
import { setMonthPhoto } from '../../../src/services/calendar/monthPhotos.js';
import { createEvent } from '../../../src/services/events/planning.js';
import { setRsvp } from '../../../src/services/events/rsvps.js';
import { runDraw } from '../../../src/services/giftDraws/giftDraws.js';
import { revealMatch } from '../../../src/services/giftDraws/reveal.js';
import type { DevUser } from '../../users.js';
import { DEMO_TIME_ZONE, type DemoSeed } from '../demo.js';

const seedEvents: DemoSeed = async ({ context, familyId, members, profileIds, today, uploadPhoto, runInPast }) => {
  const { emma, daniel, helen, walter, claire, tom, marcus } = members;

  function addEvent(host: DevUser, daysFromToday: number, hour: number, details: object): string {
    const date = today.add({ days: daysFromToday }).toString();
    const startsAt = toInstantInZone(date, DEMO_TIME_ZONE, hour);
    const endsAt = toInstantInZone(date, DEMO_TIME_ZONE, hour + 3);
    return createEvent(context, host.userId, familyId, eventInputSchema.parse({ startsAt, endsAt, ...details })).id;
  }

  function addRsvp(eventId: string, guest: DevUser, answer: RsvpAnswer, personId = guest.personId): void {
    setRsvp(context, guest.userId, { eventId, personId }, answer);
  }

  const dinnerCoverId = await uploadPhoto(emma, 'holiday-dinner-table');
  const cakeCoverId = await uploadPhoto(claire, 'birthday-cake-sprinkles');
  const mediaId = await uploadPhoto(emma, 'family-of-four-in-park');

  const exchangeId = await runInPast(9 * 24, () => {
    setMonthPhoto(context, emma.userId, familyId, { month: today.toPlainYearMonth().toString(), mediaId });
    addEvent(helen, -1, 12, { title: 'Soup and cards', place: 'Helen and Walter’s house' });
    addEvent(daniel, 33, 10, { title: 'Lily’s spring recital', place: 'Maple Street School' });

    const surpriseId = addEvent(claire, 6, 17, {
      title: 'Surprise dinner for Dad',
      place: 'The Boathouse',
      notes: 'Please be there by 4:45. Mum is bringing him “for a walk”.',
      coverMediaId: cakeCoverId,
      audience: 'selected',
      guestPersonIds: [emma, daniel, helen, tom, marcus].map((guest) => guest.personId),
    });
    [claire, helen, marcus].forEach((guest) => addRsvp(surpriseId, guest, 'yes'));

    const eventId = addEvent(emma, 13, 18, {
      title: 'Family gift exchange',
      place: 'Helen and Walter’s house',
      notes: 'Bring one wrapped gift and something for the table.',
      coverMediaId: dinnerCoverId,
      coHostIds: [helen.userId],
      isGiftExchange: true,
      budgetNote: 'up to $30',
    });
    [emma, helen, claire, daniel].forEach((guest) => addRsvp(eventId, guest, 'yes'));
    addRsvp(eventId, helen, 'yes', walter.personId);
    addRsvp(eventId, emma, 'yes', profileIds.lily);
    addRsvp(eventId, tom, 'maybe');
    return eventId;
  });

  await runInPast(30, () => {
    runDraw(context, emma.userId, exchangeId, { arePartnersExcluded: true, excludedPersonIds: [] });
    revealMatch(context, claire.userId, exchangeId);
  });
};

export default seedEvents;
