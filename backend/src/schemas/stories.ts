import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, idSchema, titleSchema } from './common.js';
import { createBaseSchema, createListEditSchema } from './edits.js';
import { mediaSchema } from './media.js';
import { personSchema } from './people.js';

export const themeSchema = z.enum(['childhood', 'school', 'work', 'love', 'parenting']);

export const promptSchema = z
  .object({
    id: z.string(),
    theme: themeSchema,
    text: z.string(),
    aboutText: z.string().describe('The question about someone else. "{name}" stands for their first name.'),
    heading: z.string(),
  })
  .meta({ id: 'Prompt' });

export const answerSchema = z
  .object({
    id: z.string(),
    promptId: z.string(),
    subjectPersonId: z.string(),
    subjectName: z.string(),
    authorId: z.string(),
    authorPersonId: z.string(),
    text: z.string(),
    media: z.array(mediaSchema),
    createdAt: z.string(),
  })
  .meta({ id: 'Answer' });

const answerTextSchema = createTextSchema(LIMITS.answerLength);
const ANSWER_MEDIA_COUNT = 2;

export const answerInputSchema = z.object({
  promptId: idSchema,
  subjectPersonId: idSchema,
  text: answerTextSchema,
  mediaIds: z.array(idSchema).max(ANSWER_MEDIA_COUNT).optional().describe('At most one photo and one recording.'),
});

export const answerChangesSchema = z
  .object({
    text: answerTextSchema,
    mediaIds: createListEditSchema(ANSWER_MEDIA_COUNT),
    base: createBaseSchema({ text: answerTextSchema }),
  })
  .partial();

export const storyOverviewSchema = z
  .object({
    weeklyPromptId: z.string(),
    weeklyAuthorPersonIds: z.array(z.string()),
    requests: z.array(z.object({ promptId: z.string(), authorId: z.string() })),
    answeredPromptIds: z.array(z.string()).describe('The prompts that the caller has answered about the subject.'),
  })
  .meta({ id: 'StoryOverview' });

const sectionSchema = z
  .object({
    answerId: z.string(),
    heading: z.string(),
    text: z.string(),
    media: z.array(mediaSchema),
    state: z.enum(['included', 'offered', 'excluded']),
    attribution: z
      .object({ name: z.string(), calledName: z.string().nullable(), relation: z.string() })
      .nullable()
      .describe('The author, and what they are to the subject. Null for the subject’s own words.'),
    isEdited: z.boolean(),
    newerText: z.string().nullable().describe('For an editor, the answer’s text if its author has changed it since.'),
  })
  .meta({ id: 'BiographySection' });

const decisionSchema = z.enum(['approved', 'flagged']);

const chapterSchema = z
  .object({
    theme: themeSchema,
    title: z.string(),
    revision: z.number(),
    status: z.enum(['draft', 'approved', 'flagged']),
    hasEditorApproval: z.boolean(),
    sections: z.array(sectionSchema).describe('Only an editor gets the offered and excluded ones.'),
    reviews: z.array(z.object({ authorPersonId: z.string(), decision: decisionSchema, note: z.string() })),
  })
  .meta({ id: 'BiographyChapter' });

const biographyStatusSchema = z.enum(['draft', 'in_review', 'approved']);

export const biographySchema = z
  .object({
    person: personSchema,
    status: biographyStatusSchema,
    canEdit: z.boolean(),
    chapters: z.array(chapterSchema),
  })
  .meta({ id: 'Biography' });

export const biographySummarySchema = z
  .object({ id: z.string(), person: personSchema, status: biographyStatusSchema, answerCount: z.number() })
  .meta({ id: 'BiographySummary' });

const revisionSchema = z.number().int().min(0).describe('The chapter’s revision that the caller read.');

export const chapterChangesSchema = z.object({
  revision: revisionSchema.optional(),
  title: titleSchema.optional(),
  sections: z
    .array(
      z.object({
        answerId: idSchema,
        isIncluded: z.boolean().optional(),
        text: answerTextSchema.optional(),
        base: createBaseSchema({ text: answerTextSchema }).optional(),
        offeredText: answerTextSchema.optional().describe('The section’s newerText that the editor was shown.'),
        isOfferSettled: z.boolean().optional().describe('Ends the offer of a new or changed answer, taken or not.'),
      }),
    )
    .max(LIMITS.selectedPeopleCount)
    .optional(),
});

export const reviewInputSchema = z.object({
  revision: revisionSchema,
  decision: decisionSchema,
  note: createTextSchema(LIMITS.noteLength).default(''),
});

export type Theme = z.infer<typeof themeSchema>;
export type Prompt = z.infer<typeof promptSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type AnswerChanges = z.infer<typeof answerChangesSchema>;
export type AnswerInput = z.infer<typeof answerInputSchema>;
export type StoryOverview = z.infer<typeof storyOverviewSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type Biography = z.infer<typeof biographySchema>;
export type BiographySummary = z.infer<typeof biographySummarySchema>;
export type ChapterChanges = z.infer<typeof chapterChangesSchema>;
export type ReviewInput = z.infer<typeof reviewInputSchema>;
