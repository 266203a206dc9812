import { z } from 'zod';

export const themeSchema = z.enum(['classic', 'warm']);

export const membershipSchema = z
  .object({ familyId: z.string(), familyName: z.string(), personId: z.string(), isAdmin: z.boolean() })
  .meta({ id: 'Membership' });

export const accountSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    timeZone: z.string(),
    theme: themeSchema,
    discoverableByEmail: z.boolean(),
    hasPassword: z.boolean(),
    premiumUntil: z.string().nullable(),
    isPremium: z.boolean(),
    memberships: z.array(membershipSchema),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
