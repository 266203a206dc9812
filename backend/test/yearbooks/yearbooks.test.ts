import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { grantPremium } from '../../src/services/premium/entitlements.js';
import { createExcerpt } from '../../src/services/yearbooks/printedPages.js';
import { createPremiumFamily, postPhoto } from '../premium/support.js';
import { uploadPhoto } from '../support/uploads.js';

const getPath = (member) => `${member.familyPath}/yearbooks/2027`;
const getYearbook = async (member) => (await member.get(getPath(member))).body;

async function listItems(member, title) {
  const { pages } = await getYearbook(member);
  return pages.filter((page) => page.title === title).flatMap((page) => page.items);
}

describe('yearbooks', () => {
  it('needs premium', async () => {
    const { ben } = await createPremiumFamily();

    expect((await getYearbook(ben)).code).toBe('PREMIUM_REQUIRED');
  });

  it('uses the most liked photo as its cover', async () => {
    const { app, ann, ben, cleo } = await createPremiumFamily();
    await postPhoto(app, ben);
    const liked = await postPhoto(app, ben);

    await cleo.put(`/api/posts/${liked.postId}/like`);

    expect((await getYearbook(ann)).cover.id).toBe(liked.mediaId);
  });

  it('does not count a removed like', async () => {
    const { app, ann, ben, cleo } = await createPremiumFamily();
    const first = await postPhoto(app, ben);
    const second = await postPhoto(app, ben);
    await cleo.put(`/api/posts/${second.postId}/like`);

    await cleo.delete(`/api/posts/${second.postId}/like`);

    expect((await getYearbook(ann)).cover.id).toBe(first.mediaId);
  });

  it('does not count a blocked member’s like', async () => {
    const { app, ann, ben, cleo } = await createPremiumFamily();
    const first = await postPhoto(app, ben);
    const second = await postPhoto(app, ben);
    await cleo.put(`/api/posts/${second.postId}/like`);

    app.block(ann, cleo);

    expect((await getYearbook(ann)).cover.id).toBe(first.mediaId);
  });

  it('lists each year with that year’s most liked photo', async () => {
    const { app, ann, ben, cleo, familyPath } = await createPremiumFamily();
    const earlier = await postPhoto(app, ben);
    await cleo.put(`/api/posts/${earlier.postId}/like`);
    await app.setTime('2028-02-01T12:00:00.000Z');
    grantPremium(app.context, ann.userId, '2029-01-01T00:00:00.000Z');
    const later = await postPhoto(app, ben);

    expect((await ann.get(`${familyPath}/yearbooks`)).body.items).toMatchObject([
      { year: 2028, cover: { id: later.mediaId } },
      { year: 2027, cover: { id: earlier.mediaId } },
    ]);
  });

  it('has only the photos that the whole family can see', async () => {
    const { app, ann, ben } = await createPremiumFamily();
    await postPhoto(app, ben, { text: 'For everyone' });
    await postPhoto(app, ben, { text: 'For Ann', audience: 'selected', viewerIds: [ann.userId] });

    expect(await listItems(ann, 'June')).toMatchObject([{ caption: 'For everyone' }]);
  });

  it('leaves out a blocked member’s photos', async () => {
    const { app, ann, ben } = await createPremiumFamily();
    await postPhoto(app, ben);

    app.block(ann, ben);

    expect(await listItems(ann, 'June')).toEqual([]);
  });

  it('includes past events only', async () => {
    const { app, ann, familyPath } = await createPremiumFamily();
    for (const [title, date] of [
      ['Picnic', '2027-06-05'],
      ['Reunion', '2027-09-05'],
    ]) {
      await ann.post(`${familyPath}/events`, {
        title,
        startsAt: `${date}T12:00:00Z`,
        endsAt: `${date}T14:00:00Z`,
        place: '',
        isGiftExchange: false,
      });
    }

    await app.setTime('2027-06-10T12:00:00.000Z');

    expect(await listItems(ann, 'Gatherings')).toMatchObject([{ heading: 'Picnic', attribution: '5 June' }]);
  });

  it('omits events and trips that are not visible to every member', async () => {
    const { app, ann, ben, familyPath } = await createPremiumFamily();
    const times = { startsAt: '2027-06-05T12:00:00Z', endsAt: '2027-06-05T14:00:00Z' };
    await ann.post(`${familyPath}/events`, {
      ...times,
      title: 'Surprise',
      audience: 'selected',
      guestPersonIds: [ben.personId],
    });
    const dates = { startDate: '2027-06-05', endDate: '2027-06-06' };
    await ann.post(`${familyPath}/trips`, { ...dates, title: 'Getaway', isTravellersOnly: true });
    await ann.post(`${familyPath}/trips`, { ...dates, title: 'Lake week' });

    await app.setTime('2027-06-10T12:00:00.000Z');

    expect(await listItems(ann, 'Gatherings')).toEqual([]);
    expect(await listItems(ann, 'Trips')).toMatchObject([{ heading: 'Lake week' }]);
  });

  it('quotes a birthday card only once it is delivered', async () => {
    const { app, ann, ben, familyId, familyPath } = await createPremiumFamily();
    await app.addMember('Eve', { familyId, birthDate: '1957-06-05' });
    const [card] = (await ben.get(`${familyPath}/cards`)).body.items;
    await ben.post(`/api/cards/${card.id}/entries`, { kind: 'text', text: 'Seventy suits you.' });
    expect(await listItems(ann, 'Birthdays')).toEqual([]);

    await app.setTime('2027-06-05T08:00:00.000Z');

    expect(await listItems(ann, 'Birthdays')).toMatchObject([
      { heading: 'Eve turned 70', text: 'Seventy suits you.', attribution: 'Ben' },
    ]);
  });

  it('drops a hidden photo from the pages and from the cover', async () => {
    const { app, ann } = await createPremiumFamily();
    const hidden = await postPhoto(app, ann);
    const kept = await postPhoto(app, ann);

    await ann.patch(getPath(ann), { hiddenItemIds: [hidden.mediaId] });

    expect(await listItems(ann, 'June')).toMatchObject([{ id: kept.mediaId }]);
    expect((await getYearbook(ann)).cover.id).toBe(kept.mediaId);
  });

  it('keeps a chosen cover through later edits', async () => {
    const { app, ann } = await createPremiumFamily();
    await postPhoto(app, ann);
    const { mediaId } = await postPhoto(app, ann);

    await ann.patch(getPath(ann), { coverMediaId: mediaId });
    await ann.patch(getPath(ann), { hiddenItemIds: [] });

    expect((await getYearbook(ann)).cover.id).toBe(mediaId);
  });

  it('refuses a cover that was not shared with the whole family', async () => {
    const { app, ann, ben } = await createPremiumFamily();
    const { mediaId } = await postPhoto(app, ann, { audience: 'selected', viewerIds: [ben.userId] });

    expect((await ann.patch(getPath(ann), { coverMediaId: mediaId })).status).toBe(404);
  });

  it('downloads as a PDF', async () => {
    const { app, ann } = await createPremiumFamily();
    await postPhoto(app, ann, { text: 'Łucja 🎂' });

    expect((await ann.get(`${getPath(ann)}/pdf`)).body).toMatch(/^%PDF-/);
  });

  it('names the characters that its PDF cannot print', async () => {
    const { app, ann } = await createPremiumFamily();
    await postPhoto(app, ann, { text: 'Łucja and ก' });

    expect((await ann.get(`${getPath(ann)}/print-check`)).body).toEqual({ unprintableCharacters: ['ก'] });
  });

  it('makes excerpts that fit their limit and begin the text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'medium' }), fc.integer({ min: 1, max: 40 }), (text, maxLength) => {
        const excerpt = createExcerpt(text, maxLength);

        expect([...excerpt].length).toBeLessThanOrEqual(maxLength);
        expect(text.startsWith(excerpt.replace(/…$/, ''))).toBe(true);
      }),
    );
  });
});

