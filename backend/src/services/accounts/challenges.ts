import { randomInt, randomUUID } from 'node:crypto';
import type { ParseKeys } from 'i18next';
import { DAY_MS, getTimestamp, HOUR_MS, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteChallenges,
  findChallengeByLink,
  insertChallenge,
  recordCodeAttempt,
  type ChallengePurpose,
  type ChallengeRow,
  deleteChallengesBefore,
} from '../../db/repositories/emailChallenges.js';
import { findUserByEmail } from '../../db/repositories/users.js';
import { ApiError } from '../../errors.js';
import { DEFAULT_LOCALE } from '../../i18n/index.js';
import { getUserLocale } from '../../i18n/recipients.js';
import { LIMITS } from '../../limits.js';
import type { Proof } from '../../schemas/accounts.js';
import { createSignature, createToken, hashToken, verifySignature } from '../../tokens.js';
import { enqueueMail } from '../mail/sendMail.js';

const CODE_LIFETIME_MS = LIMITS.codeLifetimeMinutes * MINUTE_MS;

const LINKS: Partial<Record<ChallengePurpose, { path: string; labelKey: ParseKeys; lifetimeMs: number }>> = {
  signUp: { path: '/confirm-email', labelKey: 'mail.signUp.action', lifetimeMs: DAY_MS },
  passwordReset: { path: '/reset-password', labelKey: 'mail.passwordReset.action', lifetimeMs: HOUR_MS },
  accountDeletion: { path: '/delete-account', labelKey: 'mail.accountDeletion.action', lifetimeMs: HOUR_MS },
};

interface ChallengeRequest {
  purpose: ChallengePurpose;
  email: string;
  userId: string | null;
  /** A paragraph before the code. */
  introductionKey?: 'mail.alreadyRegistered' | 'mail.accountDeletion.body';
}

export function sendChallenge(context: Context, { purpose, email, userId, introductionKey }: ChallengeRequest): void {
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const linkToken = createToken();
  const link = LINKS[purpose];
  const hasCode = purpose !== 'accountDeletion';
  const lifetimeMs = hasCode ? CODE_LIFETIME_MS : link?.lifetimeMs;

  context.database.transaction(() => {
    insertChallenge(context.database, {
      id,
      purpose,
      email,
      userId,
      // An HMAC, because a plain hash of a six-digit code can be brute-forced.
      codeHash: createSignature(context.config.signingSecret, `code:${id}:${code}`),
      linkTokenHash: hashToken(linkToken),
      createdAt: getTimestamp(context.clock),
    });
    enqueueMail(context, { email, locale: getUserLocale(context.database, userId), lifetimeMs }, (t) => ({
      subject: t(`mail.${purpose}.subject`),
      heading: t(`mail.${purpose}.heading`),
      paragraphs: [
        ...(introductionKey ? [t(introductionKey)] : []),
        ...(hasCode ? [t('mail.codeLifetime', { minutes: LIMITS.codeLifetimeMinutes })] : []),
      ],
      code: hasCode ? code : undefined,
      action: link && {
        label: t(link.labelKey),
        url: `${context.config.publicUrl}${link.path}/${linkToken}`,
      },
      footnote: t('mail.ignoreFootnote'),
    }));
  });
}

/** Mails `reason` to `email` in place of a code. The API response is the same in both cases. */
export function sendExplanation(context: Context, email: string, reason: 'noAccount' | 'addressInUse'): void {
  const locale = findUserByEmail(context.database, email)?.locale ?? DEFAULT_LOCALE;
  enqueueMail(context, { email, locale, lifetimeMs: CODE_LIFETIME_MS }, (t) => ({
    subject: t(`mail.${reason}.subject`),
    heading: t(`mail.${reason}.heading`),
    paragraphs: [t(`mail.${reason}.body`)],
    footnote: t('mail.ignoreFootnote'),
  }));
}

export function findLiveLink(context: Context, token: string, purposes: ChallengePurpose[]): ChallengeRow | undefined {
  const challenge = findChallengeByLink(context.database, hashToken(token));
  if (!challenge || !purposes.includes(challenge.purpose)) return undefined;
  const lifetimeMs = LINKS[challenge.purpose]?.lifetimeMs ?? 0;
  return challenge.createdAt > getTimestamp(context.clock, -lifetimeMs) ? challenge : undefined;
}

function findLiveCode(
  context: Context,
  email: string,
  code: string,
  purposes: ChallengePurpose[],
): ChallengeRow | undefined {
  const challenges = recordCodeAttempt(context.database, {
    email,
    createdAfter: getTimestamp(context.clock, -CODE_LIFETIME_MS),
    attemptLimit: LIMITS.codeAttemptCount,
  });
  return challenges.find(
    ({ id, purpose, codeHash }) =>
      purposes.includes(purpose) && verifySignature(context.config.signingSecret, `code:${id}:${code}`, codeHash),
  );
}

/**
 * Verifies `proof` and deletes its challenge. Call it outside a transaction, so that the attempt count of a failure is
 * not rolled back.
 */
export function redeemChallenge(context: Context, proof: Proof, purposes: ChallengePurpose[]): ChallengeRow {
  if (context.database.connection.inTransaction) throw new Error('redeemChallenge was called inside a transaction.');
  const challenge =
    'token' in proof
      ? findLiveLink(context, proof.token, purposes)
      : findLiveCode(context, proof.email, proof.code, purposes);
  if (!challenge) {
    throw 'token' in proof
      ? new ApiError(400, 'LINK_EXPIRED', `The link token (length ${proof.token.length}) is unknown, used or expired.`)
      : new ApiError(
          400,
          'WRONG_CODE',
          `The code (length ${proof.code.length}) is wrong, used, expired or out of attempts.`,
        );
  }
  deleteChallenges(context.database, challenge);
  return challenge;
}

export function deleteExpiredChallenges({ database, clock }: Context): void {
  deleteChallengesBefore(database, getTimestamp(clock, -DAY_MS));
}
