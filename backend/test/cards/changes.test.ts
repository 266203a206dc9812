import { describe, expect, it } from 'vitest';
import { recordChanges } from '../support/changes.js';
import { uploadPhoto } from '../support/uploads.js';
import {
  addProfile,
  createBirthdayFamily,
  createOpenCard,
  DELIVERS_AT,
  getLatestCard,
  OPENS_AT,
  signCard,
} from './support.js';

describe('resource:changed for a card', () => {
  it('reaches another member for a new entry', async () => {
    const { app, ann, ben, card } = await createOpenCard();
    const listChanges = recordChanges(app);

    const { body } = await signCard(ann, card);

    expect(listChanges(ben)).toMatchObject([{ type: 'cardEntry', id: body.id, parentId: card.id }]);
  });

  it('never reaches the recipient before delivery', async () => {
    const { app, ann, walter } = await createBirthdayFamily();
    const listChanges = recordChanges(app);

    await app.setTime(OPENS_AT);
    const card = await getLatestCard(ann);
    const { path } = await signCard(ann, card);
    await ann.patch(path, { text: 'Cheers' });
    await ann.delete(path);
    await ann.post(`${card.path}/guest-link`);

    expect([listChanges(ann).length, listChanges(walter)]).toEqual([5, []]);
  });

  it('reaches the recipient and the signers on delivery', async () => {
    const { app, ann, card, walter } = await createOpenCard();
    const listChanges = recordChanges(app);

    await app.setTime(DELIVERS_AT);

    const change = expect.objectContaining({ type: 'card', id: card.id });
    for (const member of [ann, walter]) expect(listChanges(member)).toContainEqual(change);
  });
});

describe('updateCardEntry', () => {
  async function createPhotoEntry() {
    const { app, ann, card } = await createOpenCard();
    const mediaId = await uploadPhoto(app, ann);
    return { ann, mediaId, path: (await signCard(ann, card, { kind: 'photo', mediaId })).path };
  }

  it('keeps the photo when only text changes', async () => {
    const { ann, mediaId, path } = await createPhotoEntry();

    const { body } = await ann.patch(path, { text: 'At the lake' });

    expect(body).toMatchObject({ kind: 'photo', text: 'At the lake', media: { id: mediaId } });
  });

  it('removes the photo when kind becomes "text"', async () => {
    const { ann, path } = await createPhotoEntry();

    expect((await ann.patch(path, { kind: 'text', text: 'Cheers' })).body).toMatchObject({ kind: 'text', media: null });
  });
});

it('returns signerName for an entry whose pet was deleted', async () => {
  const { app, ann, card } = await createOpenCard();
  const personId = await addProfile(app, ann, { kind: 'pet', name: 'Mr Whiskers' });
  await signCard(ann, card, { personId });

  await ann.delete(`/api/people/${personId}`);

  expect((await getLatestCard(ann)).entries[0]).toMatchObject({ authorPersonId: null, signerName: 'Mr Whiskers' });
});
