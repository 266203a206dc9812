import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { createProfile, listNotificationKinds } from './support.js';

describe('deletePerson', () => {
  it('notifies the other guardians', async () => {
    const { ann, ben } = await createTestFamily();
    const personId = await createProfile(ann, 'Kit', 'child');
    await ann.put(`/api/people/${personId}/guardians/${ben.userId}`);

    await ann.delete(`/api/people/${personId}`);

    expect(await listNotificationKinds(ben)).toContain('profileRemoved');
    expect(await listNotificationKinds(ann)).not.toContain('profileRemoved');
  });

  it('notifies the inviter of an invite that is deleted with the person', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    const relatedPersonId = await createProfile(ann, 'Ida', 'placeholder');
    await ben.post(`${familyPath}/invites`, { relationType: 'child', relatedPersonId });

    await ann.delete(`/api/people/${relatedPersonId}`);

    expect(await listNotificationKinds(ben)).toContain('invitedProfileRemoved');
  });
});
