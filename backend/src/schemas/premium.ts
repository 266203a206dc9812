import { z } from 'zod';
import { LIMITS } from '../limits.js';

const storeSchema = z.enum(['apple', 'google']);

export const premiumSchema = z
  .object({
    isPremium: z.boolean(),
    premiumUntil: z.string().nullable(),
    subscribedStore: storeSchema.nullable().describe('The store of a subscription that is in force.'),
    playSuspension: z
      .enum(['onHold', 'paused'])
      .nullable()
      .describe('Set while a Google Play subscription is on hold or paused. Offer no plan then.'),
    availableStores: z.array(storeSchema).describe('The stores whose purchases this server can verify.'),
    accountToken: z.string().describe('Passed to the store with a purchase, which ties it to this account.'),
    productIds: z.object({ monthly: z.string(), yearly: z.string() }),
  })
  .meta({ id: 'Premium' });

export const purchaseInputSchema = z.object({
  store: storeSchema,
  token: z
    .string()
    .min(1)
    .max(LIMITS.storeTokenLength)
    .describe('Apple’s signed transaction, or Google’s purchase token.'),
});

export type Premium = z.infer<typeof premiumSchema>;
export type PurchaseInput = z.infer<typeof purchaseInputSchema>;
