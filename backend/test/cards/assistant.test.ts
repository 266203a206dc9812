import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTranslator } from '../../src/i18n/index.js';
import { composeAssistantText } from '../../src/services/cards/assistantText.js';
import { addProfile, createBirthdayFamily, getLatestCard, OPENS_AT } from './support.js';

const factsArbitrary = fc.record({
  personId: fc.uuid(),
  year: fc.integer({ min: 2025, max: 2100 }),
  firstName: fc.constant('Sam'),
  voice: fc.constantFrom('adult', 'child', 'pet', 'remembrance'),
  age: fc.option(fc.integer({ min: 1, max: 110 })),
  childCount: fc.nat(9),
  grandchildCount: fc.nat(9),
  petNames: fc.subarray(['Biscuit', 'Mo']),
  eventTitles: fc.subarray(['Lake week', 'Reunion']),
});

function assertForAll(changes, check) {
  fc.assert(
    fc.property(
      factsArbitrary,
      (facts) =>
        void check(composeAssistantText(getTranslator('en'), { ...facts, ...changes }), { ...facts, ...changes }),
    ),
  );
}

describe('composeAssistantText', () => {
  it('names the recipient', () => {
    assertForAll({}, (text) => expect(text).toContain('Sam'));
  });

  it('states no age when the year of birth is unknown', () => {
    assertForAll({ age: null }, (text) => expect(text).not.toMatch(/\d|years|\bold (today|!)|null/));
  });

  it('mentions no descendants when there are none', () => {
    assertForAll({ childCount: 0, grandchildCount: 0 }, (text) => expect(text).not.toMatch(/child/));
  });

  it('differs from the year before', () => {
    assertForAll({}, (text, facts) =>
      expect(text).not.toBe(composeAssistantText(getTranslator('en'), { ...facts, year: facts.year - 1 })),
    );
  });

  it('differs between people with the same facts', () => {
    const [facts] = fc.sample(factsArbitrary, 1);

    const texts = fc
      .sample(fc.uuid(), 10)
      .map((personId) => composeAssistantText(getTranslator('en'), { ...facts, voice: 'adult', age: 40, personId }));

    expect(new Set(texts).size).toBeGreaterThan(7);
  });

  it('uses no celebratory phrase in a remembrance card', () => {
    assertForAll({ voice: 'remembrance' }, (text) => expect(text).not.toMatch(/happy|!|cake|year ahead/i));
  });

  it('uses the toddler phrases for a recipient of toddler age', () => {
    assertForAll({ voice: 'child', age: 1 }, (text) =>
      expect(text).toMatch(/one year\b.*(cuddles|balloons|big enough|giggles)/i),
    );
  });
});

describe('the assistant’s entry', () => {
  async function openCard({ app, ann }) {
    await app.setTime(OPENS_AT);
    return (await getLatestCard(ann)).entries[0].text;
  }

  const createEvent = (host, fields) =>
    host.post(`${host.familyPath}/events`, {
      startsAt: '2027-06-01T17:00:00Z',
      endsAt: '2027-06-01T19:00:00Z',
      place: '',
      ...fields,
    });

  it('mentions the recipient’s descendants and pets', async () => {
    const family = await createBirthdayFamily();
    const { app, ann, ben, familyPath, walter } = family;
    await ann.post(`${familyPath}/relationships`, {
      type: 'parent',
      fromPersonId: walter.personId,
      toPersonId: ann.personId,
    });
    await ann.post(`${familyPath}/relationships`, {
      type: 'parent',
      fromPersonId: ann.personId,
      toPersonId: ben.personId,
    });
    await addProfile(app, walter, { kind: 'pet', name: 'Biscuit' });

    expect(await openCard(family)).toMatch(/72 years, one child and one grandchild.*Biscuit/);
  });

  it('mentions only past events that the whole family can see', async () => {
    const family = await createBirthdayFamily();
    const { ann } = family;
    await createEvent(ann, { title: 'Spring picnic' });
    await createEvent(ann, { title: 'Secret supper', audience: 'selected' });
    await createEvent(ann, { title: 'Rose’s funeral' });
    await createEvent(ann, { title: 'Summer fair', startsAt: '2027-06-08T17:00:00Z', endsAt: '2027-06-08T19:00:00Z' });

    expect((await openCard(family)).match(/“.*?”/g)).toEqual(['“Spring picnic”']);
  });
});
