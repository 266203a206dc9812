import { describe, expect, it } from 'vitest';
import { createRecording } from '../support/recordings.js';
import { uploadBytes, uploadPhoto } from '../support/uploads.js';
import {
  addProfile,
  createOpenCard,
  DELIVERS_AT,
  getLatestCard,
  listCardNotifications,
  listCards,
  signCard,
} from './support.js';

async function createDeliveredCard() {
  const family = await createOpenCard();
  const entry = await signCard(family.ben, family.card);
  await family.app.setTime(DELIVERS_AT);
  return { ...family, entry };
}

describe('the recipient of an open card', () => {
  it('receives no list that contains the card', async () => {
    const { walter } = await createOpenCard();

    const lists = ['', '?period=current', `?personId=${walter.personId}`].map((query) => listCards(walter, query));

    expect(await Promise.all(lists)).toEqual([[], [], []]);
  });

  it('gets 404 from every route, even as an admin', async () => {
    const { app, ben, card, walter } = await createOpenCard();
    app.database.run('UPDATE people SET is_admin = 1');
    const mediaId = await uploadPhoto(app, ben);
    const entry = await signCard(ben, card, { kind: 'photo', mediaId });

    const responses = await Promise.all([
      walter.get(card.path),
      walter.get(`/api/media/${mediaId}`),
      walter.post(`${card.path}/guest-link`),
      walter.post(`${card.path}/thanks`),
      walter.delete(entry.path),
      signCard(walter, card),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(404));
  });

  it('is sent no push', async () => {
    const { app, walter } = await createOpenCard();

    const pushedUserIds = app.push.sent
      .filter(({ payload }) => payload.target.type === 'card')
      .map(({ userId }) => userId);

    expect([pushedUserIds.length, pushedUserIds.includes(walter.userId)]).toEqual([4, false]);
  });
});

describe('signing', () => {
  it('counts distinct signers in signerCount', async () => {
    const { ann, ben, card } = await createOpenCard();

    for (const member of [ann, ann, ben]) await signCard(member, card);

    expect(await listCards(ann)).toMatchObject([{ signerCount: 2, hasSigned: true }]);
  });

  it.each([
    { kind: 'voice', mediaKind: 'audio', seconds: 120, code: undefined },
    { kind: 'voice', mediaKind: 'audio', seconds: 121, code: 'MEDIA_TOO_LONG' },
    { kind: 'video', mediaKind: 'video', seconds: 60, code: undefined },
    { kind: 'video', mediaKind: 'video', seconds: 61, code: 'MEDIA_TOO_LONG' },
    { kind: 'voice', mediaKind: 'video', seconds: 5, code: 'WRONG_MEDIA_KIND' },
  ])('answers $seconds seconds of $mediaKind as $kind with $code', async ({ kind, mediaKind, seconds, code }) => {
    const { app, ann, card } = await createOpenCard();
    const { mediaId } = await uploadBytes(app, ann, mediaKind, await createRecording(mediaKind, seconds));

    const { body } = await signCard(ann, card, { kind, mediaId });

    expect([body.code, (await getLatestCard(ann)).signerCount]).toEqual([code, code ? 0 : 1]);
  });

  it.each([{ text: ' ' }, { kind: 'photo' }, { kind: 'assistant' }])('refuses %o', async (fields) => {
    const { ann, card } = await createOpenCard();

    expect((await signCard(ann, card, fields)).body.code).toBe('INVALID_INPUT');
  });

  it('records both the guardian and the child that they sign for', async () => {
    const { app, ann, card } = await createOpenCard();
    const personId = await addProfile(app, ann, { kind: 'child', birthDate: null });

    const { body } = await signCard(ann, card, { personId });

    expect(body).toMatchObject({ authorUserId: ann.userId, authorPersonId: personId });
  });

  it('refuses signing for another member', async () => {
    const { ann, ben, card } = await createOpenCard();

    expect((await signCard(ann, card, { personId: ben.personId })).status).toBe(403);
  });

  it('lets the author edit an entry', async () => {
    const { ben, card } = await createOpenCard();
    const entry = await signCard(ben, card);

    await ben.patch(entry.path, { kind: 'text', text: 'Many happy returns' });

    expect((await getLatestCard(ben)).entries[0].text).toBe('Many happy returns');
  });

  it.each([
    ['ben', 200],
    ['ann', 200],
    ['cleo', 403],
  ])('answers the removal of Ben’s entry by %s with %i', async (name, status) => {
    const family = await createOpenCard();
    const entry = await signCard(family.ben, family.card);

    expect((await family[name].delete(entry.path)).status).toBe(status);
  });

  it('hides a blocked member’s entry and leaves it out of the count', async () => {
    const { app, ann, ben, card } = await createOpenCard();
    await signCard(ben, card);

    app.block(ann, ben);

    expect(await getLatestCard(ann)).toMatchObject({ signerCount: 0, entries: [{ kind: 'assistant' }] });
  });
});

describe('a delivered card', () => {
  it('refuses a new entry and an edit with CARD_CLOSED', async () => {
    const { ben, card, entry } = await createDeliveredCard();

    const responses = [await signCard(ben, card), await ben.patch(entry.path, { kind: 'text', text: 'Later' })];

    expect(responses.map(({ body }) => body.code)).toEqual(['CARD_CLOSED', 'CARD_CLOSED']);
  });

  it.each([
    ['walter', 200],
    ['ann', 200],
    ['ben', 409],
    ['cleo', 403],
  ])('answers the removal of Ben’s entry by %s with %i', async (name, status) => {
    const family = await createDeliveredCard();

    expect((await family[name].delete(family.entry.path)).status).toBe(status);
  });

  it('returns the recipient’s thanks to signers only', async () => {
    const { ben, card, cleo, walter } = await createDeliveredCard();

    await walter.post(`${card.path}/thanks`, { text: 'Thank you all' });

    expect((await getLatestCard(ben)).thanks.text).toBe('Thank you all');
    expect(await listCardNotifications(ben)).toContain('cardThanked');
    expect(await listCardNotifications(cleo)).not.toContain('cardThanked');
  });

  it('rejects a second thanks for the same card', async () => {
    const { card, walter } = await createDeliveredCard();
    await walter.post(`${card.path}/thanks`);

    expect((await walter.post(`${card.path}/thanks`)).body.code).toBe('ALREADY_THANKED');
  });

  it('rejects thanks from a signer', async () => {
    const { ben, card } = await createDeliveredCard();

    expect((await ben.post(`${card.path}/thanks`)).status).toBe(403);
  });
});
