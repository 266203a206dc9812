import type { Target } from '../schemas/targets.js';
import type { Realtime } from './realtime.js';

export interface PushPayload {
  notificationId: string;
  familyId: string | null;
  target: Target;
}

export interface PushGateway {
  /** Asks for pushes to one installation. `token` is the id of that installation's session. */
  register(token: string): void;
  send(userId: string, payload: PushPayload): void;
}

/** Delivers over our own socket. A closed app collects what it missed from the notification list. */
export function createSocketPushGateway(realtime: Realtime): PushGateway {
  return {
    register: () => undefined,
    send(userId, payload) {
      realtime.emitToUsers([userId], 'push:new', payload);
    },
  };
}
