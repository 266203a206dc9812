import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { printedPageSchema } from './printedPages.js';
import { createTextSchema, idSchema, nameSchema } from './common.js';
import { mediaSchema } from './media.js';
import { yearSchema } from './yearbooks.js';

export const productSchema = z.enum(['photoBook', 'bioBook', 'card', 'calendar']);

const priceSchema = z
  .object({ subtotalCents: z.number(), discountCents: z.number(), totalCents: z.number() })
  .meta({ id: 'KeepsakePrice' });

export const shopSchema = z
  .object({
    isOrderingAvailable: z.boolean(),
    products: z.array(priceSchema.extend({ product: productSchema })),
  })
  .meta({ id: 'Shop' });

export const keepsakeContentSchema = z
  .discriminatedUnion('source', [
    z.object({
      source: z.literal('photos'),
      title: nameSchema,
      mediaIds: z.array(idSchema).min(1).max(LIMITS.photoBookPhotoCount).describe('The first is also the cover.'),
    }),
    z.object({ source: z.literal('yearbook'), year: yearSchema }),
    z.object({ source: z.literal('biography'), personId: idSchema }),
    z.object({ source: z.literal('card'), cardId: idSchema }),
    z.object({ source: z.literal('calendar'), startMonth: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/) }),
  ])
  .meta({ id: 'KeepsakeContent' });

export const keepsakePreviewSchema = priceSchema
  .extend({
    product: productSchema,
    title: z.string(),
    pages: z.array(printedPageSchema),
    printedPageCount: z.number().describe('The length of `pages`, except for a biography, whose chapters flow.'),
    unavailablePhotoIds: z.array(z.string()).describe('The `mediaIds` that are deleted or hidden, and so left out.'),
    lowResolutionPhotoIds: z.array(z.string()),
    unprintableCharacters: z.array(z.string()),
  })
  .meta({ id: 'KeepsakePreview' });

// Control characters could inject lines into a shipping label, or escape sequences into the operator's terminal.
const addressLineSchema = createTextSchema(LIMITS.nameLength).refine(
  (line) => !/\p{Cc}/u.test(line),
  'must be one line of text',
);

const addressSchema = z
  .object({
    name: addressLineSchema.min(1),
    street: addressLineSchema.min(1),
    unit: addressLineSchema.default(''),
    city: addressLineSchema.min(1),
    region: addressLineSchema.default(''),
    postalCode: addressLineSchema.default(''),
    country: addressLineSchema.min(1),
  })
  .meta({ id: 'Address' });

export const orderInputSchema = z.object({ content: keepsakeContentSchema, address: addressSchema });

export const orderSchema = priceSchema
  .extend({
    id: z.string(),
    reference: z.string().describe('A short order number, for receipts and support.'),
    product: productSchema,
    title: z.string(),
    cover: mediaSchema.nullable(),
    address: addressSchema,
    status: z.enum(['unpaid', 'paid', 'shipped', 'delivered', 'cancelled']),
    hasPrintFile: z.boolean(),
    receiptUrl: z.string().nullable(),
    trackingNumber: z.string().nullable(),
    trackingUrl: z.string().nullable(),
    createdAt: z.string(),
    payBefore: z.string(),
    paidAt: z.string().nullable(),
    shippedAt: z.string().nullable(),
    deliveredAt: z.string().nullable(),
    cancelledAt: z.string().nullable(),
  })
  .meta({ id: 'KeepsakeOrder' });

export type Product = z.infer<typeof productSchema>;
export type Price = z.infer<typeof priceSchema>;
export type Shop = z.infer<typeof shopSchema>;
export type KeepsakeContent = z.infer<typeof keepsakeContentSchema>;
export type KeepsakePreview = z.infer<typeof keepsakePreviewSchema>;
export type Address = z.infer<typeof addressSchema>;
export type OrderInput = z.infer<typeof orderInputSchema>;
export type Order = z.infer<typeof orderSchema>;
