import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { ApiError } from '../errors.js';
import type { WorkerOutcome, WorkerRequest } from './workerEntry.js';

/** Names an exported function that runs in a worker thread. Its input and output must be cloneable. */
export interface WorkerTask<Input, Output> {
  moduleUrl: string;
  exportName: string;
  /** The task usually takes milliseconds. It has a thread that longer tasks do not occupy, with a small heap. */
  isShort?: boolean;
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
  options: { isShort?: boolean } = {},
): WorkerTask<Input, Output> {
  return { moduleUrl, exportName: task.name, ...options };
}

const LONG_TASK_THREAD_COUNT = 2;
const SHORT_TASK_THREAD_COUNT = 1;
const IDLE_TIMEOUT_MS = 30_000;
/** Buffers are outside the heap, and do not count. */
const SHORT_TASK_LIMITS = { maxOldGenerationSizeMb: 256 };

/** True if `error` is the rejection of a task that exceeded the heap limit of its thread. */
export function isHeapLimitError(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
}

export function createWorkerPool(entryUrl = new URL('./workerEntry.js', import.meta.url)): WorkerPool {
  const createPool = (maxThreads: number, resourceLimits?: ResourceLimits): Piscina<WorkerRequest, WorkerOutcome> =>
    new Piscina({ filename: entryUrl.href, minThreads: 0, maxThreads, idleTimeout: IDLE_TIMEOUT_MS, resourceLimits });
  const longTaskPool = createPool(LONG_TASK_THREAD_COUNT);
  const shortTaskPool = createPool(SHORT_TASK_THREAD_COUNT, SHORT_TASK_LIMITS);
  return {
    async run<Input, Output>(
      { moduleUrl, exportName, isShort }: WorkerTask<Input, Output>,
      input: Input,
    ): Promise<Awaited<Output>> {
      const outcome = await (isShort ? shortTaskPool : longTaskPool).run({ moduleUrl, exportName, input });
      if ('failure' in outcome) throw Object.assign(outcome.failure, { code: outcome.code });
      if ('refusal' in outcome) {
        throw new ApiError(outcome.refusal.statusCode, outcome.refusal.code, outcome.refusal.message);
      }
      return outcome.output as Awaited<Output>;
    },
    close: async () => void (await Promise.all([longTaskPool.destroy(), shortTaskPool.destroy()])),
  };
}
