import { ApiError, isRetryable } from '../errors';
import { uploadFile } from '../upload';

function uploadWithChunkError(error) {
  const http = {
    post: async () => ({ headers: { location: '/api/uploads/first' } }),
    patch: () => Promise.reject(error),
  };
  const files = { readChunk: async () => new Uint8Array(4) };
  return uploadFile({ http }, files, { id: 'file', kind: 'video', bytes: 4 }, {}).catch((rejection) => rejection);
}

describe('uploadFile', () => {
  it.each([
    ['NOT_FOUND', 404, true],
    ['UNREADABLE_MEDIA', 422, false],
  ])('rejects after a chunk answered with %s (%i); isRetryable: %s', async (code, status, expected) => {
    expect(isRetryable(await uploadWithChunkError(new ApiError(code, '', status)))).toBe(expected);
  });
});
