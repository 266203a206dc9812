import { describe, expect, it } from 'vitest';
import { createEvent, addManagedProfile, listNotificationKinds } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

const findGuest = (event, person) => event.guests.find((guest) => guest.personId === person.personId);

describe('RSVPs', () => {
  it('merge into one unread notification for the host, which names the latest guest', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ann);

    await ben.put(`${event.path}/rsvps/${ben.personId}`, { answer: 'yes' });
    await cleo.put(`${event.path}/rsvps/${cleo.personId}`, { answer: 'no' });

    expect((await ann.get('/api/notifications')).body.items).toMatchObject([
      { kind: 'rsvpDeclined', count: 2, person: { name: 'Cleo' } },
    ]);
  });

  it('records a guest’s own answer with setBy null', async () => {
    const { ann, ben } = await createTestFamily();
    const event = await createEvent(ann);

    const { body } = await ben.put(`${event.path}/rsvps/${ben.personId}`, { answer: 'yes' });

    expect(findGuest(body, ben)).toMatchObject({ answer: 'yes', setBy: null });
  });

  it('sends the host rsvpAccepted for the answer "yes"', async () => {
    const { ann, ben } = await createTestFamily();
    const event = await createEvent(ann);

    await ben.put(`${event.path}/rsvps/${ben.personId}`, { answer: 'yes' });

    expect(await listNotificationKinds(ann)).toEqual(['rsvpAccepted']);
  });

  it('sets setBy to the host who overrode an answer', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ann, { coHostIds: [cleo.userId] });

    const { body } = await cleo.put(`${event.path}/rsvps/${ben.personId}`, { answer: 'maybe' });

    expect(findGuest(body, ben)).toMatchObject({ answer: 'maybe', setBy: cleo.userId });
  });

  it('sends the guest rsvpOverridden after an override', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ann, { coHostIds: [cleo.userId] });

    await cleo.put(`${event.path}/rsvps/${ben.personId}`, { answer: 'maybe' });

    expect(await listNotificationKinds(ben)).toContain('rsvpOverridden');
  });

  it('refuses an override by a guest, even an admin', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ben);

    expect((await ann.put(`${event.path}/rsvps/${cleo.personId}`, { answer: 'no' })).status).toBe(403);
  });

  it('lets a guardian answer for a managed profile', async () => {
    const { app, ann, ben } = await createTestFamily();
    const child = addManagedProfile(app, ben, 'Lily');
    const event = await createEvent(ann);

    const { body } = await ben.put(`${event.path}/rsvps/${child.personId}`, { answer: 'yes' });

    expect(findGuest(body, child).answer).toBe('yes');
  });

  it('refuses an answer for someone who is not a guest', async () => {
    const { ann, ben } = await createTestFamily();
    const event = await createEvent(ann, { audience: 'selected' });

    expect((await ann.put(`${event.path}/rsvps/${ben.personId}`, { answer: 'yes' })).status).toBe(404);
  });

  it('shows a blocked member’s answer as none', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ann);
    await ben.put(`${event.path}/rsvps/${ben.personId}`, { answer: 'yes' });

    app.block(ben, cleo);

    expect(findGuest((await cleo.get(event.path)).body, ben).answer).toBe('none');
  });
});
