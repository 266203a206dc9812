import type { Schemas } from '../api/types';
import { DESTINATIONS } from './destinations';

export type AppLink =
  | { kind: 'invite' | 'confirm-email' | 'reset-password'; token: string }
  | { kind: 'open'; target: Schemas['Target']; familyId: string | null; notificationId?: string };

function isTargetType(type: string): type is Schemas['Target']['type'] {
  return Object.keys(DESTINATIONS).includes(type);
}

/** Finds a Linden link in `text`, which may be a whole pasted message. Web and `linden://` links have the same paths. */
export function parseLink(text: string): AppLink | null {
  const [, kind, token] = /\/(invite|confirm-email|reset-password)\/([\w-]+)/.exec(text) ?? [];
  if (token) return { kind: kind as 'invite' | 'confirm-email' | 'reset-password', token };
  const [, type = '', id = '', query] = /\/open\/(\w+)\/([\w-]+)(\?\S*)?/.exec(text) ?? [];
  if (!isTargetType(type)) return null;
  const parameters = new URLSearchParams(query);
  return {
    kind: 'open',
    target: { type, id },
    familyId: parameters.get('familyId') || null,
    notificationId: parameters.get('notificationId') || undefined,
  };
}

export function createTargetLink(
  { type, id }: Schemas['Target'],
  familyId: string | null,
  notificationId = '',
): string {
  return `linden://open/${type}/${id}?${new URLSearchParams({ familyId: familyId ?? '', notificationId })}`;
}
