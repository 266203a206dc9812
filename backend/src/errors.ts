/** An error response. `code` is stable and the app translates it; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Hidden and missing resources get the same error, so a caller cannot tell them apart. */
export function createNotFoundError(resourceType: string, id: string): ApiError {
  return new ApiError(404, 'NOT_FOUND', `No ${resourceType} with id "${id}" was found.`);
}

/** For a caller who may see a resource but may not perform the action on it. */
export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, 'FORBIDDEN', message);
}

export function createInvalidInputError(message: string): ApiError {
  return new ApiError(400, 'INVALID_INPUT', message);
}
