import { describe, expect, it } from 'vitest';
import { finalizeDeath } from '../people/support.js';
import { createEvent, listNotificationKinds, purgeTestAccount, setRsvp } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

const leaveFamily = (member) => member.delete(`${member.familyPath}/members/${member.userId}`);
const renameEvent = async (member, event) => (await member.patch(event.path, { title: 'Lunch' })).status;

describe('when the only host of an event leaves', () => {
  it('lets a guest who is going edit it', async () => {
    const { ben, dan } = await createTestFamily();
    const event = await createEvent(ben);
    await setRsvp(dan, event, 'yes');

    await leaveFamily(ben);

    expect(await renameEvent(dan, event)).toBe(200);
  });

  it('notifies the new host, who is an admin if no guest has answered', async () => {
    const { ann, ben } = await createTestFamily();
    await createEvent(ben);

    await leaveFamily(ben);

    expect(await listNotificationKinds(ann)).toContain('eventHostAppointed');
  });

  it('appoints a guest instead of an admin who is not invited', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ben, { guestPersonIds: [cleo.personId] });

    await leaveFamily(ben);

    expect([await renameEvent(ann, event), await renameEvent(cleo, event)]).toEqual([404, 200]);
  });
});

describe('the hosts of an event', () => {
  it('stay the same when one of two leaves', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ben, { coHostIds: [cleo.userId] });

    await leaveFamily(ben);

    expect(await renameEvent(ann, event)).toBe(403);
  });

  it('gain a guest when one of two has left and the other deletes their account', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ben, { coHostIds: [cleo.userId] });
    await leaveFamily(ben);

    await purgeTestAccount(app, cleo);

    expect(await renameEvent(ann, event)).toBe(200);
  });

  it('gain a guest when the only one dies', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createEvent(ben);

    await finalizeDeath(app, ben, cleo, dan);

    expect(await renameEvent(ann, event)).toBe(200);
  });
});

describe('reversing a death report', () => {
  it('returns an event to its holder alone', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createEvent(ben);
    await finalizeDeath(app, ben, cleo, dan);

    await ben.delete(`/api/people/${ben.personId}/death-report`);

    expect([await renameEvent(ann, event), await renameEvent(ben, event)]).toEqual([403, 200]);
  });

  it('returns an event to a host whom the interim admin removed', async () => {
    const { app, ann, ben, cleo, dan, familyPath } = await createTestFamily();
    const event = await createEvent(dan);
    await finalizeDeath(app, ann, ben, cleo);
    await ben.delete(`${familyPath}/members/${dan.userId}`);

    await ann.delete(`/api/people/${ann.personId}/death-report`);

    expect((await dan.get(event.path)).body.hostIds).toEqual([dan.userId]);
  });
});
