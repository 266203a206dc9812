import { ApiError } from '../errors.js';

export interface WorkerRequest {
  moduleUrl: string;
  exportName: string;
  input: unknown;
}

export type WorkerOutcome = { output: unknown } | { refusal: Pick<ApiError, 'statusCode' | 'code' | 'message'> };

/** An `ApiError` crosses the thread boundary as data, because cloning an error drops its fields. */
export default async function runTask({ moduleUrl, exportName, input }: WorkerRequest): Promise<WorkerOutcome> {
  const taskModule = await import(moduleUrl);
  try {
    return { output: await taskModule[exportName](input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { statusCode: error.statusCode, code: error.code, message: error.message } };
  }
}
