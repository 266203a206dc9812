/** A refusal by the server, or with the code NETWORK_ERROR, no answer at all. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    readonly status = 0,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'UNEXPECTED';
}

/** True when the same request may succeed later. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return (
    ['NETWORK_ERROR', 'REQUEST_IN_PROGRESS', 'RATE_LIMITED', 'UNAUTHENTICATED'].includes(error.code) ||
    error.status >= 500
  );
}
