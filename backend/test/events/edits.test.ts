import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deriveResourceId } from '../../src/shared/ids.js';
import { recordChanges } from '../support/changes.js';
import { createEvent, listNotificationKinds, listNotificationsOfKind, PICNIC, setRsvp } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

async function createSharedEvent(buildInput = () => ({})) {
  const family = await createTestFamily();
  const event = await createEvent(family.ann, { coHostIds: [family.ben.userId], ...buildInput(family) });
  return { ...family, event };
}

const inviteCleo = ({ cleo }) => ({ guestPersonIds: [cleo.personId] });

describe('editing an event', () => {
  it('derives the id from the Idempotency-Key', async () => {
    const { ann } = await createTestFamily();
    const key = randomUUID();

    const { body } = await ann.post(`${ann.familyPath}/events`, PICNIC, { 'idempotency-key': key });

    expect(body.id).toBe(deriveResourceId(ann.userId, key));
  });

  it('keeps a host’s title and notes when a co-host changes the time', async () => {
    const { ann, ben, event } = await createSharedEvent();
    await ann.patch(event.path, { title: 'Barbecue', notes: 'Bring a hat.' });

    const { body } = await ben.patch(event.path, { startsAt: '2027-06-20T17:00:00.000Z' });

    expect(body).toMatchObject({
      ...PICNIC,
      title: 'Barbecue',
      notes: 'Bring a hat.',
      startsAt: '2027-06-20T17:00:00.000Z',
    });
  });

  it('merges notes that two hosts changed', async () => {
    const { ann, ben, event } = await createSharedEvent(() => ({ notes: 'Park by the gate.' }));
    const base = { notes: 'Park by the gate.' };
    await ann.patch(event.path, { notes: 'Park by the gate. Bring a hat.', base });

    const { body } = await ben.patch(event.path, { notes: 'Park by the gate. No dogs.', base });

    expect(body.notes).toBe('Park by the gate. Bring a hat. No dogs.');
  });

  it('keeps the dates of an all-day event when only timeZone changes', async () => {
    const { ann, event } = await createSharedEvent(() => ({ isAllDay: true, timeZone: 'Europe/Lisbon' }));

    const { body } = await ann.patch(event.path, { timeZone: 'America/Los_Angeles' });

    expect(body).toMatchObject({ startDate: '2027-06-20', endDate: '2027-06-20' });
  });

  it('keeps a removed guest out when another host adds a guest', async () => {
    const { ann, ben, cleo, dan, event } = await createSharedEvent(inviteCleo);
    await ann.patch(event.path, { guestPersonIds: { remove: [cleo.personId] } });

    const { body } = await ben.patch(event.path, { guestPersonIds: { add: [dan.personId] } });

    expect(body.guests.map(({ personId }) => personId)).toEqual([ann.personId, ben.personId, dan.personId]);
  });

  it('narrows the audience of a cancelled event', async () => {
    const { ann, ben, cleo, event } = await createSharedEvent();
    await ben.post(`${event.path}/cancel`);

    await ann.patch(event.path, { audience: 'selected', guestPersonIds: [] });

    expect((await cleo.get(event.path)).status).toBe(404);
  });

  it('refuses a co-host’s removal of the creator with CREATOR_MUST_HOST', async () => {
    const { ann, ben, event } = await createSharedEvent(inviteCleo);

    const { body } = await ben.patch(event.path, { coHostIds: { remove: [ann.userId] } });

    expect(body.code).toBe('CREATOR_MUST_HOST');
  });

  it.each([
    [{ title: 'Barbecue' }, 'eventRenamed'],
    [{ isGiftExchange: true }, 'eventGiftExchangeEnabled'],
  ])('after the edit %o sends guests %s', async (changes, expectedKind) => {
    const { ann, cleo, event } = await createSharedEvent();

    await ann.patch(event.path, changes);

    expect(await listNotificationKinds(cleo)).toEqual([expectedKind, 'eventInvited']);
  });

  it('sends eventUninvited with the previous title to a removed guest who was going', async () => {
    const { ann, cleo, event } = await createSharedEvent(inviteCleo);
    await setRsvp(cleo, event, 'yes');

    await ann.patch(event.path, { title: 'Surprise', guestPersonIds: { remove: [cleo.personId] } });

    expect(await listNotificationsOfKind(cleo, 'eventUninvited')).toMatchObject([{ parameters: { title: 'Picnic' } }]);
  });

  it('sends nothing to a removed guest who had not answered', async () => {
    const { ann, cleo, event } = await createSharedEvent();

    await ann.patch(event.path, { guestPersonIds: { remove: [cleo.personId] } });

    expect(await listNotificationKinds(cleo)).toEqual([]);
  });
});

describe('resource:changed for an event', () => {
  it('reaches the guests after an RSVP, and nobody else', async () => {
    const { app, ann, cleo, dan, event } = await createSharedEvent(inviteCleo);
    const listChanges = recordChanges(app);

    await setRsvp(cleo, event, 'yes');

    expect([ann, dan].map(listChanges)).toMatchObject([[{ type: 'event', id: event.id }], []]);
  });

  it('has isRemoved for a removed guest', async () => {
    const { app, ann, cleo, event } = await createSharedEvent(inviteCleo);
    const listChanges = recordChanges(app);

    await ann.patch(event.path, { guestPersonIds: { remove: [cleo.personId] } });

    expect(listChanges(cleo)).toMatchObject([{ id: event.id, isRemoved: true }]);
  });
});
