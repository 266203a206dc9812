import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../../src/services/accountDeletion/accountDeletion.js';
import { findLastMail } from '../support/mail.js';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';
import { advanceDays, createProfile, fetchProfile, listNotificationKinds } from './support.js';

describe('removing a member', () => {
  it('tells them in their account, by notification and by mail', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const [{ familyName }] = (await ben.get('/api/account')).body.memberships;

    await ann.delete(`${familyPath}/members/${ben.userId}`);

    expect((await ben.get('/api/account')).body.removedFromFamilyName).toBe(familyName);
    expect(await listNotificationKinds(ben)).toEqual(['memberRemoved']);
    expect(findLastMail(app, ben.email).subject).toBe(`You are no longer in ${familyName}`);
  });

  it('tells nothing to a member who leaves', async () => {
    const { app, ben, familyPath } = await createTestFamily();

    await ben.delete(`${familyPath}/members/${ben.userId}`);

    expect((await ben.get('/api/account')).body.removedFromFamilyName).toBeNull();
    expect(findLastMail(app, ben.email)).toBeUndefined();
  });
});

describe('deleting an account', () => {
  it.each(['child', 'memorial', 'placeholder'])('keeps the photo that it uploaded for a %s', async (kind) => {
    const { app, ann, ben } = await createTestFamily();
    const photoId = await uploadPhoto(app, ben);
    const personId = await createProfile(ben, 'Rose', kind, { photoId });

    deleteAccount(app.context, ben.userId);
    await advanceDays(app, 40);

    const { photo } = await fetchProfile(ann, personId);
    expect((await fetch(photo.url)).status).toBe(200);
  });
});

describe('a bio', () => {
  it('is empty in both directions of a block, and visible to others', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    for (const member of [ann, ben]) await member.patch(`/api/people/${member.personId}`, { bio: 'About me' });

    app.block(ann, ben);

    const profiles = [
      fetchProfile(ann, ben.personId),
      fetchProfile(ben, ann.personId),
      fetchProfile(cleo, ann.personId),
    ];
    expect((await Promise.all(profiles)).map(({ bio }) => bio)).toEqual(['', '', 'About me']);
  });
});
