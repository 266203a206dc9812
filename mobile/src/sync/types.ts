import type { Query, QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { ApiRequest, ApiResponse, OperationId, RequestBody, Schemas } from '../api/types';
import type { WriteContent, WriteState } from '../stores/writeStore';

export type ResourceType = Schemas['ResourceType'];
export type ResourceChange = Schemas['ResourceChange'];

/** How the queue treats one operation. */
export interface WriteDefinition<Id extends OperationId = OperationId> {
  /** The type of the resource that it changes. The queries that follow this type are fetched again after it. */
  type: ResourceType | null;
  /** A "create" makes the resource `createdId`. A "delete" removes the one in its path, and succeeds on NOT_FOUND. */
  action: 'create' | 'update' | 'delete';
  /** True for a write that belongs to no family. */
  isAccountWide?: true;
  /** Hides it from the user and drops it on a refusal, for a write that holds nothing that they made. */
  isSilent?: true;
  /** For a create: the edit whose body has the same field names, and so is folded into it while it is unsent. */
  editedBy?: OperationId;
  /** For a create: the operation that deletes the resource, and its path parameter. Discarding the write queues it. */
  deletedBy?: { operationId: OperationId; parameter: string };
  /** For an edit: the long text fields, whose earlier values are sent in `base`. */
  textFields?: string[];
  /** For an edit of an audience. */
  audience?: {
    /** A later narrowing restricts these fields in the resource's queued writes, so that they cannot undo it. */
    fields: string[];
    /** The `narrowing` part is queued as a write of its own, so no refusal or upload of the `rest` affects it. */
    split(body: RequestBody<Id>): { narrowing: RequestBody<Id>; rest: RequestBody<Id> };
  };
  /** Returns one request that replaces an unsent write to the same path and the next one, or undefined to send both. */
  combine?(earlier: ApiRequest<Id>, later: ApiRequest<Id>): ApiRequest<Id> | undefined;
}

/** A queued write, with what `applyWrite` needs to build the server's future response. `operationId` narrows it. */
export type ShownWrite<Id extends OperationId = OperationId> = {
  [Each in Id]: WriteContent<Each> & {
    /** Set once the server has answered. */
    response?: ApiResponse<Each>;
  };
}[Id] &
  WriteState & {
    /** The author's Person in the write's family. */
    personId: string;
  };

export interface RefreshTools {
  api: ApiClient;
  queryClient: QueryClient;
}

/** How one read operation is kept current. For a paged operation, `data` holds the items of all loaded pages. */
export interface QueryDefinition<Id extends OperationId = OperationId> {
  /**
   * It is fetched again when a resource of one of these types changes whose `id`, `parentId` or `familyId` is in the
   * request's path, or if the request has no path. Every query follows its family and a reconnection.
   */
  follows: ResourceType[];
  /** It is fetched again when any resource of one of these types changes. */
  followsEvery?: ResourceType[];
  /** It is fetched again when any resource is deleted or hidden. */
  followsRemovals?: true;
  /** Replaces the refetch, for a long list in which one item changed. If it rejects, the list is fetched again. */
  refreshItem?(tools: RefreshTools, query: Query, change: ResourceChange): Promise<void>;
  /**
   * Returns `data` as it will be after `write`, the same object if it is unaffected, or undefined if the write deletes
   * it. `data` may already include the write, so applying it twice must change nothing.
   */
  applyWrite?(data: ApiResponse<Id>, write: ShownWrite, request: ApiRequest<Id>): ApiResponse<Id> | undefined;
  /** The response for a request whose path has the `createdId` of this unsent create. */
  buildUnsentData?(write: ShownWrite, request: ApiRequest<Id>): ApiResponse<Id> | undefined;
}

export type WriteDefinitions = { [Id in OperationId]?: WriteDefinition<Id> };
export type QueryDefinitions = { [Id in OperationId]?: QueryDefinition<Id> };
