import { getTimestamp, HOUR_MS } from '../../clock.js';
import { listVisibleTripItems, type TripItemRow } from '../../db/repositories/tripItems.js';
import { formatList } from '../../i18n/formats.js';
import { getCalledName } from '../../shared/names.js';
import { PLAN, TRIP_WORD } from './language/grammar.js';
import { listWords, type Token } from './language/tokens.js';
import { isTypoOf } from './language/typos.js';
import { splitWords } from './language/words.js';
import { listIds, loadDistinctNames, resolveSlot } from './people.js';
import { resolveTitle } from './planReferences.js';
import { createPlanLink, describeAudience, listUpcomingPlans, type Plan } from './plans.js';
import type { Question, Reply } from './question.js';

/** A flight or lodging item. `personIds` holds only the travellers who match the `subject` slot. */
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
  // `slots.period` filters bookings, so it is withheld from `resolveTitle`.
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

/** The interpolation values that name the people of `booking` and select the plural form. */
export function getTravellerValues(question: Question, { personIds }: Booking): { names: string; count: number } {
  return {
    names: formatList(question.t, [...loadDistinctNames(question, personIds).values()]),
    count: personIds.length,
  };
}

/** Lists the first trip's bookings that end after the cutoff. `kind` selects the sentence for a missing booking. */
export function createBookingReply(
  question: Question,
  bookings: Booking[],
  kind: 'flight' | 'returnFlight' | 'lodging',
  describe: (booking: Booking) => string,
): Reply {
  const { context, t, slots } = question;
  const cutoff = getTimestamp(context.clock, -RECENT_HOURS * HOUR_MS);
  const upcoming = bookings.filter(({ item }) => (item.endsAt ?? item.startsAt) >= cutoff);
  const trip = upcoming[0]?.trip;
  const tripBookings = upcoming.filter((booking) => booking.trip === trip);
  const listed = tripBookings.slice(0, MAX_LISTED_ITEM_COUNT);
  const people = resolveSlot(question);
  const missingPeople = people.filter(({ id }) => !upcoming.some(({ personIds }) => personIds.includes(id)));

  const lines = listed.map(describe);
  if (upcoming.length > listed.length)
    lines.push(t(tripBookings.length > listed.length ? 'wren.bookings.moreInTrip' : 'wren.bookings.moreInLaterTrip'));
  if (!trip || missingPeople.length > 0) {
    const filter = (slots.period ?? slots.place ?? slots.origin ?? slots.plan) ? 'matching' : 'any';
    const key = missingPeople.length > 0 ? (`${filter}ForPeople` as const) : filter;
    const names = formatList(t, missingPeople.map(getCalledName));
    lines.push(t(`wren.bookings.missing.${kind}.${key}`, { names, audience: describeAudience(question) }));
  }
  return {
    text: lines.join('\n'),
    link: trip && createPlanLink(trip),
    sources: upcoming.length > 0 ? listed.map(({ item }) => ({ type: 'tripItem', id: item.id })) : undefined,
    personIds: listIds(people),
    planId: trip?.id,
  };
}
