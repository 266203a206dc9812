/** Phrases that several intents share. `phrases.ts` explains the notation. */

export const NAMED = '(PERSON | KIN)';
const ONE_PERSON =
  '(PERSON | KIN | i | me | my | mine | myself | we | us | our | he | him | his | she | her | they | them | their)';
export const SUBJECT = `{subject ${ONE_PERSON} [${NAMED}* and ${ONE_PERSON}]}`;
export const SINGLE_SUBJECT = `{subject ${ONE_PERSON}}`;
export const OTHER = `{other ${ONE_PERSON}}`;
/** A `subject` slot that excludes first-person pronouns. */
export const RELATIVE = `{subject (${NAMED} [${NAMED}* and ${NAMED}] | he | him | his | she | her | they | them | their)}`;

export const DATE =
  '[on | in | for | during | over | at | within | later | sometime | [for] rest of] {period (MONTH | PERIOD)} [morning | afternoon | evening | night]';
export const PLAN = `[our | this | that] [next | upcoming | big] [family] [{owner ${NAMED}}] {plan PLAN}`;
export const EVENT_WORD =
  '(event | gathering | occasion | outing | shindig | activity | function | thing | do | meetup | celebration)';
export const TRIP_WORD = '(trip | vacation | holiday | getaway)';
/** A plan by its title, as the next of its type, or as the one of the previous question. */
export const ANY_PLAN = `(${PLAN} | [our | my] {next (next | upcoming | soonest | nearest | closest)} [big] [family] (${EVENT_WORD} | {nextTrip ${TRIP_WORD}}) | [our | this | that | my] [family] {trip ${TRIP_WORD}} | {previous (it | that | [this | that] event)})`;

export const WHO = '(who | whose | whom) [all | else]';
export const WHAT_DAY =
  '(when [about | abouts] | [on | in] (what | which) (day | days | date | dates | month) [of (week | month)] | what (is | are) (day | date | dates) [of | for])';
export const WHEN = `(${WHAT_DAY} | [at | from | around | about] (what | which) [(day | date) and] time | [what is] time [of | for])`;
export const HOW_LONG_UNTIL =
  '(how long | how many [more] (days | weeks | sleeps) [left] | days | countdown | how many months) [is it | is there | are there | to go | left | do (i | we) have | have (i | we) got] (until | to | before)';
/** Matches the auxiliaries between a subject and its verb, such as "is going to be". */
export const AUXILIARY =
  '[is | are | am | will | would] [(going | about | due | supposed | meant | scheduled | expected | set | planning | hoping) to | to | planning on] [be]';
/** Matches the first word of a yes/no question. */
export const YES_OR_NO = '(is | are | am | does | do | will | has | have | if | whether)';
export const SOON =
  '([anytime | sometime | any time] soon | in next (while | little while) | coming [up] | ahead | approaching | on horizon | around corner | in near future | upcoming | due | shortly | before long)';
export const IN_FAMILY = '([in | for | of | with | as] [our | this | my] [whole] family | in here | round here)';
/** A `topic` slot: any tokens before the start of another request or a sign-off. */
export const TOPIC = `{topic (~(i | (who | what | when | where | why | how | which) (is | are | was | were | does | do | did | will | should | can) | (do | would | could | can | will) you | (dear | ta | then | btw | tho | asap) $ | any | x | xx | xxx | why | and (who | what | when | where | how | is | are) | but | because | so | if | thanks | thank | cheers | wren | (make | keep) it | tell | ask | send | say | sign | mention | in (french | spanish | german | italian | english)))+}`;

/** Vocatives. They do not match after a possessive or a preposition, as in "Tom’s buddy" and "about love". */
export const TERMS_OF_ADDRESS =
  'dear | dearie | darling | pet | mate | buddy | sweetheart | honey | hun | dude | love | friend';

const TELL_ME =
  '(tell | remind | show | give | inform) (me | us) [of] | let (me | us) know | refresh my memory | jog my memory';
const LOOK_UP = `find [out | me] | look up | [double] check | confirm | work out | figure out | pull up | say | share | show | search [for] | let me see | get me | provide | tell | display | view
  | list [out | off] | read [me] [out] | see | help me (remember | out | find out | work out | figure out)`;
const CAN_YOU = `(can | could | would | will | might | do you think | any chance | are) you [could | can] [maybe | [be] able to
  | be so (kind | good) as to | be kind enough to | be dear and]`;

/** Phrases that may precede a form, and fill no slot. */
export const OPENERS = [
  '(ok | okay | so | oh | well | right | now | and | also | then | alright | listen | like | wait | yeah | yo | oi | help | but | hang on | hold on | guys)+',
  '^ (hi | hello | hey | oh | UNKNOWN) [UNKNOWN | up | there | again] wren',
  `(this is ${NAMED} [here] | it is ${NAMED} here | it is me)`,
  `[${CAN_YOU}] (${LOOK_UP}) | would you mind (telling | reminding) me | is it possible to (see | know | find out)`,
  '(can | could) (someone | anyone) (tell | remind) me | [i would be] (grateful | obliged) if you (could | would)',
  '(may | can | could | might) i (ask | know | check | see | have | get) [you]',
  '([i] [would | should] (like | love | want | wanted | need | wish) | i (am | was) hoping) to (know | see | check | find out | ask | confirm | double check)',
  '[i] [was | am] (wondering | wonder | wondered | curious | checking) [if you (could | can | would | know | knew)]',
  '[i am] (stuck | stumped | at loss | clueless | out of ideas | confused | muddled | blanking | not sure) [for | on | about | as to]',
  '(i | we) (need | want | would like) | [i am] looking for | (need | want)',
  `${NAMED} (wants to know | want to know | (is | are | was) (asking | wondering))`,
  '[i am] trying to (remember | work out | figure out)',
  '[i have | got] [quick | silly | dumb] question [for you] | one more (thing | question) | quick one',
];

/** Phrases that may appear anywhere outside a form, and fill no slot. */
export const COURTESIES = [
  '(hi | hello | hey | hiya | howdy | greetings) [there] | good (morning | afternoon | evening | day) | ^ (morning | afternoon | evening)',
  `wren | ${TERMS_OF_ADDRESS}`,
  'how are you [today | doing] | [i] hope you are (well | ok | doing well)',
  `(then | [right] now | here | tho | though | ta | cheers | bye | x | xx | xxx | xo | xoxo | asap | ok | eh | right | help [me] [out]
    | for (me | us) | question mark | is not (he | she | it))+ (wren | dear | love | thanks | thank you)* $`,
  'btw | by way | out of (interest | curiosity) | real quick | one more time | once more',
  '[many] (thanks | thank you) [so | very] [much | lot | bunch | million] [in advance]',
  'much (appreciated | obliged) | god bless | bless you | (kind | best | warm) (regards | wishes)',
  `([lots of | much | all my] love | regards) [from] ${NAMED} [x | xx | xxx] $`,
  '(excuse | pardon | forgive) me | [i am] sorry [to (bother | trouble) you | (for | to keep) asking]',
  'if (you can | you would | you could | possible | you do not mind | it is no trouble | you know)',
  `[${CAN_YOU}] (${TELL_ME}) | (can | could | would | will) you [maybe]`,
  '(do | would | did) you [happen to] (know | remember | recall) | you know | do we know | [does] anyone (know | remember)',
  '[do you have | have you | have you got | got] any (idea | clue) | [i have | i have got] no (idea | clue)',
  '[i] [have | keep | always | totally] (forgot | forget | forgotten | forgetting) | [it has | it is] slipped my mind',
  '[i] (can | do) (not | never) [seem to] (remember | recall | know | think | understand)',
];
