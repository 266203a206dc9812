import {
  createBookingReply,
  FOR_TRIP,
  getTravellerValues,
  isPlaceNamed,
  listBookings,
  type Booking,
} from '../bookings.js';
import { formatLocalTime } from '../formatting.js';
import { AUXILIARY, DATE, HOW_LONG_UNTIL, NAMED, SUBJECT, WHEN, WHO, YES_OR_NO } from '../language/grammar.js';
import { selectInPeriod } from '../language/periods.js';
import { hasSymbol, type Intent, type Question } from '../question.js';

const FLIGHT = '[{back return}] (flight | flights | plane)';
const ARRIVES = `{arrival (land | lands | landing | arrive | arrives | arriving | (touch | touches | touching) down | (get | gets | getting | come | comes | coming | fly | flies | flying | due) (in | here | there) | be (here | there | in town) | in town | (get | gets | getting) (to | into) town | (roll | rolls | rolling) in | (show | shows | turn | turns) up)}`;
const LEAVES =
  '((set | sets | setting | head | heads | heading) (off | out) | leave | leaves | leaving | depart | departs | departing | (take | takes | taking) off | (fly | flies | flying) [out])';
const PLACE = '(UNKNOWN | new | city)+';

/** True if `item` arrives at the origin of the traveller's first flight in `trip`. */
function isReturnFlight({ trip, item, personIds }: Booking, bookings: Booking[]): boolean {
  const first = bookings.find((other) => other.trip === trip && other.personIds.includes(personIds[0]!))!.item;
  const origins = [first.departureAirport, first.departureCity].filter(Boolean);
  return first !== item && (origins.includes(item.arrivalAirport) || origins.includes(item.arrivalCity));
}

function isAskedFor({ slots }: Question, booking: Booking, bookings: Booking[]): boolean {
  const { item } = booking;
  return (
    isPlaceNamed(slots.place, `${item.arrivalCity} ${item.arrivalAirport}`) &&
    isPlaceNamed(slots.origin, `${item.departureCity} ${item.departureAirport}`) &&
    (!(slots.back ?? slots.home) || isReturnFlight(booking, bookings))
  );
}

function describeLanding(question: Question, { item }: Booking, localEnd: string): string {
  const { t } = question;
  const { arrivalCity, arrivalAirport: airport } = item;
  const values = { destination: arrivalCity || airport, airport, date: formatLocalTime(question, localEnd) };
  if (arrivalCity && airport) return t('wren.bookings.landing.cityAndAirport', values);
  return t(values.destination ? 'wren.bookings.landing.destination' : 'wren.bookings.landing.time', values);
}

function describeDeparture(question: Question, booking: Booking): string {
  const { t, slots } = question;
  const { item } = booking;
  const values = {
    ...getTravellerValues(question, booking),
    origin: [item.departureCity, item.departureAirport].filter(Boolean).join(' '),
    date: formatLocalTime(question, item.localStart),
    flight: `${item.title} ${item.flightNumber}`.trim(),
  };
  const key = values.origin ? 'wren.bookings.leavesFrom' : 'wren.bookings.leaves';
  if (item.localEnd)
    return t(`${key}AndLands`, { ...values, landing: describeLanding(question, booking, item.localEnd) });
  return slots.arrival ? `${t(key, values)} ${t('wren.bookings.noLandingTime')}` : t(key, values);
}

function describeFlight(question: Question, booking: Booking): string {
  const { t, slots } = question;
  const { item } = booking;
  const asksOnlyForArrival =
    slots.arrival && !slots.airport && !hasSymbol(question, 'where', 'number', 'which', 'airline');
  if (!asksOnlyForArrival || !item.localEnd) return describeDeparture(question, booking);
  const destination = item.arrivalCity || item.arrivalAirport;
  return t(destination ? 'wren.bookings.landsIn' : 'wren.bookings.lands', {
    ...getTravellerValues(question, booking),
    destination,
    date: formatLocalTime(question, item.localEnd),
  });
}

