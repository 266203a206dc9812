import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { deleteMemberMailsBefore, insertMemberMail, listRecipientHashes } from '../../db/repositories/memberMails.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { hashToken } from '../../tokens.js';

/**
 * Call before any action by which `senderId` mails `email`. Past a limit it refuses the action, so that none happens
 * without its mail. Count a mail that a block suppresses too, or the limit would reveal the block.
 */
export function consumeMailQuota({ database, clock }: Context, senderId: string, email: string): void {
  deleteMemberMailsBefore(database, { senderId, sentAt: getTimestamp(clock, -DAY_MS) });
  const recipientHash = hashToken(email);
  const sentHashes = listRecipientHashes(database, senderId);
  const repeatCount = sentHashes.filter((hash) => hash === recipientHash).length;
  if (repeatCount >= LIMITS.dailyMailCountPerRecipient || sentHashes.length >= LIMITS.dailyMailCount) {
    const limits = `${LIMITS.dailyMailCountPerRecipient} mails to one address and ${LIMITS.dailyMailCount} in all`;
    throw new ApiError(429, 'MAIL_LIMIT_REACHED', `A member can cause at most ${limits} in 24 hours.`);
  }
  insertMemberMail(database, { senderId, recipientHash, sentAt: getTimestamp(clock) });
}
