import { getTimestamp, HOUR_MS } from '../../../clock.js';
import { findPerson } from '../../../db/repositories/people.js';
import { listVisibleTripItems, type TripItemRow } from '../../../db/repositories/tripItems.js';
import { formatList, formatLocalTime, getFirstName } from '../formatting.js';
import { splitWords } from '../language/words.js';
import { createUnknownPersonError, resolveSubjects } from '../people.js';
import { createPlanLink, describeAudience, findNamedPlan, listUpcomingPlans, type Plan } from '../plans.js';
import type { Intent, Question } from '../question.js';

const ASKS_FOR_ARRIVAL =
  /\b(lands?|landing|landed|arriv\w+|eta|touch(es|ing)? down|(get|gets|getting|come|comes|coming|due|fly|flies|flying) (in|into|here|there|back|home)|(when|time) (\w+ ){0,3}(PERSON|KIN|he|she) (get|gets|getting) to|reach(es)?|be (here|there|back|home|in town)|pick (\w+ )?up)\b/;
const ASKS_FOR_FLIGHT = /\b(flights?|fly|flies|flying|plane|airline|airport|depart\w*|(takes?|taking) off|takeoff)\b/;
const ASKS_FOR_DEPARTURE =
  /\b(leaves?|leaving|depart\w*|(takes?|taking) off|takeoff|(fly|flies|flying) out|return\w*)\b/;
const ASKS_FOR_LODGING =
  /\b(stay|stays|staying|sleep|sleeps(?! (until|till|til|to|before))|sleeping|hotel|motel|lodging|accommodations?|airbnb|crashing|(check|checks|checking) (in|out|into)|checkin|checkout|booked)\b/;
const RECENT_HOURS = 6;
const MAX_LISTED_ITEM_COUNT = 6;

interface Booking {
  trip: Plan;
  item: TripItemRow;
  personIds: string[];
}

function listBookings(question: Question, trips: Plan[]): Booking[] {
  const { context, asker } = question;
  const cutoff = getTimestamp(context.clock, -RECENT_HOURS * HOUR_MS);
  return trips.flatMap((trip) =>
    listVisibleTripItems(context.database, { viewerId: asker.userId, tripId: trip.id })
      .filter((item) => (item.endsAt ?? item.startsAt) >= cutoff)
      .map((item) => ({ trip, item, personIds: JSON.parse(item.personIdsJson) as string[] })),
  );
}

function describeBooking(question: Question, { item, personIds }: Booking, isArrivalOnly: boolean): string {
  const names = formatList(
    personIds.map((id) => getFirstName(findPerson(question.context.database, id)?.name ?? 'Someone')),
  );
  const conjugate = (singular: string, plural: string): string =>
    `${names} ${personIds.length === 1 ? singular : plural}`;
  if (item.kind === 'lodging') {
    const dates = `from ${formatLocalTime(question, item.localStart)}${item.localEnd ? ` to ${formatLocalTime(question, item.localEnd)}` : ''}`;
    return `${conjugate('is', 'are')} staying at ${[item.title, item.address].filter(Boolean).join(', ')}, ${dates}.`;
  }
  const destination = item.arrivalCity || item.arrivalAirport;
  const arrival =
    item.localEnd && `${destination && `in ${destination} `}on ${formatLocalTime(question, item.localEnd)}`;
  if (arrival && isArrivalOnly) return `${conjugate('lands', 'land')} ${arrival}.`;
  const origin = [item.departureCity, item.departureAirport].filter(Boolean).join(' ');
  const departure = `${origin && `${origin} `}on ${formatLocalTime(question, item.localStart)}`;
  const landing = arrival
    ? `, landing ${arrival}${item.arrivalCity && item.arrivalAirport && ` (${item.arrivalAirport})`}`
    : '';
  return `${conjugate('leaves', 'leave')} ${departure} on ${`${item.title} ${item.flightNumber}`.trim()}${landing}.`;
}

/** Never a confirmation code, even among travellers. */
export const answerTravel: Intent = (question) => {
  const { template, mentions, otherWords } = question;
  const asksForArrival =
    ASKS_FOR_ARRIVAL.test(template) && !/^(will|is|are|who will|who is going)\b.*\bbe there\b/.test(template);
  const asksForDeparture =
    ASKS_FOR_DEPARTURE.test(template) && (mentions.length > 0 || /\b(he|she|they|my)\b/.test(template));
  const asksForFlight = ASKS_FOR_FLIGHT.test(template);
  const kinds = [
    ...(asksForArrival || asksForDeparture || asksForFlight ? ['flight'] : []),
    ...(ASKS_FOR_LODGING.test(template) ? ['lodging'] : []),
  ];
  if (kinds.length === 0) return undefined;

  const plans = listUpcomingPlans(question);
  const namedPlan = findNamedPlan(question, plans);
  if (namedPlan?.type === 'event' && !asksForFlight && mentions.length === 0) return undefined;
  const trips = namedPlan?.type === 'trip' ? [namedPlan] : plans.filter((plan) => plan.type === 'trip');
  const allBookings = listBookings(question, trips).filter(({ item }) => kinds.includes(item.kind));
  const placeWords = allBookings.flatMap(({ trip, item }) =>
    splitWords(`${trip.title} ${item.arrivalCity} ${item.departureCity}`),
  );
  const unknownWords = otherWords.filter((word) => !placeWords.includes(word));
  const people = resolveSubjects({ ...question, otherWords: unknownWords });
  if (people.length === 0 && unknownWords.length > 0) throw createUnknownPersonError();

  const subjectIds = people.map(({ id }) => id);
  const bookings = allBookings
    .map((booking) => ({
      ...booking,
      personIds: booking.personIds.filter((id) => subjectIds.length === 0 || subjectIds.includes(id)),
    }))
    .filter(({ personIds }) => personIds.length > 0);
  const trip = bookings[0]?.trip;
  if (!trip) {
    const owner = people.length > 0 ? ` for ${formatList(people.map(({ name }) => getFirstName(name)))}` : '';
    const subject = kinds[0] === 'flight' ? 'an upcoming flight' : 'a place to stay';
    return {
      text: `I don’t see ${subject}${owner} in the trips ${describeAudience(question)}.`,
      personId: subjectIds[0],
    };
  }

  const listedBookings = bookings.filter((booking) => booking.trip === trip).slice(0, MAX_LISTED_ITEM_COUNT);
  const isArrivalOnly =
    asksForArrival && !asksForDeparture && !/\b(number|airline|airport|which flight|what flight)\b/.test(template);
  return {
    text: listedBookings.map((booking) => describeBooking(question, booking, isArrivalOnly)).join('\n'),
    link: createPlanLink(trip),
    sources: listedBookings.map(({ item }) => ({ type: 'tripItem', id: item.id })),
    personId: subjectIds[0],
  };
};
