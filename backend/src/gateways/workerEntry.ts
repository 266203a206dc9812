import { ApiError } from '../errors.js';

export interface WorkerRequest {
  moduleUrl: string;
  exportName: string;
  input: unknown;
}

export type WorkerOutcome =
  | { output: unknown }
  | { refusal: Pick<ApiError, 'statusCode' | 'code' | 'message'> }
  | { failure: Error; code: string | undefined };

/** An error's code crosses the thread boundary as data, because cloning an error drops its fields. */
export default async function runTask({ moduleUrl, exportName, input }: WorkerRequest): Promise<WorkerOutcome> {
  const taskModule = await import(moduleUrl);
  try {
    return { output: await taskModule[exportName](input) };
  } catch (error) {
    if (!(error instanceof ApiError)) return { failure: error as Error, code: (error as NodeJS.ErrnoException).code };
    return { refusal: { statusCode: error.statusCode, code: error.code, message: error.message } };
  }
}
