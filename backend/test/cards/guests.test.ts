import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { createRecording, createWebmRecording, openRecording } from '../support/recordings.js';
import { createPhotoBytes, uploadPhoto } from '../support/uploads.js';
import { changePerson, createOpenCard, DELIVERS_AT, getLatestCard, signCard } from './support.js';

/** A guest client with the cookie from a GET of `card.guestUrl`. */
async function openLink(app, card) {
  const path = new URL(card.guestUrl).pathname;
  const page = await app.anonymous.get(path);
  const cookie = String(page.headers['set-cookie']).split(';')[0];
  const createEntry = (fields) => ({
    entryId: randomUUID(),
    guestName: 'Pat',
    kind: 'text',
    text: 'Cheers!',
    ...fields,
  });
  return {
    path,
    page,
    reload: () => app.anonymous.get(path, { cookie }),
    sign: (fields = {}, headers = { cookie }) => app.anonymous.post(`${path}/entries`, createEntry(fields), headers),
    submitForm: (fields) =>
      app.anonymous.post(path, String(new URLSearchParams(createEntry(fields))), {
        cookie,
        'content-type': 'application/x-www-form-urlencoded',
      }),
    upload: (kind, bytes) =>
      app.anonymous.post(`${path}/uploads?kind=${kind}`, bytes, { cookie, 'content-type': 'application/octet-stream' }),
  };
}

async function createCardWithGuest(profile = {}, options = {}) {
  const family = await createOpenCard(profile, options);
  return { ...family, guest: await openLink(family.app, family.card) };
}

const listGuestEntries = async (member) => (await getLatestCard(member)).entries.filter(({ guestName }) => guestName);

