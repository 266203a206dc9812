import { describe, expect, it } from 'vitest';
import { createEvent, listNotificationKinds, listNotificationsOfKind, purgeTestAccount } from '../support/planning.js';
import { removeReported, reportResource } from '../support/reports.js';
import { createTestFamily } from '../support/testApp.js';

const PICNIC_NOTICE = [{ parameters: { title: 'Picnic' } }];
const listNotices = (member) => listNotificationsOfKind(member, 'eventDeleted');

describe('removing an event', () => {
  it('leaves guests a notice after a cancellation and a deletion', async () => {
    const { ben, cleo } = await createTestFamily();
    const event = await createEvent(ben);
    await ben.post(`${event.path}/cancel`);

    await ben.delete(event.path);

    expect(await listNotices(cleo)).toMatchObject(PICNIC_NOTICE);
  });

  it('notifies the host of an admin’s deletion', async () => {
    const { ann, ben } = await createTestFamily();
    const event = await createEvent(ben);

    await ann.delete(event.path);

    expect(await listNotices(ben)).toMatchObject(PICNIC_NOTICE);
  });

  it('notifies the guests of a removal through a report', async () => {
    const { ann, ben, cleo, dan } = await createTestFamily();
    const event = await createEvent(ben);

    await reportResource(cleo, 'event', event.id);
    await removeReported(ann);

    expect(await listNotices(dan)).toMatchObject(PICNIC_NOTICE);
  });

  it('sends nothing to a member who was not invited', async () => {
    const { ben, cleo, dan } = await createTestFamily();
    const event = await createEvent(ben, { guestPersonIds: [cleo.personId] });

    await ben.delete(event.path);

    expect(await listNotificationKinds(dan)).toEqual([]);
  });

  it('sends guests nothing for a past event', async () => {
    const { app, ben, cleo } = await createTestFamily();
    const event = await createEvent(ben);
    await app.setTime('2027-06-21T00:00:00Z');

    await ben.delete(event.path);

    expect(await listNotificationKinds(cleo)).toEqual([]);
  });

  it('sends the host pastEventDeleted when an admin deletes a past event', async () => {
    const { app, ann, ben } = await createTestFamily();
    const event = await createEvent(ben);
    await app.setTime('2027-06-21T00:00:00Z');

    await ann.delete(event.path);

    expect(await listNotificationKinds(ben)).toEqual(['pastEventDeleted']);
  });

  it('notifies the guests when the only host deletes their account', async () => {
    const { app, ben, cleo } = await createTestFamily();
    await createEvent(ben);

    await purgeTestAccount(app, ben);

    expect(await listNotices(cleo)).toMatchObject(PICNIC_NOTICE);
  });

  it('keeps the event for a co-host when its creator deletes their account', async () => {
    const { app, ben, cleo } = await createTestFamily();
    const event = await createEvent(ben, { coHostIds: [cleo.userId] });

    await purgeTestAccount(app, ben);

    expect((await cleo.get(event.path)).body.hostIds).toEqual([cleo.userId]);
  });
});
