import { z } from 'zod';

export const accessGrantSchema = z
  .object({
    id: z.string(),
    secretType: z.enum(['journal', 'timeCapsule']),
    title: z.string().nullable().describe('Null for a caller who cannot see the journal or the capsule.'),
    ownerName: z.string(),
    isOwner: z.boolean(),
    personId: z.string(),
    personName: z.string(),
    hasAccount: z.boolean(),
    status: z.enum(['pending', 'scheduled', 'approved', 'declined']),
    reason: z.enum(['descendant', 'invite', 'merge', 'guardianship']),
    actorName: z.string().nullable().describe('The member whose invite, merge or guardianship needs approval.'),
    approvesAt: z.string().nullable().describe('With status "scheduled", the end of the objection period.'),
    approval: z.enum(['immediate', 'delayed', 'none']).describe('When the caller’s approval would take effect.'),
    createdAt: z.string(),
  })
  .meta({ id: 'AccessGrant' });

export type AccessGrant = z.infer<typeof accessGrantSchema>;
