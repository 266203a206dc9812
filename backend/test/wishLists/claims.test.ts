import { describe, expect, it } from 'vitest';
import { createWishListWithItem, listNotificationKinds } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

const listClaimedGifts = async (member) => (await member.get(`${member.familyPath}/claimed-gifts`)).body.items;

async function createGiftIdea(author, { personId }) {
  const { body } = await author.post(`${author.familyPath}/gift-ideas`, { personId, title: 'Framed photo' });
  return `/api/gift-ideas/${body.id}`;
}

describe('claims', () => {
  it('rejects a second claim with ALREADY_TAKEN', async () => {
    const { ben, cleo, dan } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ben);
    await cleo.put(`${itemPath}/claim`);

    expect(await dan.put(`${itemPath}/claim`)).toMatchObject({ status: 409, body: { code: 'ALREADY_TAKEN' } });
  });

  it('accepts one of 20 simultaneous claims', async () => {
    const { app, ann, familyId } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ann);
    const relatives = [];
    for (let index = 0; index < 20; index++) relatives.push(await app.addMember(`Relative ${index}`, { familyId }));

    const responses = await Promise.all(relatives.map((relative) => relative.put(`${itemPath}/claim`)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, ...Array(19).fill(409)]);
  });

  it('shows others that an item is taken, but not by whom', async () => {
    const { ben, cleo, dan } = await createTestFamily();
    const { listPath, itemPath } = await createWishListWithItem(ben);
    await cleo.put(`${itemPath}/claim`);

    const response = await dan.get(listPath);

    expect(response.body.items[0].claim).toBe('taken');
    expect(response.bytes.toString()).not.toMatch(new RegExp(`${cleo.userId}|${cleo.personId}`));
  });

  it('releases a claim only for its claimer', async () => {
    const { ben, cleo, dan } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ben);
    await cleo.put(`${itemPath}/claim`);

    await dan.delete(`${itemPath}/claim`);
    const countAfterOthersRequest = (await listClaimedGifts(cleo)).length;
    await cleo.delete(`${itemPath}/claim`);

    expect([countAfterOthersRequest, (await listClaimedGifts(cleo)).length]).toEqual([1, 0]);
  });

  it('lists the caller’s claimed items and ideas', async () => {
    const { ben, cleo, dan } = await createTestFamily();
    await cleo.put(`${(await createWishListWithItem(ben)).itemPath}/claim`);
    await cleo.put(`${await createGiftIdea(dan, ben)}/claim`);

    expect((await listClaimedGifts(cleo)).map((gift) => gift.title)).toEqual(['Framed photo', 'Tulip bulbs']);
  });

  it.each([
    ['claimedGiftEdited', (owner, { itemPath }) => owner.patch(itemPath, { title: 'Red tulips' })],
    ['claimedGiftRemoved', (owner, { itemPath }) => owner.delete(itemPath)],
    ['claimedGiftRemoved', (owner, { listPath }) => owner.delete(listPath)],
    ['claimedGiftReceived', (owner, { itemPath }) => owner.put(`${itemPath}/received`, { isReceived: true })],
  ])('sends the claimer %s', async (expectedKind, changeItem) => {
    const { ben, cleo } = await createTestFamily();
    const paths = await createWishListWithItem(ben);
    await cleo.put(`${paths.itemPath}/claim`);

    await changeItem(ben, paths);

    expect(await listNotificationKinds(cleo)).toEqual([expectedKind]);
  });

  it('sends thanks to the claimer only', async () => {
    const { ben, cleo, dan } = await createTestFamily();
    const { listPath, itemPath } = await createWishListWithItem(ben);
    await cleo.put(`${itemPath}/claim`);

    await ben.post(`${itemPath}/thanks`, { message: 'They are planted!' });

    expect(await listNotificationKinds(cleo)).toEqual(['giftThanked']);
    expect((await listClaimedGifts(cleo))[0].thanksMessage).toBe('They are planted!');
    expect((await dan.get(listPath)).bytes.toString()).not.toContain('planted');
  });
});

describe('the owner of a wish list', () => {
  it('gets the same bytes before and after a claim and a gift idea', async () => {
    const { ben, cleo, dan, familyPath } = await createTestFamily();
    const { listPath, itemPath } = await createWishListWithItem(ben);
    async function collectResponses() {
      const responses = [
        await ben.get(listPath),
        await ben.get(`${familyPath}/wish-lists`),
        await ben.get(`${familyPath}/gift-ideas?personId=${ben.personId}`),
        await ben.get(`${familyPath}/claimed-gifts`),
        await ben.get(`${familyPath}/search?query=framed`),
        await ben.get('/api/notifications'),
        await ben.patch(itemPath, { title: 'Tulip bulbs' }),
        await ben.put(`${itemPath}/claim`),
        await ben.delete(`${itemPath}/claim`),
      ];
      return responses.map(({ status, bytes }) => `${status} ${bytes}`);
    }
    const responsesBefore = await collectResponses();

    await cleo.put(`${itemPath}/claim`);
    await cleo.put(`${await createGiftIdea(dan, ben)}/claim`);

    expect(await collectResponses()).toEqual(responsesBefore);
  });

  it('gets the same answer to thanks with and without a claimer', async () => {
    const { ben, cleo } = await createTestFamily();
    const claimed = await createWishListWithItem(ben);
    const unclaimed = await createWishListWithItem(ben);
    await cleo.put(`${claimed.itemPath}/claim`);

    const claimedResponse = await ben.post(`${claimed.itemPath}/thanks`);
    const unclaimedResponse = await ben.post(`${unclaimed.itemPath}/thanks`);

    expect({ ...claimedResponse.body, id: '' }).toEqual({ ...unclaimedResponse.body, id: '' });
  });

  it('cannot claim their own item', async () => {
    const { ben } = await createTestFamily();
    const { itemPath } = await createWishListWithItem(ben);

    expect((await ben.put(`${itemPath}/claim`)).status).toBe(403);
  });

  it('cannot reach a gift idea for them by its id, even as an admin', async () => {
    const { ann, ben } = await createTestFamily();
    const ideaPath = await createGiftIdea(ben, ann);

    expect([(await ann.put(`${ideaPath}/claim`)).status, (await ann.delete(ideaPath)).status]).toEqual([404, 404]);
  });
});
