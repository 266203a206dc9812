import type { AccessRules } from './accessRule.js';
import { IS_CARD_VISIBLE } from './cards.js';

/** Admins see a report, unless it is about them or would show them their own undelivered card. */
export const IS_REPORT_VISIBLE = `reports.reported_user_id IS NOT :viewerId
  AND EXISTS (SELECT 1 FROM people AS admin WHERE admin.user_id = :viewerId AND admin.family_id = reports.family_id AND admin.is_admin)
  AND (reports.resource_type <> 'cardEntry' OR EXISTS (
    SELECT 1 FROM card_entries JOIN cards ON cards.id = card_entries.card_id
    WHERE card_entries.id = reports.resource_id AND ${IS_CARD_VISIBLE}))`;

export const reportAccessRules = {
  report: { table: 'reports', condition: IS_REPORT_VISIBLE, previewText: 'reports.reason' },
} satisfies AccessRules;
