import { readFileSync } from 'node:fs';
import { tapButton } from './app';
import { SAMPLE_PHOTO_PATH } from './fixtures';

export const ADDRESS = {
  name: 'Ann Lindqvist',
  street: '12 Linden Lane',
  city: 'Toronto',
  postalCode: 'M5V 2T6',
  country: 'Canada',
};

/** Buys the monthly plan for `member` from the fake store. */
export async function buyPremium(server, member) {
  const { accountToken, productIds } = await member.api.get('/api/premium');
  const { token } = await server.api.post('/dev/store-purchases', { productId: productIds.monthly, accountToken });
  await member.api.post('/api/premium/purchases', { store: 'apple', token });
}

/** Creates a photo post with `audience` "all", and resolves to its media id. */
export async function postPhoto(server, member, text) {
  const photo = readFileSync(SAMPLE_PHOTO_PATH);
  const headers = { authorization: `Bearer ${member.token}`, 'tus-resumable': '1.0.0' };
  const creation = await fetch(`${server.url}/api/uploads`, {
    method: 'POST',
    headers: { ...headers, 'upload-length': String(photo.length), 'upload-metadata': `kind ${btoa('photo')}` },
  });
  const location = creation.headers.get('location');
  await fetch(server.url + location, {
    method: 'PATCH',
    headers: { ...headers, 'upload-offset': '0', 'content-type': 'application/offset+octet-stream' },
    body: photo,
  });
  const mediaId = location.split('/').at(-1);
  await member.api.post(`${member.familyPath}/posts`, { text, audience: 'all', mediaIds: [mediaId] });
  return mediaId;
}

export async function unlockVault(page, server, email) {
  await tapButton(page, /^(Unlock the vault|Open what you saved earlier)$/);
  await tapButton(page, 'Email me a code');
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill((await server.findLastMail(email)).text.match(/^\d{6}$/m)[0]);
  await tapButton(page, 'Confirm');
  await page.getByRole('button', { name: 'Lock', exact: true }).waitFor();
}

export function getInstantInDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}
