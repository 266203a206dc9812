import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatSearchTerms } from '../../src/db/searchTerms.js';
import { createEvent, createTrip, PICNIC } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

const requestSearch = (member, query, parameters = '') =>
  member.get(`${member.familyPath}/search?query=${encodeURIComponent(query)}${parameters}`);
const listTypes = async (member, query) => (await requestSearch(member, query)).body.items.map((item) => item.type);
const createPost = (author, text, details = {}) =>
  author.post(`${author.familyPath}/posts`, { text, audience: 'all', ...details });

async function sendDirectMessage(sender, recipient, text) {
  const { body } = await sender.post(`${sender.familyPath}/conversations`, { userId: recipient.userId });
  await sender.post(`/api/conversations/${body.id}/messages`, { text });
}

describe('search', () => {
  it('finds every type, grouped', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    const [prompt] = (await ann.get('/api/prompts')).body.items;
    await sendDirectMessage(ann, ben, 'See you at the lake');
    await ann.post(`${familyPath}/journals`, { title: 'Log', bodyHtml: '<p>The lake froze</p>', visibility: 'shared' });
    await ann.post(`${familyPath}/answers`, {
      promptId: prompt.id,
      subjectPersonId: ann.personId,
      text: 'By the lake',
    });
    const { body: post } = await createPost(ann, 'Lake day');
    await ann.post(`/api/posts/${post.id}/comments`, { text: 'A cold lake' });
    await createTrip(ann);
    await createEvent(ann, { place: 'Lake shore' });
    await ann.post(`${familyPath}/people`, { name: 'Veronica Lake', kind: 'placeholder' });

    expect(await listTypes(ben, 'lake')).toEqual([
      'person',
      'event',
      'trip',
      'post',
      'comment',
      'answer',
      'journal',
      'message',
    ]);
  });

  it('matches by prefix, ignoring case and accents, and marks the match', async () => {
    const { ann } = await createTestFamily();
    await createPost(ann, 'We had Crème brûlée');

    expect((await requestSearch(ann, 'BRUL')).body.items[0].excerpt).toEqual([
      { text: 'We had Crème ', isMatch: false },
      { text: 'brûlée', isMatch: true },
    ]);
  });

  it.each([
    '"salt',
    'salt*',
    '-salt',
    'salt AND pepper',
    'pepper’s salt',
    'NOT salt',
    'text:salt',
    'crème'.normalize('NFD'),
  ])('reads %s as plain words', async (query) => {
    const { ann } = await createTestFamily();
    await createPost(ann, 'Salt and pepper, not crème, says the text');

    expect(await listTypes(ann, query)).toEqual(['post']);
  });

  it.each([
    ['ΟΔΟΣ', 'Η οδοσήμανση'],
    ['istanbul', 'İstanbul'],
    ['दादी', 'मेरी दादीजी'],
    ['할머', '우리 할머니'],
    ['誕生日', '今日はおばあちゃんの誕生日でした'],
    ['た', '今日はおばあちゃんの誕生日でした'],
    ['生日', '祝奶奶生日快乐'],
    ['iphone', '新しいiPhoneです'],
    ['soren', 'Søren'],
    ['Søren', 'Soren'],
    ['lodzi', 'w Łodzi'],
    ['hauptstrasse', 'Hauptstraße 5'],
    ['obriens', "the O'Briens"],
    ['O’Brien', "the O'Briens"],
    ['brien', 'the O’Briens'],
    ['z', 'Zebra'],
    ['ze', 'Zebra'],
  ])('finds %s in "%s"', async (query, text) => {
    const { ann } = await createTestFamily();
    await createPost(ann, text);

    expect(await listTypes(ann, query)).toEqual(['post']);
  });

  it('lists a profile before an older placeholder, also after its kind changed', async () => {
    const { ann, familyPath } = await createTestFamily();
    await ann.post(`${familyPath}/people`, { name: 'Old Holm', kind: 'placeholder' });
    const { body: person } = await ann.post(`${familyPath}/people`, { name: 'Young Holm', kind: 'placeholder' });

    await ann.patch(`/api/people/${person.id}`, { kind: 'child' });

    const { items } = (await requestSearch(ann, 'holm')).body;
    expect(items.map((item) => item.title[0].text)).toEqual(['Young ', 'Old ']);
  });

  it('marks only the matching characters of a text without spaces', async () => {
    const { ann } = await createTestFamily();
    await createPost(ann, '今日はおばあちゃんの誕生日でした');

    expect((await requestSearch(ann, '誕生日')).body.items[0].excerpt).toEqual([
      { text: '今日はおばあちゃんの', isMatch: false },
      { text: '誕生日', isMatch: true },
      { text: 'でした', isMatch: false },
    ]);
  });

  it.each([
    ['cleo', ['Picnic', 'Lake']],
    ['cleo lake', ['Lake']],
    ['cl', []],
  ])('finds posts by their author for "%s"', async (query, expectedTexts) => {
    const { ann, cleo } = await createTestFamily();
    await createPost(cleo, 'Lake');
    await createPost(cleo, 'Picnic');
    await createPost(ann, 'Lake house');

    const { body } = await requestSearch(ann, query, '&type=post');

    expect(body.items.map(({ excerpt }) => excerpt.map(({ text }) => text).join(''))).toEqual(expectedTexts);
  });

  it('does not find a comment on a hidden post', async () => {
    const { ann, ben } = await createTestFamily();
    const { body: post } = await createPost(ann, 'Secret', { audience: 'selected' });
    await ann.post(`/api/posts/${post.id}/comments`, { text: 'Surprise' });

    expect([await listTypes(ann, 'surprise'), await listTypes(ben, 'surprise')]).toEqual([['comment'], []]);
  });

  it('does not read OR as an operator', async () => {
    const { ann } = await createTestFamily();
    await createPost(ann, 'Salt');

    expect(await listTypes(ann, 'salt OR pepper')).toEqual([]);
  });

  it('answers 200 to any query', async () => {
    const { ann } = await createTestFamily();

    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) => {
        expect((await requestSearch(ann, query)).status).toBe(200);
      }),
    );
  });

  it('does not match the family id that scopes the index', async () => {
    const { ann, familyId } = await createTestFamily();
    await createPost(ann, 'Salt');

    expect(await listTypes(ann, familyId)).toEqual([]);
  });

  it('returns the same bytes before and after hidden matches exist', async () => {
    const { app, ann, ben, cleo, dan, outsider, familyPath } = await createTestFamily();
    for (const text of ['Boat', 'Boat boat oar', 'Old boat']) await createPost(ann, text);
    const responseBefore = await requestSearch(ann, 'boat', '&type=post&limit=2');

    await createPost(ben, 'Boat', { audience: 'selected', viewerIds: [cleo.userId] });
    await createPost(outsider, 'Boat');
    await createPost(dan, 'Boat');
    app.block(dan, ann);
    await createEvent(ben, { title: 'Boat', audience: 'selected' });
    await createTrip(ben, [ben], { title: 'Boat', isTravellersOnly: true });
    await sendDirectMessage(ben, cleo, 'Boat');
    await ben.post(`${familyPath}/journals`, { title: 'Boat', bodyHtml: '<p>Boat</p>', visibility: 'private' });

    expect((await requestSearch(ann, 'boat', '&type=post&limit=2')).bytes).toEqual(responseBefore.bytes);
    expect(await listTypes(ann, 'boat')).toEqual(['post', 'post', 'post']);
  });

  it('pages through one type, the newest first', async () => {
    const { ann } = await createTestFamily();
    for (const text of ['Boat 1', 'Boat 2', 'Boat 3']) await createPost(ann, text);

    const firstPage = (await requestSearch(ann, 'boat', '&type=post&limit=2')).body;
    const secondPage = (await requestSearch(ann, 'boat', `&type=post&limit=2&cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items].map((item) => item.excerpt[1].text)).toEqual([' 3', ' 2', ' 1']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('matches the new text after an edit', async () => {
    const { ann } = await createTestFamily();
    const event = await createEvent(ann);

    await ann.patch(event.path, { ...PICNIC, title: 'Barbecue' });

    expect([await listTypes(ann, 'picnic'), await listTypes(ann, 'barbecue')]).toEqual([[], ['event']]);
  });

  it('lets a post be deleted after its words split differently, as with newer Unicode tables', async () => {
    const { app, ann } = await createTestFamily();
    await createPost(ann, 'Salt');
    const { body: post } = await createPost(ann, 'Salt and pepper');
    const formatOtherTerms = (familyId, text) => formatSearchTerms(familyId, text.replace(' and ', 'and'));
    app.database.connection.function('format_search_terms', { varargs: true }, formatOtherTerms);

    expect((await ann.delete(`/api/posts/${post.id}`)).status).toBe(200);

    expect(await listTypes(ann, 'salt')).toEqual(['post']);
  });

  it('keeps no word of a deleted family in the index', async () => {
    const { app, ann, ben, familyId } = await createTestFamily();
    await createPost(ann, 'Xylophone');
    await sendDirectMessage(ann, ben, 'Xylophone');

    app.database.run('DELETE FROM families WHERE id = :familyId', { familyId });

    const blocks = app.database.pluck(
      'SELECT block FROM posts_search_data UNION ALL SELECT block FROM messages_search_data',
    );
    expect(Buffer.concat(blocks).toString('latin1')).not.toContain('ylophone');
  });
});
