import { describe, expect, it } from 'vitest';
import { addManagedProfile, createEvent, createWishListWithItem } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

describe('wish lists', () => {
  it('reorders items, keeping those that wishItemIds omits', async () => {
    const { ann } = await createTestFamily();
    const { listPath } = await createWishListWithItem(ann);
    await ann.post(`${listPath}/items`, { title: 'Skillet' });
    const { body: lastItem } = await ann.post(`${listPath}/items`, { title: 'Boat hire' });

    await ann.put(`${listPath}/order`, { wishItemIds: [lastItem.id] });

    expect((await ann.get(listPath)).body.items.map((item) => item.title)).toEqual([
      'Boat hire',
      'Tulip bulbs',
      'Skillet',
    ]);
  });

  it('refuses an edit by a relative', async () => {
    const { ann, ben } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ben);

    expect((await ann.patch(itemPath, { title: 'Socks' })).status).toBe(403);
  });

  it('rejects a link that is not http or https', async () => {
    const { ann } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ann);

    expect((await ann.patch(itemPath, { title: 'Socks', link: 'javascript:alert(1)' })).status).toBe(400);
  });

  it('names a list’s event only to those who can see that event', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createEvent(ann, { audience: 'selected', guestPersonIds: [ben.personId] });
    const { listPath } = await createWishListWithItem(ann, { eventId: event.id });

    expect((await ben.get(listPath)).body.event).toEqual({ id: event.id, title: 'Picnic' });
    expect((await cleo.get(listPath)).body.event).toBeNull();
  });

  it('hides a blocked member’s list', async () => {
    const { app, ann, ben } = await createTestFamily();
    const { listPath } = await createWishListWithItem(ann);

    app.block(ann, ben);

    expect((await ben.get(listPath)).status).toBe(404);
  });

  it('lets a guardian edit a profile’s list and claim on it', async () => {
    const { app, ann } = await createTestFamily();
    const child = addManagedProfile(app, ann, 'Lily');
    const { listPath, itemPath } = await createWishListWithItem(ann, { personId: child.personId });

    await ann.put(`${itemPath}/claim`);

    expect((await ann.get(listPath)).body).toMatchObject({ role: 'guardian', items: [{ claim: 'mine' }] });
  });

  it('applies the owner’s rules once a child takes over the profile', async () => {
    const { app, ann, outsider: lily } = await createTestFamily();
    const { personId } = addManagedProfile(app, ann, 'Lily');
    const { listPath, itemPath } = await createWishListWithItem(ann, { personId });
    await ann.put(`${itemPath}/claim`);

    app.database.run(`UPDATE people SET user_id = :userId, kind = 'member' WHERE id = :personId`, {
      userId: lily.userId,
      personId,
    });

    const { body } = await lily.get(listPath);
    expect(body.role).toBe('owner');
    expect(body.items[0]).not.toHaveProperty('claim');
  });
});
