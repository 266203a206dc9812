import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { createProfile, fetchProfile } from './support.js';

describe('updatePerson', () => {
  it('keeps both guardians’ changes to a bio', async () => {
    const { ann, ben } = await createTestFamily();
    const childId = await createProfile(ann, 'Kit', 'child', { bio: 'Swims. Draws.' });
    await ann.put(`/api/people/${childId}/guardians/${ben.userId}`);
    const base = { bio: 'Swims. Draws.' };

    await ann.patch(`/api/people/${childId}`, { bio: 'Swims. Draws. Sings.', base });
    await ben.patch(`/api/people/${childId}`, { bio: 'Dives. Draws.', base });

    expect((await fetchProfile(ann, childId)).bio).toBe('Dives. Draws. Sings.');
  });

  it('refuses kind "placeholder" for a child with a signed card', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    const childId = await createProfile(ann, 'Kit', 'child', { birthDate: '2020-06-04' });
    const [card] = (await ben.get(`${familyPath}/cards`)).body.items;
    await ben.post(`/api/cards/${card.id}/entries`, { kind: 'text', text: 'Hooray' });

    expect((await ann.patch(`/api/people/${childId}`, { kind: 'placeholder' })).body.code).toBe('PROFILE_HAS_CARDS');
  });
});

describe('the profile of a new member', () => {
  it('refuses a birthDate later in the current year', async () => {
    const { ann } = await createTestFamily();

    const { body } = await ann.post('/api/families', {
      name: 'Other',
      profile: { name: 'Ann', birthDate: '2027-11-03' },
    });

    expect(body.code).toBe('DATE_IN_FUTURE');
  });
});
