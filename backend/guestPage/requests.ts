import { GuestError } from './page.js';

// fetch reports no upload progress.
function post<Result>(
  path: string,
  body: { data: Blob | string; type: string },
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', `${location.pathname}/${path}`);
    request.responseType = 'json';
    request.setRequestHeader('Content-Type', body.type);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onerror = () => reject(new GuestError('NETWORK_ERROR'));
    request.onload = () =>
      request.status === 200
        ? resolve(request.response)
        : reject(new GuestError(request.response?.code ?? 'NETWORK_ERROR'));
    request.send(body.data);
  });
}

/** Resolves to the media id. */
export async function uploadFile(
  file: Blob,
  query: { kind: string; posterId?: string },
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const path = `uploads?kind=${query.kind}${query.posterId ? `&posterId=${query.posterId}` : ''}`;
  return (await post<{ mediaId: string }>(path, { data: file, type: 'application/octet-stream' }, onProgress)).mediaId;
}

export async function sendEntry(entry: object): Promise<void> {
  await post('entries', { data: JSON.stringify(entry), type: 'application/json' });
}
