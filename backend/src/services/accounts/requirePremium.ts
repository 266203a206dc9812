import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import { isPremium, requireUser } from './accounts.js';

export function requirePremium(context: Context, userId: string): void {
  const user = requireUser(context, userId);
  if (!isPremium(context, user)) {
    throw new ApiError(402, 'PREMIUM_REQUIRED', `This operation needs premium; premiumUntil is ${user.premiumUntil}.`);
  }
}
