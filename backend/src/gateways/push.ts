import type { Target } from '../schemas/targets.js';
import type { Realtime } from './realtime.js';

export interface PushPayload {
  familyId: string | null;
  target: Target;
}

export interface PushGateway {
  /** Registers the app installation that `token` identifies. */
  register(token: string): void;
  send(userId: string, payload: PushPayload): void;
}

export function getInstallationRoom(token: string): string {
  return `installation:${token}`;
}

/** Emits pushes over Socket.IO. A disconnected app reads the missed ones from the notification list. */
export function createSocketPushGateway(realtime: Realtime): PushGateway {
  const getPushRoom = (userId: string): string => `push:${userId}`;
  return {
    register(token) {
      for (const socketId of realtime.server.sockets.adapter.rooms.get(getInstallationRoom(token)) ?? []) {
        const socket = realtime.server.sockets.sockets.get(socketId);
        void socket?.join(getPushRoom(socket.data.userId));
      }
    },
    send(userId, payload) {
      if (realtime.isConnected(userId)) realtime.server.to(getPushRoom(userId)).emit('push:new', payload);
    },
  };
}
