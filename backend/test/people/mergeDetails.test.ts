import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { combineDates } from '../../src/shared/partialDates.js';
import { recordChanges } from '../support/changes.js';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';
import { createProfile, fetchProfile, listNotificationKinds } from './support.js';

async function mergeNewPeople(keptDetails, duplicateDetails, sources = undefined) {
  const { ann } = await createTestFamily();
  const keptId = await createProfile(ann, 'Mum', 'placeholder', keptDetails);
  const duplicatePersonId = await createProfile(ann, 'Ida Holm', 'placeholder', duplicateDetails);
  return (await ann.post(`/api/people/${keptId}/merge`, { duplicatePersonId, sources })).body;
}

/** Ann merges a placeholder with a photo, a bio and a birthday into Ben. */
async function createOffer() {
  const family = await createTestFamily();
  const { app, ann, ben } = family;
  await ben.patch(`/api/people/${ben.personId}`, { bio: 'Sails.', birthDate: '1960' });
  const photoId = await uploadPhoto(app, ann);
  const details = { photoId, bio: 'Keeps bees.', birthDate: '--05-14' };
  const duplicatePersonId = await createProfile(ann, 'Benjamin', 'placeholder', details);
  await ann.post(`/api/people/${ben.personId}/merge`, { duplicatePersonId });
  const [offer] = (await fetchProfile(ben, ben.personId)).offers;
  return { ...family, photoId, resolutionPath: `/api/profile-offers/${offer.id}/resolution` };
}

describe('combineDates', () => {
  it('keeps every part of two partial forms of one date, in either order', () => {
    const dateArbitrary = fc.date({ min: new Date('1800-01-01'), max: new Date('2020-01-01'), noInvalidDate: true });
    const property = fc.property(dateArbitrary, fc.constantFrom(4, 7, 10), (instant, length) => {
      const date = instant.toISOString().slice(0, 10);
      const [start, birthday] = [date.slice(0, length), `-${date.slice(4)}`];
      expect([combineDates(start, birthday), combineDates(birthday, start)]).toEqual([date, date]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('returns undefined for 29 February and a year without one', () => {
    expect(combineDates('1961', '--02-29')).toBeUndefined();
  });
});

describe('the details of a merge', () => {
  it.each([
    ['1960', '1960-05-14', '1960-05-14'],
    ['1960-05-14', '1960', '1960-05-14'],
    ['1960', '--05-14', '1960-05-14'],
    ['1961', '1960-05-14', '1960-05-14'],
    ['1961', '1960', '1961'],
  ])('merges birthDate %s and %s to %s', async (kept, duplicate, expectedDate) => {
    expect((await mergeNewPeople({ birthDate: kept }, { birthDate: duplicate })).birthDate).toBe(expectedDate);
  });

  it('keeps both bios', async () => {
    expect((await mergeNewPeople({ bio: 'Sails.' }, { bio: 'Keeps bees.' })).bio).toBe('Sails.\nKeeps bees.');
  });

  it('takes a field from the side in sources', async () => {
    expect((await mergeNewPeople({}, {}, { name: 'duplicate' })).name).toBe('Ida Holm');
  });

  it('previews both sides and the result', async () => {
    const { ann } = await createTestFamily();
    const duplicateId = await createProfile(ann, 'Anne', 'placeholder', { birthDate: '1960' });

    const { body } = await ann.get(`/api/people/${duplicateId}/merge-preview?duplicatePersonId=${ann.personId}`);

    expect(body).toMatchObject({ kept: { name: 'Ann' }, duplicate: { name: 'Anne' }, merged: { birthDate: '1960' } });
  });

  it.each([
    ['pet', 'placeholder'],
    ['pet', 'child'],
    ['child', 'memorial'],
  ])('refuses a %s and a %s', async (keptKind, duplicateKind) => {
    const { ann, ben } = await createTestFamily();
    const keptId = await createProfile(ben, 'Kit', keptKind);
    const duplicatePersonId = await createProfile(ann, 'Kit', duplicateKind);

    expect((await ann.post(`/api/people/${keptId}/merge`, { duplicatePersonId })).body.code).toBe('MERGE_UNLIKE_KINDS');
  });

  it('announces the removal of the duplicate', async () => {
    const { app, ann, ben } = await createTestFamily();
    const duplicatePersonId = await createProfile(ann, 'Anne', 'placeholder');
    const listChanges = recordChanges(app);

    await ann.post(`/api/people/${ann.personId}/merge`, { duplicatePersonId });

    expect(listChanges(ben)).toContainEqual(expect.objectContaining({ id: duplicatePersonId, isRemoved: true }));
  });
});

describe('a profile offer', () => {
  it('notifies the member', async () => {
    expect(await listNotificationKinds((await createOffer()).ben)).toContain('profileDetailsOffered');
  });

  it('applies only the accepted fields', async () => {
    const { ben, photoId, resolutionPath } = await createOffer();

    await ben.post(resolutionPath, { fields: ['photo', 'bio', 'birthDate'] });

    expect(await fetchProfile(ben, ben.personId)).toMatchObject({
      name: 'Ben',
      bio: 'Sails.\nKeeps bees.',
      birthDate: '1960-05-14',
      photo: { id: photoId },
      offers: [],
    });
  });

  it('cannot be resolved by the merger', async () => {
    const { ann, resolutionPath } = await createOffer();

    expect((await ann.post(resolutionPath, { fields: ['bio'] })).status).toBe(404);
  });
});
