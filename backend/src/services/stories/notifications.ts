import { HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { findVisibleAnswer } from '../../db/repositories/answers.js';
import { listMemberIds } from '../../db/repositories/families.js';
import type { EventPayload } from '../../jobs/definitions.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';
import { answerCreated } from './events.js';

const ANSWER_MERGE_WINDOW_MS = 3 * HOUR_MS;

export function notifyAnswerCreated(
  context: Context,
  { answerId, authorId, requesterIds }: EventPayload<typeof answerCreated>,
): void {
  const answer = findVisibleAnswer(context.database, { viewerId: authorId, id: answerId });
  if (!answer) return;
  const notifyOfAnswer = (kind: NotificationKind, recipientIds: string[], merge?: NotificationRequest['merge']): void =>
    notifyUsers(context, {
      kind,
      group: 'family',
      familyId: answer.familyId,
      recipientIds,
      actorId: authorId,
      personId: answer.authorPersonId,
      source: { type: 'answer', id: answerId },
      target: { type: 'answer', id: answerId },
      parameters: { subjectName: answer.subjectName },
      isMemory: true,
      merge,
    });

  const representativeIds = listRepresentativeIds(context, answer.subjectPersonId);
  const otherIds = listMemberIds(context.database, answer.familyId).filter(
    (userId) => !requesterIds.includes(userId) && !representativeIds.includes(userId),
  );
  const mergeKey = `answers:${answer.authorPersonId}`;
  notifyOfAnswer('promptRequestAnswered', requesterIds);
  notifyOfAnswer('answerAboutPerson', representativeIds, { key: `${mergeKey}:${answer.subjectPersonId}` });
  notifyOfAnswer('answerCreated', otherIds, { key: mergeKey, withinMs: ANSWER_MERGE_WINDOW_MS });
}
