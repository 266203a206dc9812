import { z } from 'zod';

/** Every kind of row that has a visibility rule. `db/resources/` defines each. */
export const resourceTypeSchema = z
  .enum([
    'user',
    'family',
    'invite',
    'report',
    'archive',
    'person',
    'profileOffer',
    'post',
    'comment',
    'card',
    'cardEntry',
    'conversation',
    'message',
    'event',
    'trip',
    'tripItem',
    'monthPhoto',
    'wishList',
    'wishItem',
    'giftIdea',
    'answer',
    'biography',
    'journal',
    'accessGrant',
    'vaultItem',
    'timeCapsule',
    'timeCapsuleItem',
    'keepsakeOrder',
  ])
  .meta({ id: 'ResourceType' });

export const resourceChangeSchema = z
  .object({
    familyId: z.string().nullable().describe('Null for a resource that belongs to the account.'),
    type: resourceTypeSchema,
    id: z.string(),
    parentId: z.string().optional().describe('The resource that contains it, such as a comment’s post.'),
    isRemoved: z.literal(true).optional().describe('It was deleted, or the recipient can no longer see it.'),
  })
  .meta({ id: 'ResourceChange' });

export type ResourceType = z.infer<typeof resourceTypeSchema>;

export interface Resource {
  type: ResourceType;
  id: string;
}
