import { expect } from 'vitest';
import { upsertMatch } from '../../src/db/repositories/giftDraws.js';
import { createEvent } from './planning.js';

export async function createExchange(host, participants) {
  const event = await createEvent(host, { isGiftExchange: true });
  for (const { personId } of participants) await host.put(`${event.path}/rsvps/${personId}`, { answer: 'yes' });
  return event;
}

/** Runs a draw, then replaces its matches with the given [giver, receiver] pairs. */
export async function createFixedDraw(app, host, pairs) {
  const event = await createExchange(
    host,
    pairs.map(([giver]) => giver),
  );
  await host.post(`${event.path}/draw`);
  for (const [giver, receiver] of pairs) {
    upsertMatch(app.database, { eventId: event.id, giverId: giver.personId, receiverId: receiver.personId });
  }
  return event;
}

export const revealReceiverId = async (giver, event) =>
  (await giver.post(`${event.path}/reveal`)).body.receiverPersonId;
export const revealReceiverIds = (givers, event) => Promise.all(givers.map((giver) => revealReceiverId(giver, event)));

export async function expectDerangement(givers, event) {
  const receiverIds = await revealReceiverIds(givers, event);
  expect(new Set(receiverIds)).toEqual(new Set(givers.map((giver) => giver.personId)));
  expect(givers.filter((giver, index) => receiverIds[index] === giver.personId)).toEqual([]);
}
