import type { Context } from '../../context.js';
import {
  deletePromptRequests,
  insertPromptRequest,
  listAnsweredPromptIds,
  listPromptAuthorPersonIds,
  listPromptRequests,
} from '../../db/repositories/answers.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import type { StoryOverview } from '../../schemas/stories.js';
import { requireFamilyPerson, requireMember, requireMemberIds } from '../families/members.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { getPromptText, selectWeeklyPrompt } from './prompts/index.js';

/** `subjectPersonId` defaults to the caller's own Person. */
export function getStoryOverview(
  context: Context,
  userId: string,
  familyId: string,
  subjectPersonId?: string,
): StoryOverview {
  const { database } = context;
  const member = requireMember(context, userId, familyId);
  const subjectId = subjectPersonId ? requireFamilyPerson(context, familyId, subjectPersonId).id : member.personId;
  const promptId = selectWeeklyPrompt(context.clock.now()).id;
  return {
    weeklyPromptId: promptId,
    weeklyAuthorPersonIds: listPromptAuthorPersonIds(database, { viewerId: userId, familyId, promptId }),
    requests: listPromptRequests(database, { viewerId: userId, familyId }),
    answeredPromptIds: listAnsweredPromptIds(database, { authorId: userId, subjectPersonId: subjectId }),
  };
}

export function createPromptRequest(
  context: Context,
  userId: string,
  familyId: string,
  { promptId, recipientId }: { promptId: string; recipientId: string },
): void {
  context.database.transaction(() => {
    const member = requireMember(context, userId, familyId);
    requireMemberIds(context, familyId, [recipientId]);
    const question = getPromptText(getUserTranslator(context.database, recipientId), promptId, 'text');
    if (!insertPromptRequest(context.database, { familyId, promptId, authorId: userId, recipientId })) return;
    announceChange(context, { type: 'user', id: recipientId }, { actorId: userId });
    notifyUsers(context, {
      kind: 'promptRequested',
      group: 'family',
      familyId,
      recipientIds: [recipientId],
      actorId: userId,
      personId: member.personId,
      source: { type: 'person', id: member.personId },
      target: { type: 'prompt', id: promptId },
      parameters: { question },
      isMemory: true,
    });
  });
}

export function dismissPromptRequests(context: Context, userId: string, familyId: string, promptId: string): void {
  requireMember(context, userId, familyId);
  announceChange(context, { type: 'user', id: userId });
  deletePromptRequests(context.database, { recipientId: userId, familyId, promptId });
}
