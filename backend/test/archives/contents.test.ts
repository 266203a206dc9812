import { describe, expect, it } from 'vitest';
import { createProfile } from '../people/support.js';
import { readArchiveTexts } from '../support/archives.js';
import { createTrip, createTripItem } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

const EVENT = {
  title: 'Picnic',
  startsAt: '2027-07-01T12:00:00.000Z',
  endsAt: '2027-07-01T15:00:00.000Z',
  place: 'The park',
  isGiftExchange: false,
};

async function readSection(app, member, name) {
  return JSON.parse((await readArchiveTexts(app, member))[`data/${name}.json`]);
}

describe('a removed member’s archive', () => {
  async function createRemovedAuthor() {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const childId = await createProfile(ben, 'Lily', 'child');
    await ben.patch(`/api/people/${ben.personId}`, { bio: 'Gardener' });
    await ben.post(`${familyPath}/events`, { ...EVENT, hostIds: [ben.userId, ann.userId] });
    await ben.post(`${familyPath}/trips`, { title: 'Lisbon', startDate: '2027-08-01', endDate: '2027-08-08' });
    const { body: list } = await ben.post(`${familyPath}/wish-lists`, { title: 'Toys', personId: childId });
    await ben.post(`/api/wish-lists/${list.id}/items`, { title: 'Kite' });
    await ann.delete(`${familyPath}/members/${ben.userId}`);
    return { app, ann, ben, listId: list.id };
  }

  it('has an event as it was at the removal', async () => {
    const { app, ben } = await createRemovedAuthor();

    app.database.run("UPDATE events SET place = 'A new address'");

    expect(await readSection(app, ben, 'events')).toMatchObject([{ title: 'Picnic', place: 'The park' }]);
  });

  it('has a trip as it was at the removal', async () => {
    const { app, ben } = await createRemovedAuthor();

    app.database.run("UPDATE trips SET end_date = '2027-08-20'");

    expect(await readSection(app, ben, 'trips')).toMatchObject([{ title: 'Lisbon', ends: '2027-08-08' }]);
  });

  it('omits a wish that was added after the removal', async () => {
    const { app, ann, ben, listId } = await createRemovedAuthor();

    const { status } = await ann.post(`/api/wish-lists/${listId}/items`, { title: 'Bicycle' });

    expect([status, await readSection(app, ben, 'wishItems')]).toMatchObject([200, [{ title: 'Kite' }]]);
  });

  it('has the member’s own profile', async () => {
    const { app, ben } = await createRemovedAuthor();

    expect(await readSection(app, ben, 'profiles')).toContainEqual(
      expect.objectContaining({ title: 'Ben', text: 'Gardener' }),
    );
  });
});

describe('the archive of a booking’s author', () => {
  it.each([
    [false, 'NEW123'],
    [true, null],
  ])('with hasLeftTrip %s has the confirmation code %s', async (hasLeftTrip, expected) => {
    const { app, ann, ben } = await createTestFamily();
    const trip = await createTrip(ben, [ann, ben]);
    const item = await createTripItem(ben, trip, { personIds: [ann.personId, ben.personId] });
    if (hasLeftTrip) await ben.delete(`${trip.path}/travellers/${ben.personId}`);

    await ann.patch(item.path, { confirmationCode: 'NEW123' });

    expect((await readSection(app, ben, 'tripItems')).map((record) => record.confirmation ?? null)).toEqual([expected]);
  });
});

describe('a former member’s archive', () => {
  it('has their tree links, with the names as they were at the removal', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const { body: ada } = await ben.post(`${familyPath}/people`, { name: 'Ada', kind: 'placeholder' });
    await ben.post(`${familyPath}/relationships`, { type: 'parent', fromPersonId: ada.id, toPersonId: ben.personId });
    await ann.delete(`${familyPath}/members/${ben.userId}`);

    await ann.patch(`/api/people/${ada.id}`, { name: 'Renamed' });

    expect(await readSection(app, ben, 'relationships')).toMatchObject([{ title: expect.stringContaining('Ada') }]);
  });
});

