import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.js';
import { listMemberships } from '../../db/repositories/families.js';
import { completeImportRemovals } from './importRemoval.js';

/** By family id, the promise of the last queued `work`. */
const lockQueues = new Map<string, Promise<unknown>>();

/**
 * Runs `work`, which reads or changes a family's tree over many transactions, after such earlier work has ended.
 * An import that is half committed or half undone is settled first, so `work` always sees a whole tree.
 */
export async function withTreeLock<Result>(
  context: Context,
  familyId: string,
  work: () => Promise<Result> | Result,
): Promise<Result> {
  const result = Promise.allSettled([lockQueues.get(familyId)])
    .then(() => completeImportRemovals(context, familyId))
    .then(work);
  lockQueues.set(familyId, result);
  try {
    return await result;
  } finally {
    if (lockQueues.get(familyId) === result) lockQueues.delete(familyId);
  }
}

export function waitForTree(context: Context, familyId: string): Promise<void> {
  return withTreeLock(context, familyId, () => undefined);
}

/** A `preHandler` for the routes that read or edit a tree. It waits only for the locks of the families of `userId`. */
export async function waitForCallerTrees({ server: { context }, userId }: FastifyRequest): Promise<void> {
  for (const { familyId } of listMemberships(context.database, userId)) await waitForTree(context, familyId);
}
