import type { Context } from '../../context.js';
import { listProfiles } from '../../db/repositories/people.js';
import { addDays } from '../calendar/dates.js';
import { createScope } from './answerQuestion.js';
import { listBirthdays } from './intents/upcomingBirthdays.js';
import { listUpcomingPlans } from './plans.js';

const LOOKAHEAD_DAYS = 365;

/** Names only plans of `listSharedPlans`, because the app posts a tapped suggestion to the conversation. */
export function listSuggestions(context: Context, userId: string, conversationId: string): string[] {
  const scope = createScope(context, userId, conversationId);
  const { t, asker, today } = scope;
  const [nextPlan] = listUpcomingPlans(scope);
  const nextBirthday = listBirthdays(scope, { from: today, to: addDays(today, LOOKAHEAD_DAYS) }).find(
    ({ target }) => target.id !== asker.personId,
  );
  const [eldest] = listProfiles(context.database, asker.familyId)
    .filter(
      ({ id, userId: accountId, isDeceased, birthDate }) =>
        accountId && !isDeceased && id !== asker.personId && /^\d/.test(birthDate ?? ''),
    )
    .sort((first, second) => first.birthDate!.localeCompare(second.birthDate!));

  return [
    t('wren.questions.nextBirthday'),
    nextPlan ? t('wren.questions.attendance', { title: nextPlan.title }) : t('wren.questions.nextEvent'),
    ...(nextBirthday ? [t('wren.questions.wishList', { name: nextBirthday.title })] : []),
    eldest ? t('wren.questions.storyQuestion', { name: eldest.name }) : t('wren.questions.anyStoryQuestion'),
    t('wren.questions.help'),
  ];
}
