import type { Context } from '../../context.js';
import { filterViewers, findResourceScope, type ResourceScope } from '../../db/access/index.js';
import { listHiddenUserIds } from '../../db/repositories/blocks.js';
import { listMemberIds } from '../../db/repositories/families.js';
import type { Resource } from '../../schemas/resources.js';

interface ChangeOptions {
  /** For a change that only shows as this user's part, such as a like: users in a block with them get no event. */
  actorId?: string;
  /** For a change that only some viewers may know of, such as a claim: only the viewers for whom it is true get one. */
  isRecipient?(userId: string): boolean;
}

function listConnectedViewerIds(
  { database, realtime }: Context,
  resource: Resource,
  { familyId, userId }: ResourceScope,
  { actorId, isRecipient = () => true }: ChangeOptions,
): string[] {
  const scopeIds = familyId === null ? [userId ?? ''] : listMemberIds(database, familyId);
  const connectedIds = scopeIds.filter((id) => realtime.isConnected(id) && isRecipient(id));
  const blockedIds = actorId && connectedIds.length > 0 ? listHiddenUserIds(database, actorId) : [];
  const candidateIds = connectedIds.filter((id) => !blockedIds.includes(id));
  return filterViewers(database, candidateIds, resource);
}

/**
 * Emits `resource:changed` after the commit, to those who can see `resource` then, and with `isRemoved` to those who
 * can see it now but not then. Call it in the write's transaction: before an update or a delete, and after a create.
 */
export function announceChange(context: Context, resource: Resource, options: ChangeOptions = {}): void {
  const { database, realtime } = context;
  const scope = findResourceScope(database, resource);
  if (!scope) return;
  const earlierViewerIds = listConnectedViewerIds(context, resource, scope, options);

  database.afterCommit(() => {
    const viewerIds = listConnectedViewerIds(context, resource, scope, options);
    const formerViewerIds = earlierViewerIds.filter((userId) => !viewerIds.includes(userId));
    const { familyId, parentId } = scope;
    const change = { familyId, type: resource.type, id: resource.id, ...(parentId !== null && { parentId }) };
    realtime.emitToUsers(viewerIds, 'resource:changed', change);
    realtime.emitToUsers(formerViewerIds, 'resource:changed', { ...change, isRemoved: true });
  });
}
