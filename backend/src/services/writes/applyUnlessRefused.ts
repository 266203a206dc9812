import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';

/** Runs an optional part of a write. If `change` throws an `ApiError`, only `change` is rolled back. */
export function applyUnlessRefused({ database }: Context, change: () => unknown): void {
  try {
    database.transaction(change);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}
