import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeBody, sanitizeBody } from '../../src/services/journals/bodyHtml.js';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

const createJournal = async (member, changes = {}) =>
  (
    await member.post(`${member.familyPath}/journals`, {
      title: 'Bread',
      bodyHtml: '<p>Flour</p>',
      visibility: 'shared',
      ...changes,
    })
  ).body;
const saveJournal = async (member, journal, changes) =>
  (await member.put(`/api/journals/${journal.id}`, { ...journal, ...changes })).body;
const sanitizeHtml = (html) => describeBody(sanitizeBody(html, () => false));

describe('sanitizeBody', () => {
  it.each([
    ['<h2>A</h2><ul><li><b>B</b></li></ul>', '<h2>A</h2><ul><li><strong>B</strong></li></ul>'],
    ['<p onclick="run()" style="color:red">A</p><script>run()</script>', '<p>A</p>'],
    ['<a href="https://example.com" target="_top">A</a>', '<a href="https://example.com">A</a>'],
    ['<a href="javascript:run()">A</a>', 'A'],
    ['<a href="//example.com">A</a>', 'A'],
    ['<img src="https://example.com/pixel.gif" onerror="run()">', ''],
    ['<iframe src="https://example.com"></iframe>', ''],
  ])('turns %s into %s', (html, expected) => {
    expect(sanitizeHtml(html).bodyHtml).toBe(expected);
  });

  it.each([
    ['nesting limit of 50', '<b>'.repeat(51)],
    ['limit is 10000', '<br>'.repeat(10_001)],
    ['limit is 10000', '&amp;'.repeat(10_001)],
  ])('refuses HTML with the message "%s"', (message, html) => {
    expect(() => sanitizeHtml(html)).toThrow(message);
  });

  it('does not count paragraphs without end tags as nested', () => {
    expect(sanitizeHtml('<p>A<br>'.repeat(60)).bodyHtml).toBe('<p>A<br /></p>'.repeat(60));
  });

  it('extracts the text with block separators and decoded entities', () => {
    expect(sanitizeHtml('<h2>Mac &amp; cheese</h2><p>1 &lt; <em>2</em>!</p>').bodyText).toBe('Mac & cheese · 1 < 2!');
  });

  it('puts no separator after a block that ends with punctuation', () => {
    expect(sanitizeHtml('<p>It rained\nall day.</p><p></p><p>We stayed in</p>').bodyText).toBe(
      'It rained all day. We stayed in',
    );
  });

  it('removes every tag and attribute that is not on the allow-list', () => {
    const fragment = fc.constantFrom(
      '<',
      '>',
      '"',
      '<p',
      '<a href="',
      '<img src=',
      '<script>',
      '</p>',
      ' onload=',
      'http://a',
      '<!--',
      '<svg',
    );
    const allowedTag = /<\/?(p|a)>|<a href="http[^"<>]*">/g;
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 12 }), (fragments) => {
        expect(sanitizeHtml(fragments.join('')).bodyHtml.replace(allowedTag, '')).not.toContain('<');
      }),
    );
  });
});

describe('journals', () => {
  it('lists a shared journal and no private one for an admin', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await createJournal(ben, { title: 'Shared' });
    await createJournal(ben, { title: 'Private', visibility: 'private' });

    expect((await ann.get(`${familyPath}/journals`)).body.items).toMatchObject([{ title: 'Shared' }]);
  });

  it('refuses a save by another member', async () => {
    const { ann, ben } = await createTestFamily();

    expect((await saveJournal(ann, await createJournal(ben), { title: 'Mine' })).code).toBe('FORBIDDEN');
  });

  it('keeps both versions after a save from a stale copy', async () => {
    const { ann } = await createTestFamily();
    const journal = await createJournal(ann);
    await saveJournal(ann, journal, { bodyHtml: '<p>From the phone</p>' });

    const copy = await saveJournal(ann, journal, { bodyHtml: '<p>From the tablet</p>' });

    expect(copy).toMatchObject({ bodyHtml: '<p>From the tablet</p>', isConflictCopy: true, visibility: 'private' });
    expect((await ann.get(`/api/journals/${journal.id}`)).body.bodyHtml).toBe('<p>From the phone</p>');
  });

  it('applies a narrower visibility from a stale revision', async () => {
    const { ann, ben } = await createTestFamily();
    const journal = await createJournal(ann);
    await saveJournal(ann, journal, { bodyHtml: '<p>From the phone</p>' });

    await saveJournal(ann, journal, { bodyHtml: '<p>From the tablet</p>', visibility: 'private' });

    expect((await ben.get(`/api/journals/${journal.id}`)).status).toBe(404);
  });

  it('ignores a wider visibility from a stale revision', async () => {
    const { ann } = await createTestFamily();
    const journal = await createJournal(ann);
    await saveJournal(ann, journal, { visibility: 'private' });

    expect(await saveJournal(ann, journal, {})).toMatchObject({ id: journal.id, visibility: 'private' });
  });

  it('makes no copy when a save is repeated', async () => {
    const { ann } = await createTestFamily();
    const journal = await createJournal(ann);
    await saveJournal(ann, journal, { title: 'Rye' });

    expect((await saveJournal(ann, journal, { title: 'Rye' })).id).toBe(journal.id);
  });

  it('stores a photo by id and signs it on reading', async () => {
    const { app, ann, ben } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ann);
    const { url } = (await ann.get(`/api/media/${mediaId}`)).body;
    const journal = await createJournal(ann, { bodyHtml: `<img src="${url}">` });
    await app.setTime('2027-06-05T12:00:00.000Z');

    const { bodyHtml } = (await ben.get(`/api/journals/${journal.id}`)).body;

    const signedUrl = bodyHtml.match(/src="([^"]+)"/)[1].replaceAll('&amp;', '&');
    expect((await fetch(signedUrl)).status).toBe(200);
  });

  it('does not attach a photo from another member’s private journal', async () => {
    const { app, ann, ben } = await createTestFamily();
    const bodyHtml = `<img data-media-id="${await uploadPhoto(app, ann)}">`;
    await createJournal(ann, { bodyHtml, visibility: 'private' });

    expect(await createJournal(ben, { bodyHtml })).toMatchObject({ bodyHtml: '', photos: [] });
  });

  it('reattaches a photo that an earlier save detached', async () => {
    const { app, ann } = await createTestFamily();
    const journal = await createJournal(ann, { bodyHtml: `<img data-media-id="${await uploadPhoto(app, ann)}">` });
    const withoutPhoto = await saveJournal(ann, journal, { bodyHtml: '' });

    const restored = await saveJournal(ann, withoutPhoto, { bodyHtml: journal.bodyHtml });

    expect(restored.photos).toHaveLength(1);
  });
});
