import { vi } from 'vitest';

/** Treats every user as connected. Returns a function that lists the `resource:changed` payloads sent to a member since. */
export function recordChanges(app) {
  vi.spyOn(app.realtime, 'isConnected').mockReturnValue(true);
  const emitToUsers = vi.spyOn(app.realtime, 'emitToUsers');
  return (member) =>
    emitToUsers.mock.calls
      .filter(([userIds, event]) => event === 'resource:changed' && userIds.includes(member.userId))
      .map(([, , change]) => change);
}