describe('the guest page', () => {
  it('prefills guestName from the device’s previous entry', async () => {
    const { guest } = await createCardWithGuest();

    await guest.sign({ guestName: 'Pat Lee' });

    expect((await guest.reload()).body).toContain('value="Pat Lee"');
  });

  it('gives the new opening date of a rescheduled card', async () => {
    const { app, guest, walter } = await createCardWithGuest();

    await changePerson(app, walter.personId, { birth_date: '1955-09-10' });

    expect((await guest.reload()).body).toMatch(/This card has a new date.*again on Friday,? 3 September/s);
  });

  it('shows the first name and the date, and nothing else of the family', async () => {
    const { ann, card, guest } = await createCardWithGuest();
    await signCard(ann, card, { text: 'A private joke' });

    const { body } = await guest.reload();

    expect(body).toMatch(/Sign Walter’s card.*Thursday,? 10 June/s);
    expect(body.replace(/value="[^"]*"/g, '')).not.toMatch(/Hartley|Ann|private joke|\b72\b|1955/);
  });

  it('has a noindex meta tag', async () => {
    const { page } = (await createCardWithGuest()).guest;

    expect(page.body).toContain('content="noindex"');
  });

  it('sets the no-referrer and same-origin security headers', async () => {
    const { page } = (await createCardWithGuest()).guest;

    expect(page.headers).toMatchObject({
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  });

  it('builds the guest script', async () => {
    const { app } = await createCardWithGuest();

    expect((await app.anonymous.get('/assets/dist/guest.js')).body).toContain('XMLHttpRequest');
  });

  it('accepts a form POST without JavaScript', async () => {
    const { ann, guest } = await createCardWithGuest();

    const response = await guest.submitForm({});

    expect([response.headers.location, (await listGuestEntries(ann)).length]).toEqual([`${guest.path}/thanks`, 1]);
  });

  it('renders the submitted values, escaped, when the form is rejected', async () => {
    const { guest } = await createCardWithGuest();

    const { status, body } = await guest.submitForm({ guestName: ' ', text: '</textarea><b>Long letter' });

    expect(status).toBe(400);
    expect(body).toContain('&lt;/textarea&gt;&lt;b&gt;Long letter');
  });

  it('renders an error page for an unknown guest token', async () => {
    const { app } = await createCardWithGuest();

    expect(await app.anonymous.get('/sign/unknown')).toMatchObject({
      status: 404,
      body: expect.stringContaining('find this card'),
    });
  });

  it('renders an error page for a closed card', async () => {
    const { app, guest } = await createCardWithGuest();

    await app.setTime(DELIVERS_AT);

    expect(await guest.reload()).toMatchObject({ status: 410, body: expect.stringContaining('This card is closed') });
  });

  it('renders an error page for a device at its entry limit', async () => {
    const { guest } = await createCardWithGuest();

    for (let count = 0; count < 3; count++) await guest.sign();

    expect((await guest.reload()).body).toContain('You’ve signed this card');
  });
});

describe('guest entries', () => {
  it('shows a guest’s photo to members', async () => {
    const { ann, guest } = await createCardWithGuest();
    const { mediaId } = (await guest.upload('photo', await createPhotoBytes())).body;

    await guest.sign({ kind: 'photo', mediaId });

    expect(await listGuestEntries(ann)).toMatchObject([{ guestName: 'Pat', media: { id: mediaId, width: 64 } }]);
  });

  it('adds a repeated submission once', async () => {
    const { ann, guest } = await createCardWithGuest();
    const entryId = randomUUID();

    const responses = [await guest.sign({ entryId }), await guest.sign({ entryId })];

    expect([...responses.map(({ status }) => status), (await listGuestEntries(ann)).length]).toEqual([200, 200, 1]);
  });

  it('applies the limit of three entries per device, not per link', async () => {
    const { app, card, guest } = await createCardWithGuest();
    for (let count = 0; count < 3; count++) await guest.sign();

    const responses = [await guest.sign(), await (await openLink(app, card)).sign()];

    expect(responses.map(({ body }) => body.code)).toEqual(['DEVICE_LIMIT_REACHED', undefined]);
  });

  it('refuses a cookie that the server did not sign', async () => {
    const { guest } = await createCardWithGuest();

    expect((await guest.sign({}, { cookie: 'guestDevice=mine.forged' })).body.code).toBe('COOKIE_REQUIRED');
  });

  it('refuses an entry after delivery', async () => {
    const { app, guest } = await createCardWithGuest();

    await app.setTime(DELIVERS_AT);

    expect((await guest.sign()).body.code).toBe('CARD_CLOSED');
  });

  it('refuses a member’s media id', async () => {
    const { app, ann, guest } = await createCardWithGuest();

    const response = await guest.sign({ kind: 'photo', mediaId: await uploadPhoto(app, ann) });

    expect([response.body.code, await listGuestEntries(ann)]).toEqual(['MEDIA_NOT_FOUND', []]);
  });

  it.each([
    ['voice', 'audio', 'aac'],
    ['video', 'video', 'avc'],
  ])('stores a %s entry as %s in %s', async (kind, mediaKind, codec) => {
    const { app, ann, guest } = await createCardWithGuest();
    const { mediaId } = (await guest.upload(mediaKind, await createRecording(mediaKind, 3))).body;
    await guest.sign({ kind, mediaId });

    const [{ media }] = await listGuestEntries(ann);

    const [track] = await openRecording((await app.anonymous.get(media.url)).bytes).getTracks();
    expect(await track.getCodec()).toBe(codec);
  });

  it.each(['audio', 'video'])('refuses WebM %s', async (kind) => {
    const { guest } = await createCardWithGuest();

    expect((await guest.upload(kind, await createWebmRecording(kind))).body.code).toBe('UNSUPPORTED_CODEC');
  });

  it('refuses a video of 61 seconds', async () => {
    const { guest } = await createCardWithGuest();

    expect((await guest.upload('video', await createRecording('video', 61))).body.code).toBe('MEDIA_TOO_LONG');
  });

  it('refuses an upload past the link’s storage cap', async () => {
    const { app, guest } = await createCardWithGuest();
    const photo = await createPhotoBytes();
    await guest.upload('photo', photo);
    app.database.run('UPDATE media SET bytes = :bytes', { bytes: LIMITS.guestBytesPerLink });

    expect((await guest.upload('photo', photo)).body.code).toBe('LINK_STORAGE_FULL');
  });

  it('limits the rate of requests on one link', async () => {
    const { guest } = await createCardWithGuest({}, { config: { areRateLimitsEnabled: true } });

    for (let count = 0; count < 60; count++) await guest.sign();

    expect((await guest.sign()).body.code).toBe('RATE_LIMITED');
  });

  it('invalidates the previous guest token when a member replaces it', async () => {
    const { app, ben, card, guest } = await createCardWithGuest();

    const { body: updatedCard } = await ben.post(`${card.path}/guest-link`);

    expect([(await guest.sign()).status, (await openLink(app, updatedCard)).page.status]).toEqual([404, 200]);
  });

  it('lets any member remove a guest’s entry', async () => {
    const { ben, guest } = await createCardWithGuest();
    await guest.sign();
    const [entry] = await listGuestEntries(ben);

    await ben.delete(`/api/card-entries/${entry.id}`);

    expect(await listGuestEntries(ben)).toEqual([]);
  });

  it('returns a guestName with markup unchanged in the API', async () => {
    const { app, guest, walter } = await createCardWithGuest();
    await guest.sign({ guestName: '<script>' });

    await app.setTime(DELIVERS_AT);

    expect(await listGuestEntries(walter)).toMatchObject([{ guestName: '<script>' }]);
  });

  it('escapes a guestName with markup in the HTML mail only', async () => {
    const { app, guest } = await createCardWithGuest();
    await guest.sign({ guestName: '<script>' });

    await app.setTime(DELIVERS_AT);

    expect(app.mail.sent).toMatchObject([
      {
        text: expect.stringContaining('signed by <script>'),
        html: expect.stringContaining('signed by &lt;script&gt;'),
      },
    ]);
  });
});
