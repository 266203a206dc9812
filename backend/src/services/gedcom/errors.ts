import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';

export function createNotGedcomError(reason: string): ApiError {
  return new ApiError(400, 'NOT_A_GEDCOM_FILE', `This isn't a genealogy file: ${reason}`);
}

export function createTooLargeError(): ApiError {
  const message = `The file exceeds the limit of ${LIMITS.gedcomBytes} bytes unpacked or ${LIMITS.gedcomPersonCount} people.`;
  return new ApiError(400, 'LIMIT_EXCEEDED', message);
}
