import { describe, expect, it } from 'vitest';
import { createPremiumFamily } from '../premium/support.js';
import { uploadPhoto } from '../support/uploads.js';

const LETTER = 'You were nine when I wrote this.';
const UNLOCK_TIME = '2036-06-01T08:00:00.000Z';

async function createDraft(getRecipientId = (family) => family.ben.personId) {
  const family = await createPremiumFamily();
  const { app, ann, familyPath } = family;
  const input = { title: 'For later', recipientIds: [await getRecipientId(family)], unlockDate: '2036-06-01' };
  const { body } = await ann.post(`${familyPath}/time-capsules`, input);
  const path = `/api/time-capsules/${body.id}`;
  const mediaId = await uploadPhoto(app, ann);
  const { body: item } = await ann.post(`${path}/items`, { text: LETTER, mediaId });
  return { ...family, input, path, mediaId, itemPath: `/api/time-capsule-items/${item.id}` };
}

async function createSealedCapsule(getRecipientId?) {
  const capsule = await createDraft(getRecipientId);
  await capsule.ann.post(`${capsule.path}/seal`);
  return capsule;
}

describe('a draft time capsule', () => {
  it('is hidden from its recipient', async () => {
    const { ben, path } = await createDraft();

    expect((await ben.get(path)).status).toBe(404);
  });

  it('can be edited', async () => {
    const { ann, path, itemPath } = await createDraft();

    await ann.patch(itemPath, { text: 'Rewritten', mediaId: null });

    expect((await ann.get(path)).body.items).toMatchObject([{ text: 'Rewritten', media: null }]);
  });

  it('needs premium', async () => {
    const { ben, familyPath, input } = await createDraft();

    expect((await ben.post(`${familyPath}/time-capsules`, input)).body.code).toBe('PREMIUM_REQUIRED');
  });

  it.each(['2027-06-01', '2127-06-02'])('rejects the unlock date %s', async (unlockDate) => {
    const { ann, path, input } = await createDraft();

    expect((await ann.patch(path, { ...input, unlockDate })).body.code).toBe('INVALID_UNLOCK_DATE');
  });

  it('rejects a recipient from another family', async () => {
    const { ann, outsider, path, input } = await createDraft();

    expect((await ann.patch(path, { ...input, recipientIds: [outsider.personId] })).status).toBe(404);
  });

  it('cannot be sealed while empty', async () => {
    const { ann, path, itemPath } = await createDraft();
    await ann.delete(itemPath);

    expect((await ann.post(`${path}/seal`)).body.code).toBe('CAPSULE_EMPTY');
  });
});

describe('a sealed time capsule', () => {
  it.each(['ann', 'ben'])('returns to %s the unlock date but no items until the unlock time', async (name) => {
    const capsule = await createSealedCapsule();
    await capsule.app.setTime('2036-06-01T07:59:59.000Z');

    expect((await capsule[name].get(capsule.path)).body).toMatchObject({ unlockAt: UNLOCK_TIME, items: [] });
    expect((await capsule[name].get(`/api/media/${capsule.mediaId}`)).status).toBe(404);
  });

  it('invalidates a media URL that was signed before sealing', async () => {
    const { ann, path, mediaId } = await createDraft();
    const { url } = (await ann.get(`/api/media/${mediaId}`)).body;

    await ann.post(`${path}/seal`);

    expect((await fetch(url)).status).toBe(404);
  });

  it('does not let its photo be attached elsewhere', async () => {
    const { ann, familyPath, mediaId } = await createSealedCapsule();

    const response = await ann.post(`${familyPath}/posts`, { text: '', audience: 'all', mediaIds: [mediaId] });

    expect(response.body.code).toBe('MEDIA_NOT_FOUND');
  });

  it('refuses an earlier date', async () => {
    const { ann, path, input } = await createSealedCapsule();

    expect((await ann.patch(path, { ...input, unlockDate: '2027-06-02' })).body.code).toBe('CAPSULE_SEALED');
  });

  it('has the status "open" at its unlock time, after premium has lapsed', async () => {
    const { app, ben, path } = await createSealedCapsule();

    await app.setTime(UNLOCK_TIME);

    expect((await ben.get(path)).body).toMatchObject({ status: 'open', items: [{ text: LETTER }] });
  });

  it('sends the recipient timeCapsuleOpened at its unlock time', async () => {
    const { app, ben } = await createSealedCapsule();

    await app.setTime(UNLOCK_TIME);

    expect((await ben.get('/api/notifications')).body.items[0].kind).toBe('timeCapsuleOpened');
  });

  it('opens after its author has died', async () => {
    const { app, ann, ben, path } = await createSealedCapsule();
    app.database.run("UPDATE people SET kind = 'memorial', is_deceased = 1 WHERE id = :personId", ann);

    await app.setTime(UNLOCK_TIME);

    expect((await ben.get(path)).body.items).toHaveLength(1);
  });

  it('stays hidden from other members after it opens', async () => {
    const { app, cleo, path } = await createSealedCapsule();

    await app.setTime(UNLOCK_TIME);

    expect((await cleo.get(path)).status).toBe(404);
  });

  it('opens for the guardian of a child', async () => {
    const { app, cleo, path } = await createSealedCapsule(
      async (family) =>
        (await family.cleo.post(`${family.familyPath}/people`, { name: 'Lily', kind: 'child' })).body.id,
    );

    await app.setTime(UNLOCK_TIME);

    expect((await cleo.get(path)).body.items).toHaveLength(1);
  });

  it('cannot be deleted by its recipient', async () => {
    const { ben, path } = await createSealedCapsule();

    expect((await ben.delete(path)).status).toBe(403);
  });
});
