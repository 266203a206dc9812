import { describe, expect, it } from 'vitest';
import { recordChanges } from '../support/changes.js';
import { createEvent, createWishListWithItem } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

/** Ben suggests a gift for Ann, and Cleo claims it. */
async function createClaimedIdea({ ann, ben, cleo }) {
  const { body } = await ben.post(`${ben.familyPath}/gift-ideas`, {
    personId: ann.personId,
    title: 'Kite',
    priceCents: 900,
  });
  const ideaPath = `/api/gift-ideas/${body.id}`;
  await cleo.put(`${ideaPath}/claim`);
  return ideaPath;
}

describe('editing gifts', () => {
  it('changes only the given fields of a wish', async () => {
    const { ann } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ann);
    await ann.patch(itemPath, { priceCents: 1200, note: 'Red ones' });

    const { body } = await ann.patch(itemPath, { title: 'Tulips' });

    expect(body).toMatchObject({ title: 'Tulips', priceCents: 1200, note: 'Red ones' });
  });

  it('keeps a list’s event when its title changes', async () => {
    const { ann } = await createTestFamily();
    const event = await createEvent(ann);
    const { listPath } = await createWishListWithItem(ann, { eventId: event.id });

    expect((await ann.patch(listPath, { title: 'Summer' })).body.event.id).toBe(event.id);
  });

  it('changes only the given fields of an idea', async () => {
    const family = await createTestFamily();
    const ideaPath = await createClaimedIdea(family);

    expect((await family.ben.patch(ideaPath, { note: 'Blue' })).body).toMatchObject({ title: 'Kite', priceCents: 900 });
  });

  it('clears thankedAt when a wish is marked as not received', async () => {
    const { ann } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ann);
    await ann.post(`${itemPath}/thanks`);

    expect((await ann.put(`${itemPath}/received`, { isReceived: false })).body.thankedAt).toBeNull();
  });
});

describe('marking an idea as given', () => {
  it('sets isReceived in the claimer’s list', async () => {
    const family = await createTestFamily();
    const { cleo } = family;

    await cleo.put(`${await createClaimedIdea(family)}/given`, { isGiven: true });

    expect((await cleo.get(`${cleo.familyPath}/claimed-gifts`)).body.items).toMatchObject([{ isReceived: true }]);
  });

  it('is refused for anyone but the claimer', async () => {
    const family = await createTestFamily();

    expect((await family.ben.put(`${await createClaimedIdea(family)}/given`, { isGiven: true })).status).toBe(403);
  });
});

describe('resource:changed for gifts', () => {
  it('reaches relatives and not the owner after a claim and its release', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ann);
    const listChanges = recordChanges(app);

    await ben.put(`${itemPath}/claim`);
    await ben.delete(`${itemPath}/claim`);

    expect([ann, cleo].map((member) => listChanges(member).length)).toEqual([0, 2]);
  });

  it('does not reach the owner when a claimer leaves the family', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ann);
    await ben.put(`${itemPath}/claim`);
    const listChanges = recordChanges(app);

    await ben.delete(`${ben.familyPath}/members/${ben.userId}`);

    expect([ann, cleo].map((member) => listChanges(member).some(({ type }) => type === 'wishItem'))).toEqual([
      false,
      true,
    ]);
  });

  it('does not reach the person whom an idea is for', async () => {
    const family = await createTestFamily();
    const listChanges = recordChanges(family.app);

    await createClaimedIdea(family);

    expect([family.ann, family.dan].map((member) => listChanges(member).length)).toEqual([0, 2]);
  });
});
