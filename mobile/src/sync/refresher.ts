import { isCancelledError, type Query } from '@tanstack/react-query';
import type { OperationId } from '../api/types';
import type { QueuedWrite } from '../stores/writeStore';
import { findQueryDefinition, getWriteDefinition } from './definitions';
import { listPathIds } from './requestIds';
import type { RefreshTools, ResourceChange } from './types';
import { isCreate, listResourceIds } from './writeOrder';

/** Fetches again the open queries that a change affects, and marks the closed ones stale. */
export interface Refresher {
  refreshChange(change: ResourceChange): void;
  /** For an applied write. Its request need not name its parent, so every query that follows its type is affected. */
  refreshWrite(write: QueuedWrite): void;
  refreshOperations(operationIds: readonly OperationId[]): void;
  refreshAll(): void;
}

/** The response to a write and its `resource:changed` event arrive within this time, and share one refetch. */
const BATCH_DELAY_MS = 100;

function listPathValues({ queryKey }: Query): unknown[] {
  return Object.values((queryKey[1] as { path?: object } | undefined)?.path ?? {});
}

function isFollowing(query: Query, change: ResourceChange, isPathIgnored: boolean): boolean {
  const definition = findQueryDefinition(query.queryKey[0] as OperationId);
  if (!definition) return false;
  const { follows, followsEvery = [], followsRemovals } = definition;
  const pathValues = listPathValues(query);
  const isInPath = [change.id, change.parentId, change.familyId].some((id) => pathValues.includes(id));
  if (change.type === 'family') return true;
  if (followsEvery.includes(change.type) || (followsRemovals && change.isRemoved)) return true;
  if (change.isRemoved && pathValues.includes(change.id)) return true;
  return follows.includes(change.type) && (isPathIgnored || isInPath || pathValues.length === 0);
}

export function createRefresher(tools: RefreshTools): Refresher {
  const { queryClient } = tools;
  const cache = queryClient.getQueryCache();
  /** For each query, the changes by resource id, or null if it is fetched again whole. */
  const batch = new Map<Query, Map<string, ResourceChange> | null>();

  async function refetchQueries(queries: Query[]): Promise<void> {
    const predicate = (query: Query): boolean => queries.includes(query);
    // A running fetch may have read the server before the change, and `invalidateQueries` alone would await it.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }

  function refreshItems(query: Query, changes: ResourceChange[]): void {
    const { refreshItem } = findQueryDefinition(query.queryKey[0] as OperationId) ?? {};
    for (const change of changes) {
      // A cancelled fetch is followed by the refresh that cancelled it.
      refreshItem?.(tools, query, change).catch((error) =>
        isCancelledError(error) ? undefined : refetchQueries([query]),
      );
    }
  }

  function runBatch(): void {
    const entries = [...batch];
    batch.clear();
    const hasSettledData = ({ state }: Query): boolean => state.data !== undefined && state.fetchStatus === 'idle';
    const refetchedQueries = entries
      .filter(([query, changes]) => !changes || !hasSettledData(query))
      .map(([query]) => query);
    void refetchQueries(refetchedQueries);
    for (const [query, changes] of entries) {
      if (changes && !refetchedQueries.includes(query)) refreshItems(query, [...changes.values()]);
    }
  }

  function addToBatch(query: Query, change?: ResourceChange): void {
    if (batch.size === 0) setTimeout(runBatch, BATCH_DELAY_MS);
    const definition = findQueryDefinition(query.queryKey[0] as OperationId);
    const changes = batch.has(query) ? batch.get(query) : new Map<string, ResourceChange>();
    const isItemChange = change && definition?.refreshItem && definition.follows.includes(change.type);
    batch.set(
      query,
      isItemChange && changes
        ? changes.set(change.id, { ...changes.get(change.id), ...change, isRemoved: change.isRemoved })
        : null,
    );
  }

  function addFollowers(change: ResourceChange, isPathIgnored: boolean): void {
    for (const query of cache.getAll().filter((each) => isFollowing(each, change, isPathIgnored))) {
      const isGone = change.isRemoved && listPathValues(query).includes(change.id);
      if (isGone && query.getObserversCount() === 0) cache.remove(query);
      else addToBatch(query, change);
    }
  }

  return {
    refreshChange: (change) => addFollowers(change, false),
    refreshWrite(write) {
      const { type, action } = getWriteDefinition(write);
      if (!type) return;
      const [id = write.accountId] = listResourceIds(write);
      const [parentId] = isCreate(write) ? listPathIds(write.request) : [];
      const isRemoved = action === 'delete' || undefined;
      addFollowers({ familyId: write.familyId, type, id, ...(parentId && { parentId }), isRemoved }, true);
    },
    refreshOperations(operationIds) {
      const queries = cache.getAll().filter(({ queryKey }) => operationIds.includes(queryKey[0] as OperationId));
      queries.forEach((query) => addToBatch(query));
    },
    refreshAll() {
      const queries = cache.getAll().filter(({ queryKey }) => findQueryDefinition(queryKey[0] as OperationId));
      // `isInvalidated` is set at once, because `message:new` reads it to detect a gap in a thread.
      queries.forEach((query) => query.invalidate());
      queries.forEach((query) => addToBatch(query));
    },
  };
}
