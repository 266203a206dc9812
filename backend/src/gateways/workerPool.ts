import { Piscina } from 'piscina';
import { ApiError } from '../errors.js';
import type { WorkerOutcome, WorkerRequest } from './workerEntry.js';

/** Names an exported function that runs in a worker thread. Its input and output must be cloneable. */
export interface WorkerTask<Input, Output> {
  moduleUrl: string;
  exportName: string;
  /** Exists only at compile time. */
  signature?: (input: Input) => Output;
}

export interface WorkerPool {
  /** Rejects with the `ApiError` that the task threw, if it threw one. */
  run<Input, Output>(task: WorkerTask<Input, Output>, input: Input): Promise<Awaited<Output>>;
  close(): Promise<void>;
}

/** Call this in the module that exports `task`, with `import.meta.url`. */
export function defineWorkerTask<Input, Output>(
  moduleUrl: string,
  task: (input: Input) => Output,
): WorkerTask<Input, Output> {
  return { moduleUrl, exportName: task.name };
}

const THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 30_000;

export function createWorkerPool(entryUrl = new URL('./workerEntry.js', import.meta.url)): WorkerPool {
  const pool = new Piscina<WorkerRequest, WorkerOutcome>({
    filename: entryUrl.href,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    async run<Input, Output>(
      { moduleUrl, exportName }: WorkerTask<Input, Output>,
      input: Input,
    ): Promise<Awaited<Output>> {
      const outcome = await pool.run({ moduleUrl, exportName, input });
      if ('failure' in outcome) throw Object.assign(outcome.failure, { code: outcome.code });
      if ('refusal' in outcome) {
        throw new ApiError(outcome.refusal.statusCode, outcome.refusal.code, outcome.refusal.message);
      }
      return outcome.output as Awaited<Output>;
    },
    close: () => pool.destroy(),
  };
}
