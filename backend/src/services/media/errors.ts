import { ApiError } from '../../errors.js';

export function createUnsupportedMediaError(kind: string, mimeType = 'unknown'): ApiError {
  return new ApiError(
    415,
    'UNSUPPORTED_MEDIA',
    `The bytes have the type "${mimeType}", which is not a supported ${kind}.`,
  );
}

/** Runs `decode`. A decoding failure becomes an `ApiError`; a system error, such as ENOSPC, is rethrown. */
export async function runDecoder<Result>(decode: () => Promise<Result>): Promise<Result> {
  try {
    return await decode();
  } catch (error) {
    if (error instanceof ApiError || (error instanceof Error && 'syscall' in error)) throw error;
    throw new ApiError(422, 'UNREADABLE_MEDIA', `The file could not be decoded: ${String(error)}`);
  }
}
