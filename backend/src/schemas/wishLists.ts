import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, idSchema, linkSchema, titleSchema } from './common.js';
import { mediaSchema } from './media.js';
import { createBaseSchema } from './edits.js';

const claimSchema = z.enum(['available', 'mine', 'taken']).meta({ id: 'Claim' });

const giftFields = {
  id: z.string(),
  title: z.string(),
  link: z.string().nullable(),
  priceCents: z.number().nullable(),
  note: z.string(),
};

/** The item as its owner receives it, without any claim field. */
export const wishItemSchema = z
  .object({ ...giftFields, photo: mediaSchema.nullable(), isReceived: z.boolean(), thankedAt: z.string().nullable() })
  .meta({ id: 'WishItem' });

const claimableWishItemSchema = wishItemSchema.extend({ claim: claimSchema }).meta({ id: 'ClaimableWishItem' });

export const wishListSummarySchema = z
  .object({
    id: z.string(),
    personId: z.string(),
    title: z.string(),
    isForBirthday: z.boolean(),
    event: z.object({ id: z.string(), title: z.string() }).nullable().describe('Null unless the caller can see it.'),
    occasion: z.string(),
    itemCount: z.number().describe('Items that are not yet received.'),
  })
  .meta({ id: 'WishListSummary' });

export const wishListSchema = z
  .discriminatedUnion('role', [
    wishListSummarySchema.extend({ role: z.literal('owner'), items: z.array(wishItemSchema) }),
    wishListSummarySchema.extend({ role: z.enum(['guardian', 'relative']), items: z.array(claimableWishItemSchema) }),
  ])
  .meta({ id: 'WishList' });

export const giftIdeaSchema = z
  .object({ ...giftFields, personId: z.string(), authorPersonId: z.string(), claim: claimSchema, isGiven: z.boolean() })
  .meta({ id: 'GiftIdea' });

export const claimedGiftSchema = z
  .object({
    ...giftFields,
    personId: z.string(),
    wishListId: z.string().nullable().describe('Null for a gift idea.'),
    photo: mediaSchema.nullable(),
    isReceived: z.boolean().describe('For a gift idea, whether its claimer marked it as given.'),
    thanksMessage: z.string().nullable().describe('Null until the receiver sends thanks.'),
  })
  .meta({ id: 'ClaimedGift' });

const wishListFields = {
  title: titleSchema,
  isForBirthday: z.boolean(),
  eventId: idSchema.nullable(),
  occasion: createTextSchema(LIMITS.titleLength),
};

export const newWishListSchema = z.object({
  title: titleSchema,
  isForBirthday: wishListFields.isForBirthday.default(false),
  eventId: wishListFields.eventId.default(null),
  occasion: wishListFields.occasion.default(''),
  personId: idSchema.optional().describe('A managed profile. The default is the caller.'),
});

export const wishListChangesSchema = z.object(wishListFields).partial();

const giftInputFields = {
  title: titleSchema,
  link: linkSchema.nullable(),
  priceCents: z.number().int().min(0).max(LIMITS.priceCents).nullable(),
  note: createTextSchema(LIMITS.noteLength),
};

export const giftInputSchema = z.object({
  title: titleSchema,
  link: giftInputFields.link.default(null),
  priceCents: giftInputFields.priceCents.default(null),
  note: giftInputFields.note.default(''),
});

export const giftChangesSchema = z
  .object({ ...giftInputFields, base: createBaseSchema({ note: giftInputFields.note }) })
  .partial();

export const wishItemInputSchema = giftInputSchema.extend({ photoMediaId: idSchema.nullable().default(null) });
export const wishItemChangesSchema = giftChangesSchema.extend({ photoMediaId: idSchema.nullable().optional() });

export type Claim = z.infer<typeof claimSchema>;
export type WishItem = z.infer<typeof wishItemSchema>;
export type WishListSummary = z.infer<typeof wishListSummarySchema>;
export type WishList = z.infer<typeof wishListSchema>;
export type GiftIdea = z.infer<typeof giftIdeaSchema>;
export type ClaimedGift = z.infer<typeof claimedGiftSchema>;
export type WishListChanges = z.infer<typeof wishListChangesSchema>;
export type NewWishList = z.infer<typeof newWishListSchema>;
export type GiftInput = z.infer<typeof giftInputSchema>;
export type WishItemInput = z.infer<typeof wishItemInputSchema>;
export type GiftChanges = z.infer<typeof giftChangesSchema>;
export type WishItemChanges = z.infer<typeof wishItemChangesSchema>;
