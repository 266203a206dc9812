import { Server, type DefaultEventsMap } from 'socket.io';
import type { ClientEvents, ServerEvents } from '../schemas/socketEvents.js';

export interface SocketData {
  userId: string;
  sessionId: string;
}

/** A client's payload is `unknown` until a handler has parsed it. */
type ClientListeners = Record<keyof ClientEvents, (payload: unknown, acknowledge: unknown) => void>;
type ServerListeners = { [Event in keyof ServerEvents]: (payload: ServerEvents[Event]) => void };

export type SocketServer = Server<ClientListeners, ServerListeners, DefaultEventsMap, SocketData>;

/** Sockets are addressed by user, never by family, so the caller applies visibility to every event. */
export interface Realtime {
  server: SocketServer;
  isConnected(userId: string): boolean;
  emitToUsers<Event extends keyof ServerEvents>(userIds: string[], event: Event, payload: ServerEvents[Event]): void;
  disconnectSessions(sessionIds: string[]): void;
}

export function createRealtime(): Realtime {
  const server: SocketServer = new Server({ serveClient: false, transports: ['websocket'] });
  server.on('connection', (socket) => void socket.join([socket.data.userId, socket.data.sessionId]));

  // Socket.IO broadcasts to every socket when the room list is empty.
  return {
    server,
    isConnected: (userId) => server.sockets.adapter.rooms.has(userId),
    emitToUsers(userIds, event, payload) {
      const payloadArguments = [payload] as Parameters<ServerListeners[keyof ServerEvents]>;
      if (userIds.length > 0) server.to(userIds).emit<keyof ServerEvents>(event, ...payloadArguments);
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) server.in(sessionIds).disconnectSockets(true);
    },
  };
}
