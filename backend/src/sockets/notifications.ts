import type { FastifyPluginAsync } from 'fastify';

const notificationSocketHandlers: FastifyPluginAsync = async ({ context }) => {
  context.realtime.server.on('connection', (socket) => {
    socket.on('push:register', () => context.push.register(socket.data.sessionId));
  });
};

export default notificationSocketHandlers;
