import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteUserChallenges,
  hasPendingPassword,
  insertPendingPassword,
  takePendingPasswordHash,
} from '../../db/repositories/emailChallenges.js';
import { findUserByEmail, updatePasswordHash } from '../../db/repositories/users.js';
import { ApiError } from '../../errors.js';
import type { Device, Proof } from '../../schemas/accounts.js';
import { createToken, hashToken } from '../../tokens.js';
import { createUser, requireUser } from './accounts.js';
import { redeemChallenge, sendChallenge, sendExplanation } from './challenges.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession, revokeOtherSessions } from './sessions.js';

/** Creates no account yet. Returns the token that makes `password` take effect at confirmation. */
export async function signUp(
  context: Context,
  { email, password }: { email: string; password?: string },
): Promise<string> {
  const signUpToken = createToken();
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  context.database.transaction(() => {
    const user = findUserByEmail(context.database, email);
    if (user) {
      sendChallenge(context, { purpose: 'signIn', email, userId: user.id, introductionKey: 'mail.alreadyRegistered' });
      return;
    }
    if (passwordHash) {
      insertPendingPassword(context.database, {
        tokenHash: hashToken(signUpToken),
        email,
        passwordHash,
        createdAt: getTimestamp(context.clock),
      });
    }
    sendChallenge(context, { purpose: 'signUp', email, userId: null });
  });
  return signUpToken;
}

/** Mails a challenge to the address's account, or an explanation if it has none. */
export function requestChallenge(
  context: Context,
  email: string,
  purpose: 'signIn' | 'passwordReset' | 'accountDeletion',
): void {
  const user = findUserByEmail(context.database, email);
  const introductionKey = purpose === 'accountDeletion' ? 'mail.accountDeletion.body' : undefined;
  if (user) sendChallenge(context, { purpose, email, userId: user.id, introductionKey });
  else sendExplanation(context, email, 'noAccount');
}

/**
 * Redeems `proof` and returns a session token; a 'signUp' challenge also creates the account. The pending password is
 * applied only with its `signUpToken`, so a third party's sign-up cannot set one. Another device can send `password`.
 */
export async function signInWithProof(
  context: Context,
  proof: Proof,
  input: Device & { signUpToken?: string; password?: string },
): Promise<{ token: string; isPasswordDropped: boolean }> {
  const { database } = context;
  const typedHash = input.password === undefined ? undefined : await hashPassword(input.password);
  const { email } = redeemChallenge(context, proof, ['signUp', 'signIn']);
  return database.transaction(() => {
    const pendingHash = takePendingPasswordHash(database, { tokenHash: hashToken(input.signUpToken ?? ''), email });
    const passwordHash = typedHash ?? pendingHash ?? null;
    const user = findUserByEmail(database, email);
    const userId = user?.id ?? createUser(context, { email, passwordHash, timeZone: input.timeZone });
    if (user?.passwordHash === null && pendingHash) updatePasswordHash(database, { userId, passwordHash: pendingHash });
    const isPasswordDropped = !user && !passwordHash && hasPendingPassword(database, email);
    return { token: createSession(context, userId, input.deviceName), isPasswordDropped };
  });
}

export async function signInWithPassword(
  context: Context,
  input: Device & { email: string; password: string },
): Promise<string> {
  const user = findUserByEmail(context.database, input.email);
  const isValid = await verifyPassword(user?.passwordHash, input.password);
  // The password can be reset while the old hash is being verified.
  if (!user || !isValid || findUserByEmail(context.database, input.email)?.passwordHash !== user.passwordHash) {
    throw new ApiError(
      400,
      'WRONG_CREDENTIALS',
      `No account matches the email and the password (length ${input.password.length}).`,
    );
  }
  return createSession(context, user.id, input.deviceName);
}

export async function resetPassword(
  context: Context,
  input: Device & { proof: Proof; password: string },
): Promise<string> {
  const passwordHash = await hashPassword(input.password);
  const challenge = redeemChallenge(context, input.proof, ['passwordReset']);
  return context.database.transaction(() => {
    const { id: userId } = requireUser(context, challenge.userId ?? '');
    updatePasswordHash(context.database, { userId, passwordHash });
    deleteUserChallenges(context.database, userId);
    revokeOtherSessions(context, userId, null);
    return createSession(context, userId, input.deviceName);
  });
}
