import { z } from 'zod';
import { emailSchema, idSchema } from './common.js';
import { mediaSchema } from './media.js';
import { extraLinkIdsSchema } from './people.js';

/** The invitee's relation to `relatedPersonId`. "self" links the invitee's account to that Person. */
const relationTypeSchema = z.enum(['partner', 'parent', 'child', 'self']);

export const inviteInputSchema = z.object({
  email: emailSchema.optional(),
  relationType: relationTypeSchema,
  /** The inviter's own Person by default. */
  relatedPersonId: idSchema.optional(),
  parentIds: extraLinkIdsSchema.optional().describe('The invitee’s further parents: people, or the caller’s invites.'),
  childIds: extraLinkIdsSchema.optional().describe('The invitee’s further children: people, or the caller’s invites.'),
});

export const inviteSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    relationType: relationTypeSchema,
    relatedPersonId: z.string(),
    relatedPersonName: z.string(),
    status: z.enum(['pending', 'expired']),
    expiresAt: z.string(),
    url: z.string(),
  })
  .meta({ id: 'Invite' });

export const invitePreviewSchema = z
  .object({
    id: z.string(),
    familyId: z.string(),
    familyName: z.string(),
    inviterName: z.string(),
    inviterPhoto: mediaSchema.nullable(),
    /** The name of the Person that a "self" invite links to. */
    inviteeName: z.string().nullable(),
    inviteeBirthDate: z.string().nullable(),
    inviteePhoto: mediaSchema.nullable(),
  })
  .meta({ id: 'InvitePreview' });

export const inviteeSchema = z.object({ name: z.string(), photo: mediaSchema.nullable() }).meta({ id: 'Invitee' });

export type RelationType = z.infer<typeof relationTypeSchema>;
export type InviteInput = z.infer<typeof inviteInputSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type Invitee = z.infer<typeof inviteeSchema>;
