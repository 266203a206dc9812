import { getCalledName } from '../../../shared/names.js';
import { ATTENDANCE_MODIFIERS, ATTENDS, createGuestReply, listGuests, REPLIED } from '../guests.js';
import { ANY_PLAN, AUXILIARY, NAMED, SUBJECT, YES_OR_NO } from '../language/grammar.js';
import { listIds, resolveSlot } from '../people.js';
import { createPlanReply, describePlan } from '../planDescriptions.js';
import { resolvePlan } from '../planReferences.js';
import { isCancelled } from '../plans.js';
import type { Intent } from '../question.js';

/** Replies with the RSVP of each person in the `subject` slot. */
export const guestIntent: Intent = {
  forms: [
    `(${YES_OR_NO} | {ability can}) ${SUBJECT} [{ability can}] ${ATTENDS}`,
    `({ability can} ${SUBJECT} | ${YES_OR_NO} ${SUBJECT} ${AUXILIARY} [able to]) (make | making) ${ANY_PLAN}`,
    `^ {subject ${NAMED}} {terse (coming | going)} to`,
    `(${YES_OR_NO} | did) ${SUBJECT} [has | have | is] [been] (${REPLIED} [yes] | (said | say) yes | accepted | accept | confirmed | confirm | invited)`,
    `what (did | has | is) ${SUBJECT} (${REPLIED} | rsvp)`,
    `{subject ${NAMED}} rsvp [status]`,
    `(will | am | are) (i | we) [going to] (see | be seeing) ${SUBJECT} at`,
    `(can | should) (i | we) expect ${SUBJECT}`,
  ],
  modifiers: [...ATTENDANCE_MODIFIERS, 'too | as well | also | or not | after all | yes or no'],
  answer(question) {
    const { t, slots } = question;
    // Only the question mark tells "Tom coming to the picnic?" from "Tom’s coming to the picnic".
    if (slots.terse && !question.text.includes('?')) return undefined;
    const plan = resolvePlan(question);
    if (!plan) return undefined;
    if (isCancelled(plan)) return createPlanReply(describePlan(question, plan), [plan]);
    const people = resolveSlot(question);
    const personIds = listIds(people);
    const guests = listGuests(question, plan).filter(({ personId }) => personIds.includes(personId));
    // For a person absent from `guests`, the `ability` slot asks for permission, not for an RSVP.
    if (slots.ability && guests.length < people.length) return undefined;
    const sentences = people.map((person) => {
      const answer = guests.find(({ personId }) => personId === person.id)?.answer;
      return t(`wren.plans.guest.${answer ?? 'uninvited'}`, { name: getCalledName(person), title: plan.title });
    });
    return { ...createGuestReply(sentences.join(' '), plan, guests), personIds };
  },
};
