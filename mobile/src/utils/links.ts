import type { Schemas } from '../api/types';

export const APP_URL_PREFIX = 'linden://';

/** Returns the token of the first invite URL in `text`, which may be a whole pasted message. */
export function findInviteToken(text: string): string | undefined {
  return /\/invite\/([\w-]+)/.exec(text)?.[1];
}

export function createTargetLink(
  { type, id }: Schemas['Target'],
  familyId: string | null,
  notificationId = '',
): string {
  return `${APP_URL_PREFIX}open/${type}/${id}?${new URLSearchParams({ familyId: familyId ?? '', notificationId })}`;
}
