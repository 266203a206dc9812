import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { addManagedProfile, createEvent, createTrip } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

async function createFeedPath(member) {
  return new URL((await member.put(`${member.familyPath}/calendar-subscription`)).body.url).pathname;
}

async function readFeedEvents(app, member) {
  const { body } = await app.anonymous.get(await createFeedPath(member));
  return new ICAL.Component(ICAL.parse(body))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

function listOccurrenceDates(event, firstYear, lastYear) {
  const dates = [];
  const iterator = event.iterator();
  for (let date = iterator.next(); date.year <= lastYear; date = iterator.next()) {
    if (date.year >= firstYear) dates.push(date.toString());
  }
  return dates;
}

describe('the calendar subscription', () => {
  it.each(['Soup, bread; and\ncake', `C:\\new ${'🌳'.repeat(60)}`])('keeps the title %j intact', async (title) => {
    const { app, ann } = await createTestFamily();
    await createEvent(ann, { title });

    expect((await readFeedEvents(app, ann))[0].summary).toBe(title);
  });

  it('writes no content line for a carriage return in a title', async () => {
    const { app, ann } = await createTestFamily();
    await createEvent(ann, { title: 'Lunch\rSTATUS:CANCELLED' });

    expect((await app.anonymous.get(await createFeedPath(ann))).body).not.toMatch(/\r(?!\n)/);
  });

  it('writes DTSTART in UTC for a timed event', async () => {
    const { app, ann } = await createTestFamily();
    await createEvent(ann, { timeZone: 'America/Toronto' });

    expect((await readFeedEvents(app, ann))[0].startDate.toString()).toBe('2027-06-20T16:00:00Z');
  });

  it('writes a trip as whole days with an exclusive end', async () => {
    const { app, ann } = await createTestFamily();
    await createTrip(ann);

    const [trip] = await readFeedEvents(app, ann);

    expect([trip.startDate.toString(), trip.endDate.toString()]).toEqual(['2027-06-18', '2027-06-22']);
  });

  it.each([
    ['1955-01-15', ['2027-01-15', '2028-01-15']],
    ['--12-31', ['2027-12-31', '2028-12-31']],
    ['2020-02-29', ['2027-02-28', '2028-02-29']],
  ])('repeats the birthday %s on %o', async (birthDate, expectedDates) => {
    const { app, ann } = await createTestFamily();
    addManagedProfile(app, ann, 'Lily', { birthDate });

    expect(listOccurrenceDates((await readFeedEvents(app, ann))[0], 2027, 2028)).toEqual(expectedDates);
  });

  it('omits an event with audience "selected" for a member who is not a guest', async () => {
    const { app, ann, ben } = await createTestFamily();
    await createEvent(ben, { audience: 'selected' });

    expect(await readFeedEvents(app, ann)).toEqual([]);
  });

  it('answers 404 for a revoked URL, also after a new one is made', async () => {
    const { app, ann, familyPath } = await createTestFamily();
    const revokedPath = await createFeedPath(ann);

    await ann.delete(`${familyPath}/calendar-subscription`);
    await createFeedPath(ann);

    expect((await app.anonymous.get(revokedPath)).status).toBe(404);
  });

  it('answers 404 for a wrong signature', async () => {
    const { app, ann } = await createTestFamily();
    const path = await createFeedPath(ann);

    expect((await app.anonymous.get(path.replace('/linden.ics', 'x/linden.ics'))).status).toBe(404);
  });
});