describe('a former guardian’s archive', () => {
  /** Ben edits Cleo's answer about Gran, whom Ann and he look after. */
  async function createEditedChapter() {
    const family = await createTestFamily();
    const { ann, ben, cleo, familyPath } = family;
    const subjectPersonId = await createProfile(ben, 'Gran', 'memorial');
    const personPath = `/api/people/${subjectPersonId}`;
    await ben.put(`${personPath}/guardians/${ann.userId}`);
    const input = { promptId: 'work-day', subjectPersonId, text: 'Up at five. She drank gin.' };
    const { body: answer } = await cleo.post(`${familyPath}/answers`, input);
    const editChapter = (editor, title, section) =>
      editor.patch(`${personPath}/biography/chapters/work`, { title, sections: [{ answerId: answer.id, ...section }] });
    await editChapter(ben, 'The mill', { text: 'Up at four. She drank gin.' });
    return { ...family, personPath, answer, editChapter };
  }
  const readWholeArchive = async (app, member) => Object.values(await readArchiveTexts(app, member)).join();

  it('has their chapter edit after they give up the role', async () => {
    const { app, ben, personPath } = await createEditedChapter();

    const { status } = await ben.delete(`${personPath}/guardians/${ben.userId}`);

    expect(status).toBeLessThan(300);
    expect(await readSection(app, ben, 'biographyEdits')).toMatchObject([{ text: 'Up at four. She drank gin.' }]);
  });

  it('omits a section that a later editor rewrote and left out', async () => {
    const { app, ann, ben, personPath, editChapter } = await createEditedChapter();
    await ben.delete(`${personPath}/guardians/${ben.userId}`);

    await editChapter(ann, 'The mill', { text: 'Rewritten.', isIncluded: false });

    expect(await readWholeArchive(app, ben)).not.toContain('Rewritten');
  });

  it('has the chapter as it was at their removal from the family', async () => {
    const { app, ann, ben, familyPath, editChapter } = await createEditedChapter();
    await ann.delete(`${familyPath}/members/${ben.userId}`);

    await editChapter(ann, 'Renamed', { text: 'Rewritten.' });

    expect(await readSection(app, ben, 'biographyChapters')).toMatchObject([{ title: 'The mill' }]);
    expect(await readSection(app, ben, 'biographyEdits')).toMatchObject([{ text: 'Up at four. She drank gin.' }]);
  });

  it('omits words that the answer’s author removed after their removal', async () => {
    const { app, ann, ben, cleo, familyPath, answer } = await createEditedChapter();
    await ann.delete(`${familyPath}/members/${ben.userId}`);

    await cleo.patch(`/api/answers/${answer.id}`, { text: 'Up at five.' });

    expect(await readWholeArchive(app, ben)).not.toContain('drank gin');
  });
});

describe('the archive’s sections', () => {
  it('include a placeholder that the user added', async () => {
    const { app, ann, familyPath } = await createTestFamily();
    await ann.post(`${familyPath}/people`, { name: 'Ada', kind: 'placeholder', birthDate: '1901', bio: 'A weaver' });

    expect(await readSection(app, ann, 'profiles')).toContainEqual(
      expect.objectContaining({ title: 'Ada', born: '1901', text: 'A weaver' }),
    );
  });

  it('include a guardian’s edit of a chapter', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const subjectPersonId = await createProfile(ann, 'Gran', 'memorial');
    const { body: answer } = await ben.post(`${familyPath}/answers`, {
      promptId: 'work-day',
      subjectPersonId,
      text: 'Up at five.',
    });
    const sections = [{ answerId: answer.id, text: 'Up at four.' }];
    await ann.patch(`/api/people/${subjectPersonId}/biography/chapters/work`, { title: 'The mill', sections });

    expect(await readSection(app, ann, 'biographyEdits')).toMatchObject([
      { title: 'The mill', about: 'Gran', text: 'Up at four.' },
    ]);
  });

  it('include an event’s budget note', async () => {
    const { app, ann, familyPath } = await createTestFamily();
    await ann.post(`${familyPath}/events`, { ...EVENT, isGiftExchange: true, budgetNote: 'About $20' });

    expect(await readSection(app, ann, 'events')).toMatchObject([{ budget: 'About $20' }]);
  });

  it('include a wish’s thank-you note', async () => {
    const { app, ann, familyPath } = await createTestFamily();
    const { body: list } = await ann.post(`${familyPath}/wish-lists`, { title: 'Birthday' });
    await ann.post(`/api/wish-lists/${list.id}/items`, { title: 'Kite' });
    app.database.run("UPDATE wish_items SET thanks_message = 'It flies!'");

    expect(await readSection(app, ann, 'wishItems')).toMatchObject([{ wishList: 'Birthday', thanks: 'It flies!' }]);
  });

  it('name the event and the person of an RSVP', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const { body: event } = await ann.post(`${familyPath}/events`, EVENT);
    await ben.put(`/api/events/${event.id}/rsvps/${ben.personId}`, { answer: 'yes' });

    expect(await readSection(app, ben, 'rsvps')).toMatchObject([
      { title: 'Picnic', date: '2027-07-01', for: 'Ben', answer: 'yes' },
    ]);
  });

  it.each([
    ['all', 'At the lake'],
    ['selected', null],
  ])('give a liked post’s text only while it is visible: audience %s', async (audience, expectedText) => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const { body: post } = await ann.post(`${familyPath}/posts`, { text: 'At the lake', audience: 'all' });
    await ben.put(`/api/posts/${post.id}/like`);
    await ann.patch(`/api/posts/${post.id}`, { audience, viewerIds: [] });

    expect(await readSection(app, ben, 'likes')).toMatchObject([{ postBy: 'Ann', post: expectedText }]);
  });

  it('name the addressee of a direct message', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const { body: conversation } = await ann.post(`${familyPath}/conversations`, { userId: ben.userId });
    await ann.post(`/api/conversations/${conversation.id}/messages`, { text: 'Hello' });

    expect(await readSection(app, ann, 'messages')).toMatchObject([{ text: 'Hello', to: 'Ben' }]);
  });
});
