import type { components, operations } from './schema.generated';

export type Schemas = components['schemas'];
export type OperationId = keyof operations;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : never;
type Parameters<Id extends OperationId> = operations[Id]['parameters'];

export type RequestBody<Id extends OperationId> = JsonContent<operations[Id]['requestBody']>;

/** `{ path, query, body }`, with the parts that the operation has. */
export type ApiRequest<Id extends OperationId> = Pick<Parameters<Id>, 'path' | 'query'> &
  ([RequestBody<Id>] extends [never] ? { body?: never } : { body: RequestBody<Id> });

export type ApiResponse<Id extends OperationId> = operations[Id]['responses'] extends { 200: infer Response }
  ? JsonContent<Response>
  : never;
