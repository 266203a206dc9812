import type { QueryClient } from '@tanstack/react-query';
import type { ApiRequest, ApiResponse, OperationId } from '../api/types';
import type { QueuedWrite } from '../stores/writeStore';
import { readResponse, writeResponse } from './cachedPages';
import { findQueryDefinition } from './definitions';
import { listPathIds } from './requestIds';
import type { ShownWrite } from './types';
import { isCreate } from './writeOrder';

/** True for the account's writes that belong to the family, or to no family. */
export function isInFamily(write: QueuedWrite, accountId: string | undefined, familyId: string | undefined): boolean {
  return write.accountId === accountId && (write.familyId === null || write.familyId === familyId);
}

/** A refused create stays where it was made, marked as not sent. Any other refused write changes nothing. */
export function isShown(write: QueuedWrite): boolean {
  return !write.errorCode || isCreate(write);
}

export function convertToShownWrite(write: QueuedWrite, personId: string): ShownWrite {
  return { ...write, personId };
}

/** The unsent create of a resource that the request's path names. The server does not have that resource yet. */
export function findUnsentCreate<Write extends QueuedWrite>(
  writes: Write[],
  request: { path?: object },
): Write | undefined {
  const pathIds = listPathIds(request);
  return writes.find((write) => isCreate(write) && pathIds.includes(write.createdId));
}

/** `response` as it will be after `writes`, or undefined if one of them deletes it. */
export function applyWrites<Id extends OperationId>(
  operationId: Id,
  request: ApiRequest<Id>,
  response: ApiResponse<Id>,
  writes: ShownWrite[],
): ApiResponse<Id> | undefined {
  const applyWrite = findQueryDefinition(operationId)?.applyWrite;
  if (!applyWrite) return response;
  const { familyId } = (request.path ?? {}) as { familyId?: string };
  return writes
    .filter((write) => !familyId || !write.familyId || write.familyId === familyId)
    .reduce<ApiResponse<Id> | undefined>((data, write) => data && applyWrite(data, write, request), response);
}

/** Stores the effect of an applied write in every cached response, so that it stays shown until they are fetched again. */
export function commitWrite(queryClient: QueryClient, write: ShownWrite): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const [operationId, request] = query.queryKey as [OperationId, ApiRequest<OperationId>];
    const definition = findQueryDefinition(operationId);
    if (!definition?.applyWrite && !definition?.buildUnsentData) continue;
    const cached = readResponse<ApiResponse<OperationId>>(query);
    const response = cached ?? (findUnsentCreate([write], request) && definition.buildUnsentData?.(write, request));
    if (!response) continue;
    const changedResponse = applyWrites(operationId, request, response, [write]);
    if (changedResponse === undefined && !query.isActive()) queryClient.getQueryCache().remove(query);
    if (changedResponse !== undefined && changedResponse !== cached) writeResponse(queryClient, query, changedResponse);
  }
}
