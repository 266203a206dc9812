import { describe, expect, it } from 'vitest';
import { listMatches } from '../../src/db/repositories/giftDraws.js';
import {
  createExchange,
  createFixedDraw,
  expectDerangement,
  revealReceiverId,
  revealReceiverIds,
} from '../support/giftDraws.js';
import { addManagedProfile, listNotificationKinds, PICNIC } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

function addCouple(first, second, coupleStatus = 'married') {
  const relationship = { type: 'partner', fromPersonId: first.personId, toPersonId: second.personId, coupleStatus };
  return first.post(`${first.familyPath}/relationships`, relationship);
}

describe('gift draws', () => {
  it('gives each "yes" guest one receiver other than themselves', async () => {
    const { ann, ben, cleo, dan } = await createTestFamily();
    const event = await createExchange(ann, [ben, cleo, dan]);

    await ann.post(`${event.path}/draw`);

    await expectDerangement([ben, cleo, dan], event);
  });

  it('reveals nothing to a host who does not take part', async () => {
    const { ann, ben, cleo, dan } = await createTestFamily();
    const event = await createExchange(ann, [ben, cleo, dan]);
    await ann.post(`${event.path}/draw`);

    expect((await ann.post(`${event.path}/reveal`)).status).toBe(404);
    expect((await ann.post(`${event.path}/reveal`, { personId: ben.personId })).status).toBe(403);
  });

  it('shows the host the same event whatever the matches are', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createExchange(ann, [ann, ben, cleo, dan]);
    const responses = new Set();
    const draws = new Set();

    for (let drawIndex = 0; drawIndex < 12; drawIndex++) {
      responses.add((await ann.post(`${event.path}/draw`)).bytes.toString());
      draws.add(JSON.stringify(listMatches(app.database, event.id)));
    }

    expect(draws.size).toBeGreaterThan(1);
    expect(responses.size).toBe(1);
  });

  it('shows a reveal to the hosts as a count, and not at all to other guests', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createExchange(ann, [ann, ben, cleo]);
    await ann.post(`${event.path}/draw`);
    const guestResponse = await cleo.get(event.path);

    await revealReceiverId(ben, event);

    expect((await ann.get(event.path)).body.draw.revealedCount).toBe(1);
    expect((await cleo.get(event.path)).bytes).toEqual(guestResponse.bytes);
  });

  it('needs three "yes" RSVPs', async () => {
    const { ann, ben } = await createTestFamily();
    const event = await createExchange(ann, [ann, ben]);

    expect((await ann.post(`${event.path}/draw`)).body.code).toBe('NOT_ENOUGH_PARTICIPANTS');
  });

  it('refuses a draw by a guest', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createExchange(ann, [ann, ben, cleo]);

    expect((await ben.post(`${event.path}/draw`)).status).toBe(403);
  });

  it('refuses a redraw after a reveal, also after the exchange was switched off and on', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    const event = await createExchange(ann, [ann, ben, cleo]);
    await ann.post(`${event.path}/draw`);
    await revealReceiverId(ben, event);
    await ann.patch(event.path, { ...PICNIC, isGiftExchange: false });
    await ann.patch(event.path, { ...PICNIC, isGiftExchange: true });

    expect((await ann.post(`${event.path}/draw`)).body.code).toBe('DRAW_ALREADY_REVEALED');
  });

  it('matches no partners or former partners when they are excluded', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    await addCouple(ann, ben);
    await addCouple(cleo, dan, 'former');
    const event = await createExchange(ann, [ann, ben, cleo, dan]);
    const isInFirstCouple = (personId) => [ann.personId, ben.personId].includes(personId);

    for (let drawIndex = 0; drawIndex < 15; drawIndex++) {
      await ann.post(`${event.path}/draw`, { arePartnersExcluded: true });
      const matches = listMatches(app.database, event.id);
      expect(
        matches.filter(({ giverId, receiverId }) => isInFirstCouple(giverId) !== isInFirstCouple(receiverId)),
      ).toHaveLength(4);
    }
  });

  it('keeps the previous matches when a redraw fails with DRAW_IMPOSSIBLE', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    await addCouple(ann, ben);
    const event = await createExchange(ann, [ann, ben, cleo]);
    await ann.post(`${event.path}/draw`);
    const matches = listMatches(app.database, event.id);

    const response = await ann.post(`${event.path}/draw`, { arePartnersExcluded: true });

    expect(response.body.code).toBe('DRAW_IMPOSSIBLE');
    expect(listMatches(app.database, event.id)).toEqual(matches);
  });

  it('refuses a draw that would match a blocked pair, without mentioning the block', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const event = await createExchange(ann, [ann, ben, cleo]);
    app.block(ben, cleo);

    const { body } = await ann.post(`${event.path}/draw`);

    expect(body.code).toBe('DRAW_IMPOSSIBLE');
    expect(body.message).not.toMatch(/block/i);
  });

  it('lets a guardian reveal for a managed profile', async () => {
    const { app, ann, ben } = await createTestFamily();
    const child = addManagedProfile(app, ben, 'Lily');
    const event = await createFixedDraw(app, ann, [
      [ann, ben],
      [ben, child],
      [child, ann],
    ]);

    const { body } = await ben.post(`${event.path}/reveal`, { personId: child.personId });

    expect(body).toEqual({ receiverPersonId: ann.personId });
  });

  it('stores no idempotency record of a reveal', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const event = await createFixedDraw(app, ann, [
      [ann, ben],
      [ben, cleo],
      [cleo, ann],
    ]);

    await ben.post(`${event.path}/reveal`, {}, { 'idempotency-key': 'key-1' });

    expect(app.database.all('SELECT * FROM idempotency_records')).toEqual([]);
  });
});

