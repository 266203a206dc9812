import type { FastifyPluginAsync } from 'fastify';
import { getInstallationRoom } from '../gateways/push.js';
import { idSchema } from '../schemas/common.js';

const notificationSocketHandlers: FastifyPluginAsync = async ({ context }) => {
  context.realtime.server.on('connection', (socket) => {
    socket.once('push:register', async (payload: unknown) => {
      const { data: token } = idSchema.safeParse(payload);
      if (!token) return;
      await socket.join(getInstallationRoom(token));
      context.push.register(token);
    });
  });
};

export default notificationSocketHandlers;
