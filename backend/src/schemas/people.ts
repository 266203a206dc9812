import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, idSchema, nameSchema, partialDateSchema } from './common.js';
import { createBaseSchema } from './edits.js';
import { mediaSchema } from './media.js';

export const personParamsSchema = z.object({ personId: idSchema });

const personKindSchema = z.enum(['member', 'child', 'pet', 'memorial', 'placeholder']);
export const coupleStatusSchema = z.enum(['married', 'partnered', 'former']);
const relationshipTypeSchema = z.enum(['parent', 'partner']);
const relationStepSchema = z.enum(['parent', 'child', 'partner', 'formerPartner']);

export const personSchema = z
  .object({
    id: z.string(),
    userId: z.string().nullable(),
    name: z.string(),
    calledName: z.string().nullable().describe('Shown in place of the first name.'),
    kind: personKindSchema,
    birthDate: z.string().nullable(),
    deathDate: z.string().nullable(),
    isDeceased: z.boolean(),
    isAdmin: z.boolean(),
    isUnknownParent: z.boolean().describe('A placeholder that joins siblings. Their next real parent replaces it.'),
    isPremium: z.boolean(),
    guardianIds: z.array(z.string()),
    photo: mediaSchema.nullable(),
    relation: z.string().describe('The relation key from the viewer’s side. A composed key joins its parts with ".".'),
  })
  .meta({ id: 'Person' });

export const relationshipSchema = z
  .object({
    id: z.string(),
    type: relationshipTypeSchema,
    fromPersonId: z.string().describe('For the type "parent", the parent.'),
    toPersonId: z.string(),
    coupleStatus: coupleStatusSchema.nullable(),
  })
  .meta({ id: 'Relationship' });

export const treeSchema = z
  .object({ people: z.array(personSchema), relationships: z.array(relationshipSchema) })
  .meta({ id: 'Tree' });

const deathReportSchema = z
  .object({
    reporterId: z.string().nullable(),
    deathDate: z.string(),
    objectionDeadline: z.string(),
    status: z.enum(['awaitingConfirmation', 'waiting', 'final']),
    canConfirm: z.boolean(),
  })
  .meta({ id: 'DeathReport' });

const profileOfferSchema = z
  .object({
    id: z.string(),
    name: z.string().nullable(),
    calledName: z.string().nullable(),
    birthDate: z.string().nullable(),
    deathDate: z.string().nullable(),
    bio: z.string().nullable(),
    photo: mediaSchema.nullable(),
  })
  .meta({ id: 'ProfileOffer' });

export const profileSchema = personSchema
  .extend({
    bio: z.string(),
    isPetCardEnabled: z.boolean(),
    hasAccount: z.boolean().describe('True for a member, and for a former member whose account still exists.'),
    canEdit: z.boolean(),
    offers: z.array(profileOfferSchema).describe('Details of merged duplicates, for the member or the guardians.'),
    deathReport: deathReportSchema.nullable(),
    relationChain: z
      .array(z.object({ step: relationStepSchema, person: personSchema }))
      .describe(
        'From the viewer to this person. `step` is what each person is to the one before. Empty past the search limits.',
      ),
    relatives: z.array(z.object({ step: relationStepSchema, relationship: relationshipSchema, person: personSchema })),
  })
  .meta({ id: 'Profile' });

const bioSchema = createTextSchema(LIMITS.bioLength);

export const personInputSchema = z.object({
  name: nameSchema,
  calledName: nameSchema.nullish(),
  kind: personKindSchema.exclude(['member']),
  bio: bioSchema.optional(),
  birthDate: partialDateSchema.nullish(),
  deathDate: partialDateSchema.nullish(),
  isDeceased: z.boolean().optional(),
  isPetCardEnabled: z.boolean().optional(),
  photoId: idSchema.nullish(),
});

export const personChangesSchema = personInputSchema.extend({ base: createBaseSchema({ bio: bioSchema }) }).partial();

export const relationshipInputSchema = z.object({
  type: relationshipTypeSchema,
  fromPersonId: idSchema,
  toPersonId: idSchema,
  coupleStatus: coupleStatusSchema.nullish(),
});

export const extraLinkIdsSchema = z.array(idSchema).max(LIMITS.extraLinkCount);

export const relativeInputSchema = z.object({
  relation: z.enum(['parent', 'child', 'partner', 'sibling']),
  relative: z.union([z.object({ personId: idSchema }), personInputSchema]),
  coupleStatus: coupleStatusSchema.optional(),
  parentPersonIds: extraLinkIdsSchema
    .optional()
    .describe('For a child, the further parents. For a sibling, the shared parents; the default is all.'),
  childPersonIds: extraLinkIdsSchema.optional().describe('For a parent or a partner, their further children.'),
  partnerPersonId: idSchema.optional().describe('For a parent, their partner.'),
  keepsUnknownParent: z.boolean().optional().describe('If true, a new parent does not replace an unknown one.'),
});

export type Person = z.infer<typeof personSchema>;
export type PersonKind = z.infer<typeof personKindSchema>;
export type CoupleStatus = z.infer<typeof coupleStatusSchema>;
export type Tree = z.infer<typeof treeSchema>;
export type ProfileOffer = z.infer<typeof profileOfferSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type DeathReport = z.infer<typeof deathReportSchema>;
export type PersonInput = z.infer<typeof personInputSchema>;
export type PersonChanges = z.infer<typeof personChangesSchema>;
export type RelationshipInput = z.infer<typeof relationshipInputSchema>;
export type RelativeInput = z.infer<typeof relativeInputSchema>;
