import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, emailSchema, idSchema, localeSchema, timeZoneSchema } from './common.js';

const themeSchema = z.enum(['classic', 'warm']);
const weekdaySchema = z.number().int().min(1).max(7).describe('1 is Monday and 7 is Sunday.');

export const membershipSchema = z
  .object({ familyId: z.string(), familyName: z.string(), personId: z.string(), isAdmin: z.boolean() })
  .meta({ id: 'Membership' });

const ownDeathReportSchema = z
  .object({ personId: z.string(), familyName: z.string(), reporterName: z.string().nullable(), isFinal: z.boolean() })
  .meta({ id: 'OwnDeathReport' });

export const accountSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    timeZone: z.string(),
    locale: z.string(),
    firstWeekday: weekdaySchema,
    theme: themeSchema,
    discoverableByEmail: z.boolean(),
    hasPassword: z.boolean(),
    premiumUntil: z.string().nullable(),
    isPremium: z.boolean(),
    hasVaultItems: z.boolean(),
    memberships: z.array(membershipSchema),
    removedFromFamilyName: z.string().nullable().describe('Set if the latest membership to end was ended by an admin.'),
    deathReports: z.array(ownDeathReportSchema).describe('The reports that the account’s holder has died.'),
  })
  .meta({ id: 'Account' });

export const accountChangesSchema = z
  .object({
    theme: themeSchema,
    timeZone: timeZoneSchema,
    locale: localeSchema,
    firstWeekday: weekdaySchema,
    discoverableByEmail: z.boolean(),
  })
  .partial();

/** A password as typed. NFC makes an accented one match across keyboards. */
export const passwordSchema = z
  .string()
  .max(2 * LIMITS.passwordLength)
  .normalize('NFC');
export const newPasswordSchema = passwordSchema.min(LIMITS.passwordMinLength);
export const codeSchema = z
  .string()
  .max(LIMITS.idLength)
  .overwrite((code) => code.replace(/\s/g, ''));

export const deviceSchema = z.object({
  deviceName: createTextSchema(LIMITS.nameLength).default('Phone'),
  timeZone: timeZoneSchema.default('UTC'),
});

/** The proof of a challenge: `email` with `code`, or the `token` of its link. */
export const proofSchema = z.union([z.object({ email: emailSchema, code: codeSchema }), z.object({ token: idSchema })]);

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });

export const deviceSessionSchema = z
  .object({ id: z.string(), deviceName: z.string(), createdAt: z.string(), isCurrent: z.boolean() })
  .meta({ id: 'DeviceSession' });

export type Account = z.infer<typeof accountSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type Proof = z.infer<typeof proofSchema>;
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
