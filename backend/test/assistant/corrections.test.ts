import { describe, expect, it } from 'vitest';
import { createFamilyWithConversation, listTexts } from '../messages/support.js';
import { dumpRows } from '../support/demoApp.js';
import { createEvent } from '../support/planning.js';
import { askWren, createHartleys } from './family.js';

describe('a wrong answer to "which one?"', () => {
  async function chooseWrongMother() {
    const family = await createHartleys();
    await askWren(family.emma, 'when is my mom’s birthday?');
    await askWren(family.emma, 'the second one');
    return family;
  }

  it.each(['no, I meant Helen', 'Helen', 'the other one'])('is corrected by "%s"', async (correction) => {
    const { emma } = await chooseWrongMother();

    expect((await askWren(emma, correction)).text).toMatch(/^Helen’s birthday/);
  });

  it('is asked for again after "wrong", also on a later day', async () => {
    const { app, emma } = await chooseWrongMother();
    await app.setTime('2027-06-03T12:00:00Z');
    await askWren(emma, 'how old is my mom?');

    expect((await askWren(emma, 'wrong')).text).toMatch(/Helen.*\?/);
  });
});

describe('"this week"', () => {
  // The test clock is on Tuesday 1 June.
  const SUNDAY_LUNCH = { title: 'Lunch', startsAt: '2027-06-06T12:00:00Z', endsAt: '2027-06-06T13:00:00Z' };

  it.each([
    [7, false],
    [1, true],
  ])('with firstWeekday %i includes the next Sunday: %s', async (firstWeekday, isIncluded) => {
    const { ann } = await createFamilyWithConversation();
    await ann.patch('/api/account', { firstWeekday });
    await createEvent(ann, SUNDAY_LUNCH);

    const [firstLine] = (await askWren(ann, 'what is on this week?')).text.split(/(?<=\.) /);

    expect(firstLine.includes('Lunch')).toBe(isIncluded);
  });
});

describe('a partner who has died', () => {
  it.each([
    ['who is my partner?', 'Your partner was Otto.'],
    ['what am I to Otto?', 'You were Otto’s partner.'],
  ])('is in the past tense in the answer to "%s"', async (question, expectedText) => {
    const { ann, familyPath } = await createFamilyWithConversation();
    const { body: otto } = await ann.post(`${familyPath}/people`, {
      name: 'Otto',
      kind: 'memorial',
      deathDate: '2020',
    });
    await ann.post(`${familyPath}/relationships`, { type: 'partner', fromPersonId: ann.personId, toPersonId: otto.id });

    expect((await askWren(ann, question)).text).toBe(expectedText);
  });
});

describe('deleting a question', () => {
  it('deletes the reply', async () => {
    const { ben, cleo, messagesPath } = await createFamilyWithConversation();
    const { body: question } = await ben.post(messagesPath, { text: '@Wren who is Zanzibar?' });

    await ben.delete(`/api/messages/${question.id}`);

    expect(await listTexts(cleo, messagesPath)).toEqual([]);
  });

  it('leaves none of its words in the database', async () => {
    const { app, ben, messagesPath } = await createFamilyWithConversation();
    const { body: question } = await ben.post(messagesPath, { text: '@Wren who is Zanzibar?' });

    await ben.delete(`/api/messages/${question.id}`);

    expect(dumpRows(app.database).filter((row) => /zanzibar/i.test(row))).toEqual([]);
  });
});
