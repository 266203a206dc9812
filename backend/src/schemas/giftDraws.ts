import { z } from 'zod';
import { idListSchema } from './common.js';

const matchStateSchema = z.enum(['unrevealed', 'revealed', 'changed']);

/** The fields of a draw that every guest may read. Only `revealMatch` returns a receiver. */
export const giftDrawSchema = z
  .object({
    participantIds: z.array(z.string()),
    arePartnersExcluded: z.boolean(),
    revealedCount: z.number().nullable().describe('Null unless the caller is a host.'),
    canRedraw: z.boolean().describe('False unless the caller is a host.'),
    ownGivers: z
      .array(z.object({ personId: z.string(), state: matchStateSchema }))
      .describe('The caller and the profiles that they manage, where those take part.'),
  })
  .meta({ id: 'GiftDraw' });

export const giftMatchSchema = z.object({ receiverPersonId: z.string() }).meta({ id: 'GiftMatch' });

export const drawInputSchema = z.object({
  arePartnersExcluded: z.boolean().default(false),
  excludedPersonIds: idListSchema
    .default([])
    .describe('Guests to leave out. It must include the event’s guestIdsWithoutGuardian.'),
});

export type DrawInput = z.infer<typeof drawInputSchema>;
export type MatchState = z.infer<typeof matchStateSchema>;
export type GiftDraw = z.infer<typeof giftDrawSchema>;
export type GiftMatch = z.infer<typeof giftMatchSchema>;
