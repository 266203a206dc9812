/** An error response from the server. `code` is NETWORK_ERROR if no response arrived. */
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

/** Returns true if the request that threw `error` may succeed on a retry. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return (
    ['NETWORK_ERROR', 'REQUEST_IN_PROGRESS', 'RATE_LIMITED', 'UNAUTHENTICATED'].includes(error.code) ||
    error.status >= 500
  );
}

/** True when the server itself gave no answer: the network failed, or a proxy answered 502, 503 or 504. */
export function isUnanswered(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'NETWORK_ERROR' || [502, 503, 504].includes(error.status));
}
