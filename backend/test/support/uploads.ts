import sharp from 'sharp';

export function createPhotoBytes({ width = 64, height = 48, background = '#0A6A8C' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Sends `bytes` through the tus routes, and resolves to the media id and the last response. */
export async function uploadBytes(app, member, kind, bytes) {
  const baseUrl = await app.listen();
  const headers = { authorization: `Bearer ${member.token}`, 'tus-resumable': '1.0.0' };
  const creation = await fetch(`${baseUrl}/api/uploads`, {
    method: 'POST',
    headers: { ...headers, 'upload-length': String(bytes.length), 'upload-metadata': `kind ${btoa(kind)}` },
  });
  const location = creation.headers.get('location');
  if (!location) return { mediaId: undefined, response: creation };
  const response = await fetch(new URL(location, baseUrl), {
    method: 'PATCH',
    headers: { ...headers, 'upload-offset': '0', 'content-type': 'application/offset+octet-stream' },
    body: bytes,
  });
  return { mediaId: location.split('/').at(-1), response };
}

export async function uploadPhoto(app, member) {
  const { mediaId } = await uploadBytes(app, member, 'photo', await createPhotoBytes());
  return mediaId;
}
