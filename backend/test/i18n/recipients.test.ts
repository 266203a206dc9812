import { describe, expect, it, vi } from 'vitest';
import { english } from '../../src/i18n/en/index.js';
import { addCatalogue } from '../../src/i18n/index.js';
import { renderPdf } from '../../src/services/pdf/renderPdf.js';
import { createBirthdayFamily, getLatestCard, OPENS_AT } from '../cards/support.js';
import { readArchiveTexts } from '../support/archives.js';
import { findLastMail } from '../support/mail.js';
import { createTestApp } from '../support/testApp.js';

function bracketStrings(value) {
  if (typeof value === 'string') return `⟦${value}⟧`;
  if (Array.isArray(value)) return value.map(bracketStrings);
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, bracketStrings(child)]));
}

// The English text in brackets, with French dates.
addCatalogue('fr', { ...bracketStrings(english), formats: { ...english.formats, language: 'fr', dateLocale: 'fr' } });

/** Ann's locale is "fr-CA"; the other members keep the default. */
async function createBilingualFamily() {
  const family = await createBirthdayFamily();
  await family.ann.patch('/api/account', { locale: 'fr-CA' });
  return family;
}

async function askAssistant(member, text) {
  const { items } = (await member.get(`${member.familyPath}/conversations`)).body;
  const path = `/api/conversations/${items.find(({ kind }) => kind === 'family').id}/messages`;
  await member.post(path, { text });
  return (await member.get(path)).body.items.find(({ senderId }) => senderId === 'assistant').text;
}

describe('mail', () => {
  it('uses the locale of the recipient’s account', async () => {
    const { app, ann } = await createBilingualFamily();

    await ann.post('/api/account/identity-codes');

    expect(findLastMail(app, ann.email)).toMatchObject({
      subject: '⟦Your Linden confirmation code⟧',
      html: expect.stringContaining('<html lang="fr">'),
    });
  });

  it('uses the inviter’s locale for an address without an account', async () => {
    const { app, ann, familyPath } = await createBilingualFamily();

    await ann.post(`${familyPath}/invites`, { email: 'new@example.com', relationType: 'child' });

    expect(findLastMail(app, 'new@example.com').subject).toMatch(/^⟦Ann invited you/);
  });

  it('uses the invitee’s locale for an address with an account', async () => {
    const { app, ann, outsider, familyPath } = await createBilingualFamily();

    await ann.post(`${familyPath}/invites`, { email: outsider.email, relationType: 'child' });

    expect(findLastMail(app, outsider.email).subject).toMatch(/^Ann invited you/);
  });
});

describe('a public page', () => {
  it.each([
    ['de, fr-CH;q=0.8, en;q=0.5', 'fr', '⟦Terms of use⟧'],
    ['de', 'en', 'Terms of use'],
    ['*', 'en', 'Terms of use'],
    [';;=,', 'en', 'Terms of use'],
  ])('answers Accept-Language %j with lang %j', async (header, language, heading) => {
    const app = await createTestApp();

    const { body } = await app.anonymous.get('/terms', { 'accept-language': header });

    expect(body).toMatch(new RegExp(`<html lang="${language}">.*<h1>${heading}</h1>`, 's'));
  });
});

describe('listPrompts', () => {
  it('returns each caller’s language', async () => {
    const { ann, ben } = await createBilingualFamily();

    const [englishPrompt] = (await ben.get('/api/prompts')).body.items;
    const [frenchPrompt] = (await ann.get('/api/prompts')).body.items;

    expect(frenchPrompt.aboutText).toBe(`⟦${englishPrompt.aboutText}⟧`);
  });
});

describe('the calendar feed', () => {
  it('uses the subscriber’s locale', async () => {
    const { app, ann, familyPath } = await createBilingualFamily();
    const { url } = (await ann.put(`${familyPath}/calendar-subscription`)).body;

    const { body } = await app.anonymous.get(new URL(url).pathname);

    expect(body).toContain('SUMMARY:⟦Walter Hartley’s birthday⟧');
  });
});

describe('the archive’s page', () => {
  it('uses the owner’s locale', async () => {
    const { app, ann } = await createBilingualFamily();

    const texts = await readArchiveTexts(app, ann);

    expect(texts['index.html']).toMatch(/<html lang="fr">.*⟦Your Linden archive⟧.*1 juin 2027/s);
  });
});

describe('renderPdf', () => {
  it('passes the worker labels in the locale of readerId', async () => {
    const { app, ann } = await createBilingualFamily();
    const runTask = vi.spyOn(app.context.workers, 'run');
    const chapters = [{ title: 'Early years', blocks: [] }];

    await renderPdf(app.context, ann.userId, { type: 'book', title: 'Ann', subtitle: '', photo: null, chapters });

    expect(runTask.mock.lastCall[1].labels).toEqual({
      contents: '⟦Contents⟧',
      backCover: '⟦Made with love, on Linden⟧',
      seeBirthdayList: '⟦See the list⟧',
      chapters: ['⟦CHAPTER 1⟧'],
      weekdays: ['DIMANCHE', 'LUNDI', 'MARDI', 'MERCREDI', 'JEUDI', 'VENDREDI', 'SAMEDI'],
    });
  });
});

describe('Wren', () => {
  it('replies in the asker’s locale', async () => {
    const { ann } = await createBilingualFamily();

    expect(await askAssistant(ann, '@Wren how old is Walter?')).toBe('⟦Walter is 71, and turns 72 on jeudi 10 juin.⟧');
  });

  it('formats dates in English for a locale without a catalogue', async () => {
    const { ben } = await createBilingualFamily();
    await ben.patch('/api/account', { locale: 'de' });

    expect(await askAssistant(ben, '@Wren how old is Walter?')).toBe('Walter is 71, and turns 72 on Thursday 10 June.');
  });

  it.each(['Hey @Wren, how old is Walter?', 'Wren, how old is Walter?'])('replies to %j', async (text) => {
    const { ben } = await createBilingualFamily();

    expect(await askAssistant(ben, text)).toMatch(/^Walter is 71/);
  });

  it('writes a card entry in the locale of the card’s recipient', async () => {
    const { app, ben, walter } = await createBilingualFamily();
    await walter.patch('/api/account', { locale: 'fr' });

    await app.setTime(OPENS_AT);

    expect((await getLatestCard(ben)).entries[0].text).toMatch(/^⟦.*Walter.*⟧$/);
  });
});
