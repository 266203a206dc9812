import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';
import { createFamilyWithPost, listFeedTexts, listNotificationKinds, publishPost } from './support.js';

describe('editing a post', () => {
  it('changes the text and marks the post as edited', async () => {
    const { ben, post } = await createFamilyWithPost();

    const { body } = await ben.patch(post.path, { text: 'Hello again' });

    expect(body).toMatchObject({ text: 'Hello again', audience: 'all', editedAt: expect.any(String) });
  });

  it('reorders and removes media', async () => {
    const { app, ann } = await createTestFamily();
    const mediaIds = [await uploadPhoto(app, ann), await uploadPhoto(app, ann), await uploadPhoto(app, ann)];
    const post = await publishPost(ann, { mediaIds });

    const { body } = await ann.patch(post.path, { mediaIds: [mediaIds[2], mediaIds[0]] });

    expect(body.media.map(({ id }) => id)).toEqual([mediaIds[2], mediaIds[0]]);
  });

  it('keeps a selected audience when only the text changes', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const post = await publishPost(ann, { audience: 'selected', viewerIds: [ben.userId] });

    await ann.patch(post.path, { text: 'Secret' });

    expect([await listFeedTexts(ben), await listFeedTexts(cleo)]).toEqual([['Secret'], []]);
  });

  it('narrows the audience when only viewers are given', async () => {
    const { ann, ben, cleo, post } = await createFamilyWithPost();

    await ben.patch(post.path, { viewerIds: [ann.userId] });

    expect([await listFeedTexts(ann), await listFeedTexts(cleo)]).toEqual([['Hello'], []]);
  });

  it('withdraws the notification of a member who is removed from the audience', async () => {
    const { ann, ben, cleo, post } = await createFamilyWithPost();

    await ben.patch(post.path, { audience: 'selected', viewerIds: [ann.userId] });

    expect([await listNotificationKinds(ann), await listNotificationKinds(cleo)]).toEqual([['postCreated 1'], []]);
  });

  it('notifies only the members whom a wider audience adds', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const post = await publishPost(ann, { audience: 'selected', viewerIds: [ben.userId] });

    await ann.patch(post.path, { audience: 'all' });

    expect([await listNotificationKinds(ben), await listNotificationKinds(cleo)]).toEqual([
      ['postCreated 1'],
      ['postCreated 1'],
    ]);
  });

  it('refuses a viewer from another family and changes nothing', async () => {
    const { ben, cleo, outsider, post } = await createFamilyWithPost();

    const response = await ben.patch(post.path, {
      text: 'Changed',
      audience: 'selected',
      viewerIds: [outsider.userId],
    });

    expect([response.status, await listFeedTexts(cleo)]).toEqual([400, ['Hello']]);
  });

  it('refuses to empty a post', async () => {
    const { ben, post } = await createFamilyWithPost();

    expect((await ben.patch(post.path, { text: ' ' })).body.code).toBe('INVALID_INPUT');
  });

  it('refuses an edit by an admin', async () => {
    const { ann, post } = await createFamilyWithPost();

    expect((await ann.patch(post.path, { text: 'Mine now' })).status).toBe(403);
  });
});

describe('deleting a post', () => {
  it.each([
    ['ben', 200],
    ['ann', 200],
    ['cleo', 403],
    ['outsider', 404],
  ])('answers %s with %i', async (name, status) => {
    const family = await createFamilyWithPost();

    expect((await family[name].delete(family.post.path)).status).toBe(status);
  });

  it('lowers the count of a merged notification', async () => {
    const { ben, cleo, post } = await createFamilyWithPost();
    await publishPost(ben);

    await ben.delete(post.path);

    expect(await listNotificationKinds(cleo)).toEqual(['postCreated 1']);
  });

  it('hides a selected-audience post from an admin', async () => {
    const { ann, ben } = await createTestFamily();
    const post = await publishPost(ben, { audience: 'selected' });

    expect((await ann.delete(post.path)).status).toBe(404);
  });
});
