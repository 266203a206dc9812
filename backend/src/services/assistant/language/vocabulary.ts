function toWordSet(text: string): Set<string> {
  return new Set(text.trim().split(/\s+/));
}

export const MONTH_NAMES = [
  ...toWordSet('january february march april may june july august september october november december'),
];

/** Words that only hold a sentence together. */
const FUNCTION_WORDS = toWordSet(`
  a about anytime anywhere somewhere sometime actually after again ago all already also am an and any anybody anyone anything anyway anyways are around as at
  be been before being both but by can could currently dear did do does doing else ever everybody everyone exact exactly
  far for from got had has have having he hello her here hey hi him his how i if in into is it its just kindly let like
  lol many may maybe me might mine much must my myself no not now of off oh ok okay on once one ones or our out over
  please quick quickly really right s shall she should so some somebody someone something sorry still than thank thanks
  that the their them then there these they this those thx till til to too um until up us very was we well were what
  whats when whens where whereabouts whether which who whom whose why will with would wren yes yet you your
  during among current real full fun kind sort nearly almost roughly approximately precisely honestly quite few couple
  chance think guess reckon check curious find forget forgot give happen idea know list look name need recall remember remind see show tell
  want wanted wonder wondering`);

/** Words that ask for something. They are never the name of an event, nor a mistyped name. */
const REQUEST_WORDS = toWordSet(`
  address agenda ahead answer answered approaching arrival arrive arrives arriving attend attendance attendees attending
  away back begin begins born bring calendar celebrate celebrates celebrating expect expected expecting yeses closest come comes coming confirmed count date dates day
  days declined details due end ends event events parties fall falls finish finishes following function gathering gatherings get
  go goes going gonna guest guests happening happens head headcount held holding home horizon host hosting info information
  invite invitation invited join joining kick last later leave left line lined located location long make meet meeting month months nearest next
  occasion people place plan planned plans replied responded rsvp rsvpd rsvped rsvps said say schedule scheduled set showing soon
  soonest start starting starts supposed take takes taking thing things time today tomorrow tonight trip trips upcoming vacation
  venue wear week weekend weeks year years yesterday travelling traveling travel budget accepted turning
  age aged ages old older young younger turn turns turned birthday birthdays recent recently most missed miss
  monday tuesday wednesday thursday friday saturday sunday together seeing signed reply respond eta town takeoff
  family relative relatives member members person first
  airline airport book booked depart departs departure flight flights flies fly flying hotel land landing lands
  leaves leaving lodging number pick plane return returning returns sleep sleeps sleeping stay staying stays touch down
  accommodation accommodations gets getting
  buy gift gifts present presents wish wishes wishing wishlist wants asked asking hoping ideas good
  ask question questions prompt story stories suggest draft write wrote written message note card help happy nice short
  related relation relationship connected connection married between each other`);

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word);
}

export function isKnownWord(word: string): boolean {
  return FUNCTION_WORDS.has(word) || REQUEST_WORDS.has(word);
}

/** From 1 to 12, also for an abbreviation such as "sept". */
export function parseMonth(word: string): number | undefined {
  const index = MONTH_NAMES.findIndex(
    (name) => name === word || word === name.slice(0, 3) || (word === 'sept' && name === 'september'),
  );
  return index < 0 ? undefined : index + 1;
}
