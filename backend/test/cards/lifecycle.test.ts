import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import {
  addProfile,
  changePerson,
  createBirthdayFamily,
  createOpenCard,
  DELIVERS_AT,
  getLatestCard,
  listCardNotifications,
  listCards,
  OPENS_AT,
  REMINDS_AT,
  signCard,
} from './support.js';

const listEntryKinds = (card) => card.entries.map(({ kind }) => kind);

describe('opening', () => {
  it('lists no card immediately before opensAt', async () => {
    const { app, ann } = await createBirthdayFamily();

    await app.setTime('2027-06-02T23:59:59.999Z');

    expect(await listCards(ann)).toEqual([]);
  });

  it('opens at midnight with the assistant’s entry', async () => {
    const { card, walter } = await createOpenCard();

    expect(card).toMatchObject({
      recipientPersonId: walter.personId,
      status: 'open',
      opensAt: OPENS_AT,
      deliversAt: DELIVERS_AT,
    });
    expect(listEntryKinds(card)).toEqual(['assistant']);
  });

  it('notifies every member except the recipient', async () => {
    const { ann, walter } = await createOpenCard();

    expect([await listCardNotifications(ann), await listCardNotifications(walter)]).toEqual([['cardOpened'], []]);
  });

  it('opens immediately for a member who joins three days before their birthday', async () => {
    const { ann } = await createBirthdayFamily({ birthDate: '--06-04' });

    expect(await listCards(ann)).toMatchObject([{ status: 'open', age: null }]);
  });

  it('reminds those who have not signed, once', async () => {
    const { app, ann, ben, card, walter } = await createOpenCard();
    await signCard(ann, card);

    await app.setTime(REMINDS_AT);
    await changePerson(app, walter.personId, {});

    expect([await listCardNotifications(ann), await listCardNotifications(ben)]).toEqual([
      ['cardOpened'],
      ['cardReminder', 'cardOpened'],
    ]);
  });
});

describe('delivery', () => {
  it('sends the recipient cardDelivered at 08:00', async () => {
    const { app, ann, card, walter } = await createOpenCard();
    await signCard(ann, card);

    await app.setTime(DELIVERS_AT);

    expect(await listCardNotifications(walter)).toEqual(['cardDelivered']);
  });

  it('mails the recipient at 08:00', async () => {
    const { app, ann, card, walter } = await createOpenCard();
    await signCard(ann, card);

    await app.setTime(DELIVERS_AT);

    expect(app.mail.sent).toMatchObject([{ to: walter.email, text: expect.stringContaining('signed by Ann') }]);
  });

  it('delivers an overdue card once, without asking anyone to sign it', async () => {
    const { app, ann, walter } = await createBirthdayFamily();

    await app.setTime('2027-07-20T00:00:00.000Z');
    await changePerson(app, walter.personId, {});

    expect(await listCards(walter)).toMatchObject([{ status: 'delivered', year: 2027 }]);
    expect(listEntryKinds(await getLatestCard(walter))).toEqual(['assistant']);
    expect([await listCardNotifications(walter), await listCardNotifications(ann)]).toEqual([['cardDelivered'], []]);
  });

  it('delivers once after a crash during delivery', async () => {
    const { app, walter } = await createOpenCard();
    app.context.logger.level = 'silent';
    app.database.connection.exec(
      "CREATE TRIGGER crash BEFORE INSERT ON jobs WHEN new.type = 'mail.send' BEGIN SELECT raise(ABORT, 'crash'); END",
    );
    await app.setTime(DELIVERS_AT);
    const cardsAfterCrash = await listCards(walter);

    app.database.connection.exec('DROP TRIGGER crash');
    await app.setTime('2027-06-10T08:01:00.000Z');

    expect([cardsAfterCrash, await listCardNotifications(walter), app.mail.sent.length]).toEqual([
      [],
      ['cardDelivered'],
      1,
    ]);
  });

  it('keeps the card and opens another the next year', async () => {
    const { app, ann } = await createOpenCard();
    await app.setTime(DELIVERS_AT);

    await app.setTime('2028-06-03T00:00:00.000Z');

    expect(await listCards(ann)).toMatchObject([
      { status: 'open', age: 73 },
      { status: 'delivered', age: 72 },
    ]);
  });

  it('delivers a child’s card to the guardian', async () => {
    const { app, ann, ben } = await createTestFamily();
    await addProfile(app, ben, { kind: 'child' });

    await app.setTime(DELIVERS_AT);

    expect([await listCardNotifications(ben), await listCardNotifications(ann)]).toEqual([
      ['cardDeliveredToGuardian'],
      [],
    ]);
  });

  it('creates a card for a pet only when its guardian enables pet cards', async () => {
    const { app, ann } = await createTestFamily();
    const petId = await addProfile(app, ann, { kind: 'pet' });
    await app.setTime(OPENS_AT);
    const cardsBefore = await listCards(ann);

    await changePerson(app, petId, { is_pet_card_enabled: 1 });

    expect([cardsBefore.length, (await listCards(ann)).length]).toEqual([0, 1]);
  });
});

