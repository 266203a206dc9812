import { ApiError } from '../../errors.js';

/** For a list after `applyListEdit`, whose request schema bounds only the additions. */
export function assertListWithinLimit(field: string, ids: string[], maxCount: number): void {
  if (ids.length > maxCount) {
    throw new ApiError(400, 'LIMIT_EXCEEDED', `${field} would have ${ids.length} entries; the limit is ${maxCount}.`);
  }
}
