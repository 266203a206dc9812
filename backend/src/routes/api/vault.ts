import contentDisposition from 'content-disposition';
import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, idSchema, pageQuerySchema, titleSchema } from '../../schemas/common.js';
import { vaultItemInputSchema, vaultItemSchema } from '../../schemas/vault.js';
import {
  createVaultItem,
  deleteVaultItem,
  getVaultItem,
  listVaultItems,
  openVaultItem,
  renameVaultItem,
} from '../../services/vault/items.js';
import { createDeviceKey, unlockVault } from '../../services/vault/unlocking.js';

const vaultRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ session }, id) => getVaultItem(context, session, id) };
  const params = z.object({ vaultItemId: idSchema });
  const deviceKeySchema = z.object({ deviceKey: idSchema });
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  app.post(
    '/vault/device-key',
    {
      config: { isRepeatable: true },
      schema: { operationId: 'createVaultDeviceKey', response: { 200: deviceKeySchema } },
    },
    ({ session }) => ({ deviceKey: createDeviceKey(context, session) }),
  );

  app.post(
    '/vault/unlock',
    { schema: { operationId: 'unlockVault', body: deviceKeySchema, response: { 200: emptySchema } } },
    ({ session, body }) => {
      unlockVault(context, session, body.deviceKey);
      return {};
    },
  );

  app.get(
    '/vault-items',
    {
      schema: {
        operationId: 'listVaultItems',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(vaultItemSchema) },
      },
    },
    ({ session, query }) => listVaultItems(context, session, query),
  );

  app.post(
    '/vault-items',
    {
      config,
      schema: { operationId: 'createVaultItem', body: vaultItemInputSchema, response: { 200: vaultItemSchema } },
    },
    ({ userId, body }) => createVaultItem(context, userId, body),
  );

  app.patch(
    '/vault-items/:vaultItemId',
    {
      config,
      schema: {
        operationId: 'renameVaultItem',
        params,
        body: z.object({ title: titleSchema }),
        response: { 200: vaultItemSchema },
      },
    },
    ({ session, params, body }) => renameVaultItem(context, session, params.vaultItemId, body.title),
  );

  app.delete(
    '/vault-items/:vaultItemId',
    { schema: { operationId: 'deleteVaultItem', params, response: { 200: emptySchema } } },
    ({ session, params }) => {
      deleteVaultItem(context, session, params.vaultItemId);
      return {};
    },
  );

  app.get(
    '/vault-items/:vaultItemId/file',
    { schema: { operationId: 'downloadVaultItem', params, response: { 200: z.unknown() } } },
    async ({ session, params }, reply) => {
      const { item, content } = await openVaultItem(context, session, params.vaultItemId);
      return reply
        .type(item.mimeType)
        .header('content-length', item.bytes)
        .header('content-disposition', contentDisposition(item.fileName.replaceAll('/', '-')))
        .send(content);
    },
  );
};

export default vaultRoutes;
