import { listTravellerIds } from '../../db/repositories/trips.js';
import type { Guest } from '../../schemas/events.js';
import { getEvent } from '../events/presentEvent.js';
import { ANY_PLAN, AUXILIARY, DATE } from './language/grammar.js';
import { createPlanReply } from './planDescriptions.js';
import type { Plan } from './plans.js';
import type { Question, Reply } from './question.js';

export const ATTENDS = `${AUXILIARY} [still | all] [able to] (coming | come | comes | going | go | goes | attending | attend | attends | joining | join | (make | making) it | (be | being) (present | joining) | tagging along | heading to | off to | (show | showing | turn | turning) up | {vague (travelling | there | at | part of)} | in for | down for) [along | us]`;
export const REPLIED =
  '(rsvp | rsvped | reply | replied | respond | responded | answer | answered | (got | gotten | get) back)';
export const ATTENDANCE_MODIFIERS = [
  `[to | for | at | on | about] ${ANY_PLAN} [invite | invitation]`,
  '[to] [his | her | their | our | my] (invite | invitation | invitations)',
  DATE,
  'so far | yet | already | in total | all together | altogether | this year | this time | has | have | list of | people | for sure | up to now | at moment | in end',
];

export function listGuests({ context, asker }: Question, plan: Plan): Guest[] {
  if (plan.type === 'event') return getEvent(context, asker.userId, plan.id).guests;
  return listTravellerIds(context.database, plan.id).map((personId) => ({ personId, answer: 'yes', setBy: null }));
}

/** Adds `guests` to `sources`, which hides the reply from a reader who has a block with one of them. */
export function createGuestReply(text: string, plan: Plan, guests: Guest[]): Reply {
  const reply = createPlanReply(text, [plan]);
  const respondents = guests.filter(({ answer, setBy }) => plan.type === 'event' && answer !== 'none' && !setBy);
  return {
    ...reply,
    sources: [...reply.sources!, ...respondents.map(({ personId }) => ({ type: 'respondent' as const, id: personId }))],
  };
}
