import { Server, type DefaultEventsMap } from 'socket.io';

export interface SocketData {
  userId: string;
  sessionId: string;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

/** Sockets are addressed by user, never by family, so the caller applies visibility to every event. */
export interface Realtime {
  server: SocketServer;
  isConnected(userId: string): boolean;
  emitToUsers(userIds: string[], event: string, payload: unknown): void;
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
      if (userIds.length > 0) server.to(userIds).emit(event, payload);
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) server.in(sessionIds).disconnectSockets(true);
    },
  };
}