describe('rescheduling', () => {
  it('moves an open card to a corrected date and keeps its entries', async () => {
    const { app, ann, card, walter } = await createOpenCard();
    await signCard(ann, card);

    await changePerson(app, walter.personId, { birth_date: '1955-09-10' });
    const intermediateCards = await listCards(ann);
    await app.setTime('2027-09-03T00:00:00.000Z');

    const reopenedCard = await getLatestCard(ann);
    expect(intermediateCards).toEqual([]);
    expect([reopenedCard.id, listEntryKinds(reopenedCard)]).toEqual([card.id, ['text', 'assistant']]);
    expect(await listCardNotifications(ann)).toEqual(['cardOpened']);
  });

  it('corrects the age in the assistant’s entry', async () => {
    const { app, ann, walter } = await createOpenCard();

    await changePerson(app, walter.personId, { birth_date: '1957-06-10' });

    expect((await getLatestCard(ann)).entries[0].text).toContain('70 years');
  });

  it('reschedules the card when the recipient’s timeZone changes', async () => {
    const { ann, walter } = await createOpenCard();

    await walter.patch('/api/account', { timeZone: 'Asia/Tokyo' });

    expect((await getLatestCard(ann)).deliversAt).toBe('2027-06-09T23:00:00.000Z');
  });

  it('keeps a card open when the recipient’s timeZone moves west on its first day', async () => {
    const { ann, walter } = await createOpenCard();

    await walter.patch('/api/account', { timeZone: 'America/Vancouver' });

    expect(await listCards(ann)).toMatchObject([{ status: 'open', deliversAt: '2027-06-10T15:00:00.000Z' }]);
  });

  it('creates no second card when the recipient’s timeZone moves west after delivery', async () => {
    const { app, walter } = await createOpenCard();
    await app.setTime(DELIVERS_AT);

    await walter.patch('/api/account', { timeZone: 'America/Vancouver' });
    await app.setTime('2027-06-11T00:00:00.000Z');

    expect(await listCardNotifications(walter)).toEqual(['cardDelivered']);
  });

  it('keeps the entries while the birth date is missing', async () => {
    const { app, ann, card, walter } = await createOpenCard();
    await signCard(ann, card);

    await changePerson(app, walter.personId, { birth_date: null });
    await changePerson(app, walter.personId, { birth_date: '1955-06-09' });

    expect(listEntryKinds(await getLatestCard(ann))).toEqual(['text', 'assistant']);
  });

  it('delivers nothing to a member who left', async () => {
    const { app, ann, familyPath, walter } = await createOpenCard();

    await walter.delete(`${familyPath}/members/${walter.userId}`);
    await app.setTime(DELIVERS_AT);

    expect([await listCards(ann), app.mail.sent]).toEqual([[], []]);
  });
});

describe('a birthday that is corrected after delivery', () => {
  it('gets a card on the corrected day of the same year', async () => {
    const { app, walter } = await createOpenCard();
    await app.setTime(DELIVERS_AT);

    await changePerson(app, walter.personId, { birth_date: '1955-10-06' });
    await app.setTime('2027-10-06T08:00:00.000Z');

    expect((await listCards(walter)).map(({ birthday }) => birthday)).toEqual(['2027-10-06', '2027-06-10']);
  });
});

