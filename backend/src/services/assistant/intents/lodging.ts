import {
  createBookingReply,
  FOR_TRIP,
  getTravellerValues,
  isPlaceNamed,
  listBookings,
  type Booking,
} from '../bookings.js';
import { formatLocalTime } from '../formatting.js';
import { AUXILIARY, DATE, NAMED, SUBJECT, WHEN, WHO } from '../language/grammar.js';
import { isInPeriod } from '../plans.js';
import type { Intent, Question } from '../question.js';

const LODGING =
  '(hotel | motel | hostel | lodge | cabin | cottage | inn | resort | rental | lodging | lodgings | accommodation | accommodations | airbnb | digs)';
const WHERE = `(where | whereabouts | [at | in] (what | which) (${LODGING} | place))`;
const STAYS = `${AUXILIARY} (stay | stays | staying | sleep | sleeps | sleeping | stopping | kipping | bunking | spending night | lodging | crashing | booked [in | into] | put up | putting up)`;
const PLACE = `(UNKNOWN | new | city | place | ${LODGING})+`;

function isAskedFor({ slots }: Question, { item, trip }: Booking, flights: Booking[]): boolean {
  // Without an `address`, the `arrivalCity` of the trip's first flight is matched instead.
  const cities = item.address ? '' : (flights.find((flight) => flight.trip.id === trip.id)?.item.arrivalCity ?? '');
  const dates = { startDate: item.localStart.slice(0, 10), endDate: (item.localEnd ?? trip.endDate).slice(0, 10) };
  return (
    isInPeriod(dates, slots.period?.[0]?.period) &&
    isPlaceNamed(slots.place, `${item.title} ${item.address} ${trip.title} ${cities}`)
  );
}

function describeStay(question: Question, booking: Booking): string {
  const { title, address, localStart, localEnd } = booking.item;
  return question.t(localEnd ? 'wren.bookings.staysUntil' : 'wren.bookings.stays', {
    ...getTravellerValues(question, booking),
    place: [title, address].filter(Boolean).join(', '),
    start: formatLocalTime(question, localStart),
    end: localEnd ? formatLocalTime(question, localEnd) : '',
  });
}

/** Replies never include `confirmationCode`, whoever asks. */
export const lodgingIntent: Intent = {
  forms: [
    `(${WHERE} | how long) & ${SUBJECT} [all] ${STAYS}`,
    `${WHERE} & everyone ${STAYS}`,
    `(what | which) ${LODGING} [did | has] & ${SUBJECT} ${AUXILIARY} (at | in | book | booked | using)`,
    `[${WHERE} | what is] [(name | address) of] & ${SUBJECT} ${LODGING} [name | address | details | info | called]`,
    `${LODGING} (name | address | details | info) (for | of) {subject ${NAMED}}`,
    `[what is] (name | address) of (${LODGING} | place) [where | that] ${SUBJECT} ${STAYS}`,
    `${WHEN} & ${SUBJECT} ${AUXILIARY} (check | checks | checking) (in | out | into) [to | of] [his | her | their] [${LODGING}]`,
    `(is | are) ${SUBJECT} ${STAYS} (at | in) ${LODGING}`,
    `(is | are) ${SUBJECT} ${STAYS} (at | in) {place ${PLACE}}`,
    `${WHO} ${STAYS} (where | (at | in) {place ${PLACE}})`,
    `(has | does) ${SUBJECT} (got | have | booked) (${LODGING} | (somewhere | place) to stay) [booked]`,
    `${WHERE} (has | did | have) ${SUBJECT} (book | booked) [to stay]`,
    `^ (${LODGING} | sleeping arrangements) & ${FOR_TRIP}`,
  ],
  modifiers: [
    FOR_TRIP,
    DATE,
    '(at | in | for) $ | (staying | stay) (at | in) | [while] in town | (while | when) (he | she | they | we) (is | are | get | gets | come | comes | visit | visits | arrives | go) [here | there | visiting | away | in town]',
    'in {place UNKNOWN+}',
  ],
  answer(question) {
    const bookings = listBookings(question, 'lodging');
    if (!bookings) return undefined;
    const flights = listBookings(question, 'flight') ?? [];
    const askedBookings = bookings.filter((booking) => isAskedFor(question, booking, flights));
    return createBookingReply(question, askedBookings, 'lodging', (booking) => describeStay(question, booking));
  },
};
