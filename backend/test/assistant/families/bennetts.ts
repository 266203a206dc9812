import { addManagedProfile, createEvent, createTrip, createTripItem } from '../../support/planning.js';
import { createTestApp } from '../../support/testApp.js';
import { addCouple, addParents, addWishes, getInstantAtHour, setAnswers } from '../family.js';

/**
 * On Tuesday 1 June 2027. Their names are ordinary words, two are called Sam, and their titles overlap. Frank and Joy
 * are the parents of Grace and Pat; Grace and Mark of Will, May and Hope; Pat and Sam Ortiz of Sam Doyle and April.
 */
export async function createBennetts() {
  const app = await createTestApp();
  const grace = await app.addMember('Grace Bennett', { birthDate: '1980-04-09' });
  const { familyId, familyPath } = grace;
  const addMember = (name, birthDate) => app.addMember(name, { familyId, birthDate });
  const mark = await addMember('Mark Bennett', '1978-11-23');
  const will = await addMember('Will Bennett', '2009-08-14');
  const frank = await addMember('Frank Doyle', '1943-01-17');
  const joy = await addMember('Joy Doyle', '1946-09-25');
  const pat = await addMember('Pat Doyle', '1983-06-19');
  const sam = await addMember('Sam Ortiz', '1984-12-05');
  const may = addManagedProfile(app, grace, 'May Bennett', { birthDate: '2012-05-30' });
  const hope = addManagedProfile(app, grace, 'Hope Bennett', { birthDate: '2016-02-02' });
  const youngSam = addManagedProfile(app, pat, 'Sam Doyle', { birthDate: '2015-10-31' });
  const april = addManagedProfile(app, pat, 'April Doyle', { birthDate: '2019-07-04' });
  await addParents(grace, [frank, joy], [grace, pat]);
  await addParents(grace, [grace, mark], [will, may, hope]);
  await addParents(grace, [pat, sam], [youngSam, april]);
  for (const couple of [
    [frank, joy],
    [grace, mark],
    [pat, sam],
  ])
    await addCouple(grace, couple);

  const addEvent = (title, place, date, hour) => createEvent(grace, { title, place, ...getInstantAtHour(date, hour) });
  await addEvent('Reunion planning call', 'Online', '2027-06-09', 19);
  await addEvent('Will’s graduation', 'Lincoln High', '2027-06-25', 10);
  const party = await addEvent('Graduation party', 'Our backyard', '2027-06-26', 16);
  const barbecue = await addEvent('Fourth of July BBQ', 'Miller Beach', '2027-07-04', 12);
  const reunion = await addEvent('Family reunion', 'Riverside Hall', '2027-07-17', 14);
  await addEvent('Joy’s 81st birthday lunch', 'The Olive Tree', '2027-09-25', 12);
  await addEvent('Christmas dinner', '12 Elm Street', '2027-12-25', 15);
  await setAnswers(reunion, { yes: [frank, joy, will], maybe: [pat], no: [mark] });
  await setAnswers(barbecue, { yes: [mark, pat], no: [joy] });
  await setAnswers(party, { yes: [will, sam] });

  const trip = await createTrip(grace, [grace, pat, frank, joy], {
    title: 'Trip to Lisbon',
    startDate: '2027-08-02',
    endDate: '2027-08-09',
  });
  const boston = { airport: 'BOS', city: 'Boston', timeZone: 'America/New_York' };
  const lisbon = { airport: 'LIS', city: 'Lisbon', timeZone: 'Europe/Lisbon' };
  const addFlight = (people, flightNumber, from, localStart, to, localEnd) =>
    createTripItem(people[0], trip, {
      title: 'TAP',
      flightNumber,
      localStart,
      localEnd,
      personIds: people.map(({ personId }) => personId),
      departureAirport: from.airport,
      departureCity: from.city,
      startTimeZone: from.timeZone,
      arrivalAirport: to.airport,
      arrivalCity: to.city,
      endTimeZone: to.timeZone,
    });
  await addFlight([pat], 'TP 218', boston, '2027-08-02T18:00', lisbon, '2027-08-03T05:30');
  await addFlight([frank, joy], 'TP 216', boston, '2027-08-03T10:00', lisbon, '2027-08-03T21:30');
  await addFlight([pat], 'TP 217', lisbon, '2027-08-09T11:00', boston, '2027-08-09T13:45');
  const stay = {
    kind: 'lodging',
    localStart: '2027-08-03T15:00',
    startTimeZone: lisbon.timeZone,
    localEnd: '2027-08-09T10:00',
  };
  await createTripItem(pat, trip, { ...stay, title: 'Casa Azul' });
  await createTripItem(joy, trip, { ...stay, title: 'Hotel Miradouro', personIds: [frank.personId, joy.personId] });

  await addWishes(will, ['Headphones', 'Skateboard']);
  await addWishes(joy, ['Garden gloves']);
  await addWishes(mark, ['Chess set']);
  await frank.post(`${familyPath}/posts`, {
    text: 'In the navy we fished off the stern on warm nights.',
    audience: 'all',
  });
  await joy.post(`${familyPath}/journals`, {
    title: 'Our wedding',
    bodyHtml: '<p>It rained, and we danced on the farm until two.</p>',
    visibility: 'shared',
  });
  await joy.post(`${familyPath}/answers`, {
    promptId: (await joy.get('/api/prompts')).body.items[0].id,
    subjectPersonId: joy.personId,
    text: 'We had a blue door and a pear tree.',
  });
  return { app, asker: grace };
}
