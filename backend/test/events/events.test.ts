import { describe, expect, it } from 'vitest';
import { createEvent, addManagedProfile, listNotificationKinds, PICNIC } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

describe('events', () => {
  it('invites the whole family by default, with every answer at none', async () => {
    const { ann } = await createTestFamily();

    const event = await createEvent(ann);

    expect(event.guests.map((guest) => guest.answer)).toEqual(['none', 'none', 'none', 'none']);
  });

  it('shows an event with selected guests to its hosts and guests only', async () => {
    const { ann, ben, cleo, dan } = await createTestFamily();

    const event = await createEvent(ben, {
      audience: 'selected',
      guestPersonIds: [cleo.personId],
      coHostIds: [dan.userId],
    });

    const statuses = await Promise.all(
      [ann, ben, cleo, dan].map(async (member) => (await member.get(event.path)).status),
    );
    expect(statuses).toEqual([404, 200, 200, 200]);
  });

  it('limits an event to the given guests when the audience is left out', async () => {
    const { ann, ben, cleo } = await createTestFamily();

    const event = await createEvent(ann, { guestPersonIds: [ben.personId] });

    expect((await cleo.get(event.path)).status).toBe(404);
  });

  it('hides a selected-audience event from the guardian of an invited child', async () => {
    const { app, ann, ben } = await createTestFamily();
    const child = addManagedProfile(app, ben, 'Lily');

    const event = await createEvent(ann, { audience: 'selected', guestPersonIds: [child.personId] });

    expect((await ben.get(event.path)).status).toBe(404);
    expect(await listNotificationKinds(ben)).toEqual([]);
  });

  it('hides an event whose only host is blocked', async () => {
    const { app, ann, ben } = await createTestFamily();
    const event = await createEvent(ann);

    app.block(ben, ann);

    expect((await ben.get(event.path)).status).toBe(404);
  });

  it('keeps an event visible while another host is not blocked', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ann, { coHostIds: [cleo.userId] });

    app.block(ben, ann);

    expect((await ben.get(event.path)).status).toBe(200);
  });

  it('rejects an end before the start with END_BEFORE_START', async () => {
    const { ann, familyPath } = await createTestFamily();

    const response = await ann.post(`${familyPath}/events`, { ...PICNIC, endsAt: '2027-06-20T15:59:00Z' });

    expect(response.body.code).toBe('END_BEFORE_START');
  });

  it('rejects a co-host from another family', async () => {
    const { ann, outsider, familyPath } = await createTestFamily();

    const response = await ann.post(`${familyPath}/events`, { ...PICNIC, coHostIds: [outsider.userId] });

    expect(response.status).toBe(400);
  });

  it('refuses an edit by a guest', async () => {
    const { ann, ben } = await createTestFamily();
    const event = await createEvent(ann);

    expect((await ben.patch(event.path, PICNIC)).status).toBe(403);
  });

  it.each([
    [{ place: 'The beach' }, ['eventPlaceChanged', 'eventInvited']],
    [{ startsAt: '2027-06-20T17:00:00Z' }, ['eventTimeChanged', 'eventInvited']],
    [{ notes: 'Bring a hat' }, ['eventInvited']],
  ])('after the edit %o a guest has the notifications %o', async (change, expectedKinds) => {
    const { ann, ben } = await createTestFamily();
    const event = await createEvent(ann);

    await ann.patch(event.path, { ...PICNIC, ...change });

    expect(await listNotificationKinds(ben)).toEqual(expectedKinds);
  });

  it('sends guests eventCancelled on a cancellation', async () => {
    const { ann, ben } = await createTestFamily();
    const event = await createEvent(ann);

    await ann.post(`${event.path}/cancel`);

    expect(await listNotificationKinds(ben)).toEqual(['eventCancelled', 'eventInvited']);
  });

  it('sends no reminder for a cancelled event', async () => {
    const { app, ann, ben } = await createTestFamily();
    const event = await createEvent(ann);
    await ann.post(`${event.path}/cancel`);
    const expectedKinds = await listNotificationKinds(ben);

    await app.setTime('2027-06-19T09:00:00Z');

    expect(await listNotificationKinds(ben)).toEqual(expectedKinds);
  });

  it('reminds guests at 09:00 on the day before, in the event’s zone', async () => {
    const { app, ann, ben } = await createTestFamily();
    await createEvent(ann, { timeZone: 'America/Toronto' });

    await app.setTime('2027-06-19T12:59:00Z');
    const kindsBefore = await listNotificationKinds(ben);
    await app.setTime('2027-06-19T13:00:00Z');

    expect(kindsBefore).not.toContain('eventReminder');
    expect(await listNotificationKinds(ben)).toContain('eventReminder');
  });

  it('does not remind a guest who declined', async () => {
    const { app, ann, ben } = await createTestFamily();
    const event = await createEvent(ann);
    await ben.put(`${event.path}/rsvps/${ben.personId}`, { answer: 'no' });

    await app.setTime('2027-06-19T09:00:00Z');

    expect(await listNotificationKinds(ben)).not.toContain('eventReminder');
  });

  it('lets an admin delete an event that they can see', async () => {
    const { ann, ben } = await createTestFamily();
    const event = await createEvent(ben);

    await ann.delete(event.path);

    expect((await ben.get(event.path)).status).toBe(404);
  });

  it('deletes only the events without another host when an account is deleted', async () => {
    const { app, ann, ben } = await createTestFamily();
    const singleHostEvent = await createEvent(ben);
    const sharedEvent = await createEvent(ben, { coHostIds: [ann.userId] });

    app.database.run('DELETE FROM users WHERE id = :id', { id: ben.userId });

    expect(app.database.pluck('SELECT id FROM events')).toEqual([sharedEvent.id]);
    expect((await ann.get(singleHostEvent.path)).status).toBe(404);
  });
});
