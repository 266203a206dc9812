import { z } from 'zod';

export const healthSchema = z.object({
  status: z.literal('ok'),
  hasFailingJobs: z.boolean().describe('A job has failed three times and is still being retried.'),
  failedJobCount: z.number().describe('The jobs whose last attempt failed.'),
  lastBackupAgeHours: z.number().nullable().describe('Null before the first backup.'),
  freeDiskGigabytes: z.number(),
  isSystemTimeIgnored: z.boolean().describe('The system time has jumped, and the server is not following it.'),
});

export type Health = z.infer<typeof healthSchema>;
