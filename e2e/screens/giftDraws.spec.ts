import { createEvent, createMembers } from '../support/planning';
import { captureScreen, navigateTo, tapButton, test } from '../support/screenshots';

test('captures the gift draw flow', async ({ server, openApp }) => {
  const members = await createMembers(server, ['Ann', 'Ben', 'Cleo']);
  const event = await createEvent(members[0], { isGiftExchange: true, budgetNote: 'up to $30' });
  for (const member of members) {
    await member.api.put(`/api/events/${event.id}/rsvps/${member.personId}`, { answer: 'yes' });
  }
  const { page } = await openApp(members[0]);
  await navigateTo(page, 'Event', { eventId: event.id });
  await tapButton(page, 'Draw names');
  await captureScreen(page, 'events-draw');
  await tapButton(page, 'Draw the names now');
  await tapButton(page, 'Unwrap');
  await captureScreen(page, 'events-match-wrapped');
});

test('captures a draw with a child whose guardian is not invited', async ({ server, openApp }) => {
  const [ann, ben, cleo, dan] = await createMembers(server, ['Ann', 'Ben', 'Cleo', 'Dan']);
  const child = await dan.api.post(`${dan.familyPath}/people`, { name: 'Lily', kind: 'child' });
  const guestPersonIds = [ann.personId, ben.personId, cleo.personId, child.id];
  const event = await createEvent(ann, { isGiftExchange: true, guestPersonIds });
  for (const personId of guestPersonIds)
    await ann.api.put(`/api/events/${event.id}/rsvps/${personId}`, { answer: 'yes' });
  const { page } = await openApp(ann);
  await navigateTo(page, 'GiftDraw', { eventId: event.id });
  await captureScreen(page, 'events-draw-guardian');
  await tapButton(page, 'Draw the names now');
  await captureScreen(page, 'events-draw-without');
});
