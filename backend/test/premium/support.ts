import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { grantPremium } from '../../src/services/premium/entitlements.js';
import { createTestFamily } from '../support/testApp.js';
import { createPhotoBytes, uploadBytes } from '../support/uploads.js';

export const PREMIUM_END = '2027-07-01T12:00:00.000Z';
export const AFTER_PREMIUM_END = '2027-07-02T12:00:00.000Z';

/** The test family, in which only Ann has premium, for its first month. */
export async function createPremiumFamily(options = {}) {
  const family = await createTestFamily(options);
  grantPremium(family.app.context, family.ann.userId, PREMIUM_END);
  return family;
}

/** Posts one photo, to the whole family unless `post` says otherwise. */
export async function postPhoto(app, member, post = {}, size = {}) {
  const { mediaId } = await uploadBytes(app, member, 'photo', await createPhotoBytes(size));
  const { body } = await member.post(`${member.familyPath}/posts`, {
    text: '',
    audience: 'all',
    mediaIds: [mediaId],
    ...post,
  });
  return { mediaId, postId: body.id };
}

/** An HTTP server on loopback that records its requests. `respond` returns or resolves to `{ status?, json }`. */
export async function startMockServer(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const recordedRequest = {
      method: request.method,
      url: request.url,
      headers: request.headers,
      body: await text(request),
    };
    requests.push(recordedRequest);
    const { status = 200, json } = await respond(recordedRequest);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { requests, port: server.address().port };
}
