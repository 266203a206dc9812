import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

async function postPhoto(app, author, audience = 'all') {
  const mediaId = await uploadPhoto(app, author);
  const { body } = await author.post(`${author.familyPath}/posts`, { text: '', audience, mediaIds: [mediaId] });
  return { mediaId, postId: body.id };
}

const getPath = (member, month = '2027-06') => `${member.familyPath}/month-photos/${month}`;

describe('month photos', () => {
  it('falls back to the newest whole-family photo of the month', async () => {
    const { app, ann } = await createTestFamily();
    await postPhoto(app, ann);
    const { mediaId } = await postPhoto(app, ann);

    expect((await ann.get(getPath(ann))).body).toMatchObject({ photo: { id: mediaId }, isChosen: false });
    expect((await ann.get(getPath(ann, '2027-07'))).body.photo).toBeNull();
  });

  it('uses no photo of a selected-audience post, as a fallback or as a choice', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ann);
    await ann.post(`${familyPath}/posts`, {
      text: '',
      audience: 'selected',
      viewerIds: [ben.userId],
      mediaIds: [mediaId],
    });

    expect((await ben.put(getPath(ben), { mediaId })).status).toBe(400);
    expect((await ben.get(getPath(ben))).body.photo).toBeNull();
  });

  it('shows an uploaded photo to the family', async () => {
    const { app, ann, ben } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ann);

    await ann.put(getPath(ann), { mediaId });

    expect((await ben.get(getPath(ben))).body).toMatchObject({ photo: { id: mediaId }, isChosen: true });
  });

  it('lets a member choose a relative’s posted photo for another month', async () => {
    const { app, ann, ben } = await createTestFamily();
    const { mediaId } = await postPhoto(app, ann);

    expect((await ben.put(getPath(ben, '2027-09'), { mediaId })).body.photo.id).toBe(mediaId);
  });

  it('drops a chosen photo when its post is deleted', async () => {
    const { app, ann, ben } = await createTestFamily();
    const { mediaId, postId } = await postPhoto(app, ann);
    await ben.put(getPath(ben), { mediaId });

    await ann.delete(`/api/posts/${postId}`);

    expect((await ben.get(getPath(ben))).body.photo).toBeNull();
  });
});
