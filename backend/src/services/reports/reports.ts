import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { canView, filterViewers } from '../../db/access/index.js';
import { listMemberIds } from '../../db/repositories/families.js';
import { findReportedContent } from '../../db/repositories/reportedContent.js';
import {
  deleteReportsAbout,
  findVisibleReport,
  insertReport,
  listVisibleReports,
} from '../../db/repositories/reports.js';
import { createNotFoundError } from '../../errors.js';
import { DEFAULT_LOCALE } from '../../i18n/index.js';
import type { Report, ReportInput } from '../../schemas/reports.js';
import { enqueueMail } from '../mail/sendMail.js';
import { loadMedia } from '../media/attachments.js';
import { notifyUsers } from '../notifications/notify.js';
import { requireAdmin } from '../families/members.js';
import { announceChange } from '../writes/announceChange.js';
import { removeReportedContent } from './moderation.js';

/** Notifies the admins, or mails `config.supportEmail` when no admin may see the report. */
export function createReport(context: Context, reporterId: string, { resource, reason }: ReportInput): void {
  const { database } = context;
  database.transaction(() => {
    const content =
      canView(database, reporterId, resource) && findReportedContent(database, resource.type, resource.id);
    if (!content) throw createNotFoundError(resource.type, resource.id);

    const { familyId } = content;
    const report = { type: 'report', id: randomUUID() } as const;
    const createdAt = getTimestamp(context.clock);
    insertReport(database, {
      id: report.id,
      familyId,
      reporterId,
      reportedUserId: content.authorId,
      type: resource.type,
      resourceId: resource.id,
      reason,
      createdAt,
    });

    announceChange(context, report);
    const adminIds = filterViewers(database, listMemberIds(database, familyId), report);
    const recipientIds = adminIds.filter((adminId) => adminId !== reporterId);
    notifyUsers(context, {
      kind: 'reportReceived',
      group: 'account',
      isMandatory: true,
      familyId,
      recipientIds,
      source: report,
      target: report,
    });
    if (adminIds.length > 0) return;
    enqueueMail(context, { email: context.config.supportEmail, locale: DEFAULT_LOCALE }, (t) => ({
      subject: t('mail.report.subject'),
      heading: t('mail.report.subject'),
      paragraphs: [t('mail.report.body', { ...resource, familyId, reporterId }), reason],
    }));
  });
}

export function listReports(context: Context, userId: string, familyId: string): Report[] {
  requireAdmin(context, userId, familyId);
  return listVisibleReports(context.database, { viewerId: userId, familyId }).flatMap((report) => {
    const content = findReportedContent(context.database, report.type, report.resourceId);
    return content
      ? {
          ...report,
          ...content,
          id: report.id,
          media: loadMedia(context, { type: report.type, id: report.resourceId }),
        }
      : [];
  });
}

export function resolveReport(context: Context, userId: string, reportId: string, action: 'dismiss' | 'remove'): void {
  const report = findVisibleReport(context.database, { viewerId: userId, id: reportId });
  if (!report) throw createNotFoundError('report', reportId);
  announceChange(context, { type: 'report', id: reportId });
  const content = findReportedContent(context.database, report.type, report.resourceId);
  if (content && action === 'remove') removeReportedContent(context, content, userId);
  deleteReportsAbout(context.database, report);
}