describe('changing the participants of a draw', () => {
  it('assigns the removed participant’s receiver to their giver', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createFixedDraw(app, dan, [
      [ann, ben],
      [ben, cleo],
      [cleo, dan],
      [dan, ann],
    ]);
    await revealReceiverId(ann, event);

    await dan.delete(`${event.path}/draw/participants/${ben.personId}`);

    expect(await revealReceiverIds([ann, cleo, dan], event)).toEqual([cleo.personId, dan.personId, ann.personId]);
  });

  it('sends giftMatchChanged only to the removed participant’s giver', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createFixedDraw(app, dan, [
      [ann, ben],
      [ben, cleo],
      [cleo, dan],
      [dan, ann],
    ]);
    await revealReceiverId(ann, event);

    await dan.delete(`${event.path}/draw/participants/${ben.personId}`);

    expect(await listNotificationKinds(ann)).toContain('giftMatchChanged');
    expect(await listNotificationKinds(cleo)).not.toContain('giftMatchChanged');
  });

  it('keeps a derangement when one of a mutual pair is removed', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createFixedDraw(app, ann, [
      [ann, ben],
      [ben, ann],
      [cleo, dan],
      [dan, cleo],
    ]);

    await ann.delete(`${event.path}/draw/participants/${ben.personId}`);

    await expectDerangement([ann, cleo, dan], event);
  });

  it('deletes the draw when a removal cannot satisfy the rules', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createFixedDraw(app, dan, [
      [ann, ben],
      [ben, cleo],
      [cleo, dan],
      [dan, ann],
    ]);
    app.block(ann, cleo);

    const { body } = await dan.delete(`${event.path}/draw/participants/${ben.personId}`);

    expect(body.draw).toBeNull();
  });

  it('inserts a new participant into exactly one match', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createFixedDraw(app, ann, [
      [ann, ben],
      [ben, cleo],
      [cleo, ann],
    ]);
    const previousIds = await revealReceiverIds([ann, ben, cleo], event);
    await dan.put(`${event.path}/rsvps/${dan.personId}`, { answer: 'yes' });

    await ann.put(`${event.path}/draw/participants/${dan.personId}`);

    const receiverIds = await revealReceiverIds([ann, ben, cleo], event);
    expect(receiverIds.filter((id, index) => id !== previousIds[index])).toEqual([dan.personId]);
    await expectDerangement([ann, ben, cleo, dan], event);
  });

  it('assigns another receiver when the drawn one’s profile was deleted', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const child = addManagedProfile(app, ben, 'Lily');
    const event = await createFixedDraw(app, ann, [
      [ann, child],
      [child, ben],
      [ben, cleo],
      [cleo, ann],
    ]);

    app.database.run('DELETE FROM people WHERE id = :id', { id: child.personId });

    expect(await revealReceiverId(ann, event)).toBe(ben.personId);
  });

  it('swaps a match whose two people blocked each other after the draw', async () => {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const event = await createFixedDraw(app, dan, [
      [ann, ben],
      [ben, cleo],
      [cleo, dan],
      [dan, ann],
    ]);

    app.block(ben, ann);

    expect(await revealReceiverId(ann, event)).toBe(dan.personId);
  });
});
