import type { Context } from '../../context.js';
import { deleteArchiveSnapshots } from '../../db/repositories/archiveSections.js';
import { findStoredSection, reviseChapterOfAnswer, upsertSection } from '../../db/repositories/biographies.js';
import { defineJob } from '../../jobs/definitions.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { isRetraction, retractText } from './retractionRules.js';

/** A migration enqueues it by name. */
export const applyRetractionJob = defineJob<{ answerId: string }>('stories.applyRetraction');

/** Removes the words that the author of `answerId` has removed from its stored section, and reopens that chapter. */
export function applyRetraction(context: Context, answerId: string): void {
  const section = findStoredSection(context.database, answerId);
  if (!section || !isRetraction(section.sourceText, section.answerText)) return;
  const biography = { type: 'biography', id: section.subjectPersonId } as const;
  const text = retractText(section.text, section.sourceText, section.answerText);

  announceChange(context, biography);
  upsertSection(context.database, { ...section, text, sourceText: section.answerText });
  if (text !== section.text) deleteArchiveSnapshots(context.database, 'biographyEdits', answerId);
  if (!section.isIncluded || text === section.text) return;
  reviseChapterOfAnswer(context.database, answerId);
  notifyUsers(context, {
    kind: 'chapterReopened',
    group: 'family',
    familyId: section.familyId,
    recipientIds: listRepresentativeIds(context, biography.id),
    actorId: section.authorId,
    personId: section.authorPersonId,
    source: biography,
    target: biography,
    parameters: { subjectName: section.subjectName },
    merge: { key: `chapterReopened:${biography.id}:${section.authorPersonId}` },
  });
}
