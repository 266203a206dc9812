import { z } from 'zod';

export const mediaKindSchema = z.enum(['photo', 'video', 'audio', 'document']);

export const mediaSchema = z
  .object({
    id: z.string(),
    kind: mediaKindSchema,
    url: z.string(),
    thumbnailUrl: z.string().nullable(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    thumbhash: z.string().nullable(),
    durationSec: z.number().nullable(),
  })
  .meta({ id: 'Media' });

export const mediaDetailsSchema = mediaSchema
  .extend({
    fullUrl: z.string(),
    fileName: z.string(),
    bytes: z.number(),
    takenAt: z.string().nullable(),
    takenLocalTime: z
      .string()
      .nullable()
      .describe('The wall-clock time, or part of it: "1962-06" or "2024-01-01T07:26:12".'),
    caption: z.string().nullable().describe('From the file. Only its uploader gets it.'),
  })
  .meta({ id: 'MediaDetails' });

export type MediaDetails = z.infer<typeof mediaDetailsSchema>;
export type MediaKind = z.infer<typeof mediaKindSchema>;
export type Media = z.infer<typeof mediaSchema>;
