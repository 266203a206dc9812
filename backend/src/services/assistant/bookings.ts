import { getTimestamp, HOUR_MS } from '../../clock.js';
import { listVisibleTripItems, type TripItemRow } from '../../db/repositories/tripItems.js';
import { formatList, getFirstName } from './formatting.js';
import { PLAN, TRIP_WORD } from './language/grammar.js';
import { listWords, type Token } from './language/tokens.js';
import { isTypoOf } from './language/typos.js';
import { splitWords } from './language/words.js';
import { listIds, loadDistinctNames, resolveSlot } from './people.js';
import { resolveTitle } from './planReferences.js';
import { createPlanLink, describeAudience, listUpcomingPlans, type Plan } from './plans.js';
import type { Question, Reply } from './question.js';

/** A flight or a stay, with those of its people whom the question is about. */
export interface Booking {
  trip: Plan;
  item: TripItemRow;
  personIds: string[];
}

export const FOR_TRIP = `[for | on | during | at | in | to] (${PLAN} | [our | this | his | her | their] {trip ${TRIP_WORD}})`;

const RECENT_HOURS = 6;
const MAX_LISTED_ITEM_COUNT = 6;

/** The bookings of the question’s trip and subject, by time and with past ones. Undefined if it names an event. */
export function listBookings(question: Question, kind: TripItemRow['kind']): Booking[] | undefined {
  const { context, asker, slots } = question;
  const tripCandidates = slots.plan?.[0]!.candidates!.filter(({ plan }) => plan.type === 'trip');
  if (tripCandidates?.length === 0) return undefined;
  // The period is that of the booking, and does not pick the trip.
  const namedPlan = tripCandidates && resolveTitle({ ...question, slots: { owner: slots.owner } }, tripCandidates);
  const subjectIds = listIds(resolveSlot(question));
  const trips = namedPlan ? [namedPlan] : listUpcomingPlans(question).filter(({ type }) => type === 'trip');
  return trips.flatMap((trip) =>
    listVisibleTripItems(context.database, { viewerId: asker.userId, tripId: trip.id })
      .filter((item) => item.kind === kind)
      .map((item) => {
        const personIds = JSON.parse(item.personIdsJson) as string[];
        return { trip, item, personIds: personIds.filter((id) => !slots.subject || subjectIds.includes(id)) };
      })
      .filter(({ personIds }) => personIds.length > 0),
  );
}

/** True if `place` has every word of `tokens`, and also without tokens. */
export function isPlaceNamed(tokens: Token[] | undefined, place: string): boolean {
  const placeWords = splitWords(place);
  return listWords(tokens).every((word) =>
    placeWords.some((placeWord) => word === placeWord || isTypoOf(word, placeWord)),
  );
}

/** "Tom lands" or "Tom and Ann land". */
export function formatClause(
  question: Question,
  { personIds }: Booking,
  singularVerb: string,
  pluralVerb: string,
): string {
  return `${formatList([...loadDistinctNames(question, personIds).values()])} ${personIds.length === 1 ? singularVerb : pluralVerb}`;
}

/** Lists the bookings that are still ahead in the nearest trip. `noun` names what is missing when there is none. */
export function createBookingReply(
  question: Question,
  bookings: Booking[],
  noun: string,
  describe: (booking: Booking) => string,
): Reply {
  const { context, slots } = question;
  const cutoff = getTimestamp(context.clock, -RECENT_HOURS * HOUR_MS);
  const upcoming = bookings.filter(({ item }) => (item.endsAt ?? item.startsAt) >= cutoff);
  const trip = upcoming[0]?.trip;
  const tripBookings = upcoming.filter((booking) => booking.trip === trip);
  const listed = tripBookings.slice(0, MAX_LISTED_ITEM_COUNT);
  const people = resolveSlot(question);
  const missingPeople = people.filter(({ id }) => !upcoming.some(({ personIds }) => personIds.includes(id)));

  const lines = listed.map(describe);
  if (upcoming.length > listed.length)
    lines.push(tripBookings.length > listed.length ? 'The trip has the rest.' : 'A later trip has more.');
  if (!trip || missingPeople.length > 0) {
    const owner =
      missingPeople.length > 0 ? ` for ${formatList(missingPeople.map(({ name }) => getFirstName(name)))}` : '';
    const condition = (slots.period ?? slots.place ?? slots.origin ?? slots.plan) ? ' like that' : '';
    lines.push(`I don’t see ${noun}${condition}${owner} in the trips ${describeAudience(question)}.`);
  }
  return {
    text: lines.join('\n'),
    link: trip && createPlanLink(trip),
    sources: upcoming.length > 0 ? listed.map(({ item }) => ({ type: 'tripItem', id: item.id })) : undefined,
    personIds: listIds(people),
    planId: trip?.id,
  };
}
