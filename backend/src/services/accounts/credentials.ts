import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { deleteUserChallenges } from '../../db/repositories/emailChallenges.js';
import { markIdentityConfirmed, type SessionRow } from '../../db/repositories/sessions.js';
import { findUserByEmail, updateEmail, updatePasswordHash } from '../../db/repositories/users.js';
import { ApiError } from '../../errors.js';
import { consumeMailQuota } from '../mail/mailLimit.js';
import { enqueueMail } from '../mail/sendMail.js';
import { announceChange } from '../writes/announceChange.js';
import { requireUser } from './accounts.js';
import { redeemChallenge, sendChallenge, sendExplanation } from './challenges.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { requireConfirmedIdentity, revokeOtherSessions } from './sessions.js';

export function requestIdentityCode(context: Context, userId: string): void {
  sendChallenge(context, { purpose: 'identity', email: requireUser(context, userId).email, userId });
}

export async function confirmIdentity(
  context: Context,
  session: SessionRow,
  input: { password: string } | { code: string },
): Promise<void> {
  const user = requireUser(context, session.userId);
  if ('code' in input) {
    redeemChallenge(context, { email: user.email, code: input.code }, ['identity']);
  } else if (!(await verifyPassword(user.passwordHash, input.password))) {
    throw new ApiError(400, 'WRONG_PASSWORD', `The password (length ${input.password.length}) is wrong.`);
  }
  markIdentityConfirmed(context.database, { sessionId: session.sessionId, confirmedAt: getTimestamp(context.clock) });
}

export async function changePassword(context: Context, session: SessionRow, password: string): Promise<void> {
  requireConfirmedIdentity(context, session);
  const passwordHash = await hashPassword(password);
  context.database.transaction(() => {
    updatePasswordHash(context.database, { userId: session.userId, passwordHash });
    deleteUserChallenges(context.database, session.userId);
    revokeOtherSessions(context, session.userId, session.sessionId);
    announceChange(context, { type: 'user', id: session.userId });
  });
}

export function requestEmailChange(context: Context, session: SessionRow, email: string): void {
  requireConfirmedIdentity(context, session);
  if (email === requireUser(context, session.userId).email) {
    throw new ApiError(400, 'EMAIL_UNCHANGED', `email "${email}" is the account's current address.`);
  }
  consumeMailQuota(context, session.userId, email);
  if (findUserByEmail(context.database, email)) sendExplanation(context, email, 'addressInUse');
  else sendChallenge(context, { purpose: 'emailChange', email, userId: session.userId });
}

export function confirmEmailChange(context: Context, userId: string, proof: { email: string; code: string }): void {
  const challenge = redeemChallenge(context, proof, ['emailChange']);
  context.database.transaction(() => {
    if (challenge.userId !== userId || findUserByEmail(context.database, proof.email)) {
      throw new ApiError(
        400,
        'WRONG_CODE',
        'The code belongs to another account, or the address has been taken since.',
      );
    }
    enqueueMail(context, requireUser(context, userId), (t) => ({
      subject: t('mail.emailChanged.subject'),
      heading: t('mail.emailChanged.heading'),
      paragraphs: [t('mail.emailChanged.body', { email: proof.email, supportEmail: context.config.supportEmail })],
    }));
    updateEmail(context.database, { userId, email: proof.email });
    // Invalidates the challenges that were sent to the previous address.
    deleteUserChallenges(context.database, userId);
    announceChange(context, { type: 'user', id: userId });
  });
}