describe('a memorial without a year of death', () => {
  async function createUndatedMemorial() {
    const family = await createTestFamily();
    return {
      ...family,
      personId: await addProfile(family.app, family.ann, { kind: 'memorial', birthDate: '1930-06-05' }),
    };
  }

  it('opens no card and asks its guardian for the year once', async () => {
    const { app, ann, personId } = await createUndatedMemorial();

    await changePerson(app, personId, { name: 'Gran' });

    expect(await listCards(ann)).toEqual([]);
    expect((await ann.get('/api/notifications')).body.items).toMatchObject([{ kind: 'deathYearRequested' }]);
  });

  it('opens the card once an earlier year is entered', async () => {
    const { app, ann, personId } = await createUndatedMemorial();

    await changePerson(app, personId, { death_date: '2010' });

    expect(await listCards(ann)).toMatchObject([{ kind: 'remembrance', status: 'open', year: 2027 }]);
  });

  it('opens a card in the following year without an answer', async () => {
    const { app, ann } = await createUndatedMemorial();

    await app.setTime('2028-06-01T00:00:00.000Z');

    expect(await listCards(ann)).toMatchObject([{ kind: 'remembrance', status: 'open', year: 2028 }]);
  });
});

describe('after a death', () => {
  const DEATH = { kind: 'memorial', is_deceased: 1, death_date: '2027-06-04' };

  it('returns isPaused and refuses entries while a death report is pending', async () => {
    const { app, ann, card, walter } = await createOpenCard();

    await changePerson(app, walter.personId, { death_reported_at: OPENS_AT });

    expect(await getLatestCard(ann)).toMatchObject({ isPaused: true, guestUrl: null });
    expect((await signCard(ann, card)).body.code).toBe('CARD_PAUSED');
  });

  it('skips the first birthday and makes a remembrance card for the next', async () => {
    const { app, ann } = await createTestFamily({ now: '2026-12-01T00:00:00.000Z' });
    await addProfile(app, ann, { kind: 'memorial', birthDate: '1940-03-15', deathDate: '2026-11-20' });

    await app.setTime('2027-03-10T00:00:00.000Z');
    await app.setTime('2028-03-10T00:00:00.000Z');

    expect(await listCards(ann)).toMatchObject([{ kind: 'remembrance', status: 'open', year: 2028 }]);
  });

  it('skips the first birthday after a death without a date', async () => {
    const { app, ann, walter } = await createBirthdayFamily();

    await changePerson(app, walter.personId, { ...DEATH, death_date: null });
    await app.setTime(DELIVERS_AT);
    await app.setTime('2028-06-04T00:00:00.000Z');

    expect(await listCards(ann)).toMatchObject([{ kind: 'remembrance', year: 2028 }]);
  });

  it('delivers a remembrance card to the whole family', async () => {
    const { app, ann, ben } = await createTestFamily();
    await addProfile(app, ann, { kind: 'memorial', birthDate: '1930-06-10', deathDate: '2020' });

    await app.setTime(DELIVERS_AT);

    expect(await listCardNotifications(ben)).toEqual(['remembranceDelivered']);
  });

  it('closes an open card with its signed entries', async () => {
    const { app, ann, card, walter } = await createOpenCard();
    await signCard(ann, card);

    await changePerson(app, walter.personId, DEATH);
    await app.setTime(DELIVERS_AT);

    const closedCard = await getLatestCard(ann);
    expect([closedCard.status, listEntryKinds(closedCard)]).toEqual(['closed', ['text']]);
  });

  it('sends no notification or mail for a closed card', async () => {
    const { app, ann, ben, card, walter } = await createOpenCard();
    await signCard(ann, card);

    await changePerson(app, walter.personId, DEATH);
    await app.setTime(DELIVERS_AT);

    expect([await listCardNotifications(ben), app.mail.sent]).toEqual([[], []]);
  });

  it('pauses the card while a death report is pending', async () => {
    const { app, ann, walter } = await createOpenCard();

    await changePerson(app, walter.personId, { death_reported_at: OPENS_AT });
    await app.setTime(DELIVERS_AT);

    expect([await listCards(ann, '?period=current'), await listCardNotifications(walter)]).toEqual([[], []]);
  });

  it('delivers the paused card after the holder objects', async () => {
    const { app, walter } = await createOpenCard();
    await changePerson(app, walter.personId, { death_reported_at: OPENS_AT });
    await app.setTime('2027-06-12T00:00:00.000Z');

    await changePerson(app, walter.personId, { death_reported_at: null });

    expect(await listCardNotifications(walter)).toEqual(['cardDelivered']);
  });

  it('opens the closed card again when the death is reversed', async () => {
    const { app, ann, card, walter } = await createOpenCard();
    await signCard(ann, card);
    await changePerson(app, walter.personId, DEATH);

    await changePerson(app, walter.personId, { kind: 'member', is_deceased: 0, death_date: null });

    const reopenedCard = await getLatestCard(ann);
    expect([reopenedCard.status, listEntryKinds(reopenedCard)]).toEqual(['open', ['text', 'assistant']]);
  });
});
