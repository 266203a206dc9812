import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import type { Context } from '../../context.js';
import { deleteArchive, findArchiveOf, insertArchive } from '../../db/repositories/archives.js';
import type { SessionRow } from '../../db/repositories/sessions.js';
import { createNotFoundError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import type { Archive } from '../../schemas/archives.js';
import { requireConfirmedIdentity } from '../accounts/sessions.js';
import { decryptStream } from '../media/encryption.js';
import { announceChange } from '../writes/announceChange.js';
import { getPartPath } from './parts.js';

export const buildArchiveJob = defineJob<{ archiveId: string }>('archives.build');
export const expireArchiveJob = defineJob<{ archiveId: string }>('archives.expire');
/** Enqueued by the trigger on `archives`. */
export const removeArchiveFilesJob = defineJob<{ archiveId: string }>('archives.removeFiles');

export function getArchive({ database }: Context, userId: string): Archive | null {
  const row = findArchiveOf(database, userId);
  if (!row) return null;
  const parts = (JSON.parse(row.partSizes) as number[]).map((bytes, index) => ({ number: index + 1, bytes }));
  return {
    id: row.id,
    status: row.expiresAt ? 'ready' : 'building',
    progress: row.progress,
    expiresAt: row.expiresAt,
    parts,
  };
}

/** Replaces a finished archive, and does nothing while one is being built. */
export function requestArchive(context: Context, userId: string): Archive | null {
  return context.database.transaction(() => {
    const current = getArchive(context, userId);
    if (current?.status === 'building') return current;
    if (current) deleteArchive(context.database, current.id);
    const archiveId = randomUUID();
    insertArchive(context.database, { id: archiveId, ownerId: userId });
    announceChange(context, { type: 'archive', id: archiveId });
    context.jobs.enqueue(buildArchiveJob, { archiveId });
    return getArchive(context, userId);
  });
}

export async function openArchivePart(
  context: Context,
  session: SessionRow,
  archiveId: string,
  partNumber: number,
): Promise<{ content: Readable; bytes: number }> {
  const archive = getArchive(context, session.userId);
  const part = archive?.id === archiveId ? archive.parts[partNumber - 1] : undefined;
  if (!part) throw createNotFoundError('archive part', `${archiveId}/${partNumber}`);
  requireConfirmedIdentity(context, session);
  return {
    bytes: part.bytes,
    content: await decryptStream(
      context,
      session.userId,
      createReadStream(getPartPath(context, archiveId, partNumber)),
    ),
  };
}

export function expireArchive(context: Context, archiveId: string): void {
  announceChange(context, { type: 'archive', id: archiveId });
  deleteArchive(context.database, archiveId);
}