describe('Family TV', () => {
  it('needs premium', async () => {
    const { ben, familyPath } = await createPremiumFamily();

    expect((await ben.get(`${familyPath}/slideshow`)).body.code).toBe('PREMIUM_REQUIRED');
  });

  it.each(['recent', 'bestLoved', 'memories'])('shows only whole-family photos from the source %s', async (source) => {
    const { app, ann, ben, familyPath } = await createPremiumFamily();
    await postPhoto(app, ann, { text: 'For everyone', isMemory: true });
    await postPhoto(app, ann, { text: 'For Ben', isMemory: true, audience: 'selected', viewerIds: [ben.userId] });

    expect((await ann.get(`${familyPath}/slideshow?source=${source}`)).body.slides).toMatchObject([
      { caption: 'For everyone' },
    ]);
  });

  it('lists the birthdays of the next thirty days', async () => {
    const { app, ann, familyId, familyPath } = await createPremiumFamily();
    await app.addMember('Eve', { familyId, birthDate: '1957-06-20' });
    await app.addMember('Finn', { familyId, birthDate: '1957-09-20' });

    expect((await ann.get(`${familyPath}/slideshow`)).body.birthdays).toEqual([
      { name: 'Eve', calledName: 'Eve', date: '2027-06-20' },
    ]);
  });
});

it('moves a post’s caption to its second photo when the first is hidden', async () => {
  const { app, ann, familyPath } = await createPremiumFamily();
  const mediaIds = [await uploadPhoto(app, ann), await uploadPhoto(app, ann)];
  await ann.post(`${familyPath}/posts`, { text: 'At the lake', audience: 'all', mediaIds });

  await ann.patch(`${familyPath}/yearbooks/2027`, { hiddenItemIds: { add: [mediaIds[0]] } });

  expect((await getYearbook(ann)).pages[1].items).toMatchObject([{ id: mediaIds[1], caption: 'At the lake' }]);
});

it('keeps both of two additions to hiddenItemIds', async () => {
  const { ann, familyPath } = await createPremiumFamily();

  for (const id of ['first', 'second'])
    await ann.patch(`${familyPath}/yearbooks/2027`, { hiddenItemIds: { add: [id] } });

  expect((await getYearbook(ann)).hiddenItemIds).toEqual(['first', 'second']);
});

it('lists a year that has an answer and no post', async () => {
  const { app, ann, familyPath } = await createPremiumFamily({ now: '2026-06-01T12:00:00.000Z' });
  await ann.post(`${familyPath}/answers`, { promptId: 'work-day', subjectPersonId: ann.personId, text: 'Up at five.' });

  await app.setTime('2027-01-02T12:00:00.000Z');

  expect((await ann.get(`${familyPath}/yearbooks`)).body.items.map(({ year }) => year)).toEqual([2027, 2026]);
});