/** Replies never include `confirmationCode`, whoever asks. */
export const flightsIntent: Intent = {
  forms: [
    `(${WHEN} | ${HOW_LONG_UNTIL}) & ${SUBJECT} [${FLIGHT}] ${AUXILIARY} (${ARRIVES} | ${LEAVES})`,
    `${WHEN} & ${FLIGHT} of {subject ${NAMED}} ${AUXILIARY} (${ARRIVES} | ${LEAVES})`,
    `${WHEN} & ${SUBJECT} ${FLIGHT} (go | goes)`,
    `(${WHEN} | ${HOW_LONG_UNTIL}) & ${SUBJECT} [flight | plane] ${AUXILIARY} {arrival ((get | gets | getting | come | comes | coming) (to | into | for) | reach | reaches)} ({place ${PLACE}} | ${FOR_TRIP})`,
    `${WHEN} (is | are) ${SUBJECT} {arrival (coming | expected)}`,
    `${WHEN} & ${SUBJECT} ${AUXILIARY} {home ([get | gets | getting | come | comes | coming | go | goes | going | head | heading | due | be] (back [home] | home) | return | returns | returning)}`,
    `(where | [at | into | from] (which | what) {airport airport}) & ${SUBJECT} [${FLIGHT}] ${AUXILIARY} ({arrival (land | lands | landing | arrive | arrives | arriving)} | ${LEAVES}) [in | into | to | at | from | out of]`,
    `${YES_OR_NO} ${SUBJECT} [${FLIGHT}] ${AUXILIARY} (${ARRIVES} | ${LEAVES}) & ${DATE}`,
    `${SUBJECT} ${FLIGHT} [{arrival (arrival | landing)} | departure] [number | details | info | information | time | times | timing | schedule]`,
    `${SUBJECT} ({arrival (arrival | landing | eta)} | departure) [time | date | details]`,
    `(${FLIGHT} (number | details | info | information | time | times) | {arrival (arrival | landing | eta)} [time]) [for | of] {subject ${NAMED}}`,
    `[on | with] (what | which) (flight | airline | plane) & ${SUBJECT} ${AUXILIARY} [flying | coming | arriving | taking | take | fly] [in] [on | with]`,
    `${WHEN} (should | do | shall | can) (i | we) [need to | have to] {arrival (pick | collect | fetch | get | meet)} [up] ${SUBJECT} [up] (from | at) airport`,
    `${WHEN} (should | do | shall) (i | we) [need to | have to] {arrival pick} [up] ${SUBJECT} [up]`,
    `${WHEN} (should | do | shall) (i | we) [need to | have to] {arrival be} at airport (for | to (get | meet | collect | pick up)) ${SUBJECT}`,
    `(${WHO} | ${WHEN} [does | is] everyone) ${AUXILIARY} {arrival (land | lands | landing | arrive | arrives | arriving | (fly | flies | flying) in)}`,
    `(number | time | times | details) (of | for) ${SUBJECT} ${FLIGHT}`,
    `${WHEN} (can | should | do) (i | we) {arrival expect} ${SUBJECT}`,
    `${WHEN} & ${SUBJECT} ${AUXILIARY} {arrival (need | needs)} (picking up | collecting | to be (picked up | collected))`,
    `{subject ${NAMED}} {arrival (landing | arriving)} (when | time)`,
    `${WHEN} & ${SUBJECT} [${FLIGHT}] ${AUXILIARY} (leave | leaves | leaving | depart | departs) {origin ${PLACE}}`,
    `${SUBJECT} (travel (plans | details | info) | itinerary)`,
    `(is | does | has) ${SUBJECT} (flying | (have | got | booked) flight [booked])`,
    `${WHEN} & (flight | flights | plane) ${AUXILIARY} (${ARRIVES} | ${LEAVES})`,
    `${WHEN} is ${SUBJECT} ${FLIGHT} {arrival due}`,
  ],
  modifiers: [
    FOR_TRIP,
    DATE,
    WHEN,
    `(in | into | at | to | for) {place ${PLACE}}`,
    `(from | out of) {origin ${PLACE}}`,
    '{home (back | home | back home)}',
    'what (is | are) | (at | to) airport | in $',
  ],
  answer(question) {
    const { plan, subject, period, arrival } = question.slots;
    // "Land in Lisbon" names the city and not the "Trip to Lisbon", so another reading has to answer it.
    const isCity =
      plan &&
      listBookings({ ...question, slots: { subject } }, 'flight')!.some(({ item }) =>
        isPlaceNamed(plan, item.arrivalCity),
      );
    const bookings = isCity ? undefined : listBookings(question, 'flight');
    if (!bookings) return undefined;
    const kind = (question.slots.back ?? question.slots.home) ? 'returnFlight' : 'flight';
    const askedBookings = selectInPeriod(
      bookings.filter((booking) => isAskedFor(question, booking, bookings)),
      period?.[0]?.period,
      ({ item }) => {
        const date = ((arrival && item.localEnd) || item.localStart).slice(0, 10);
        return { from: date, to: date };
      },
    );
    return createBookingReply(question, askedBookings, kind, (booking) => describeFlight(question, booking));
  },
};
