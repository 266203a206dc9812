import { addManagedProfile, createEvent, createTrip, createTripItem } from '../support/planning.js';
import { createTestApp } from '../support/testApp.js';
import { addCouple, addParents, addWishes, atHour, setAnswers } from './family.js';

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

  const addEvent = (title, place, date, hour) => createEvent(grace, { title, place, ...atHour(date, hour) });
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

/**
 * On Tuesday 1 June 2027. Each kin term of Chloe's has one candidate. Dorothy is the parent of Anita and Dev; Anita of
 * Chloe and Rajesh; Dev and Siobhán of Oliver and Freya.
 */
export async function createPatels() {
  const app = await createTestApp();
  const chloe = await app.addMember('Chloe Patel', { birthDate: '2003-03-03' });
  const { familyId, familyPath } = chloe;
  const addMember = (name, birthDate) => app.addMember(name, { familyId, birthDate });
  const dorothy = await addMember('Dorothy Hughes', '1942-10-08');
  const anita = await addMember('Anita Patel', '1972-06-15');
  const rajesh = await addMember('Rajesh Patel', '2000-01-27');
  const dev = await addMember('Dev Hughes', '1975-08-21');
  const siobhan = await addMember('Siobhán O’Neill', '1977-10-19');
  const oliver = addManagedProfile(app, dev, 'Oliver Hughes', { birthDate: '2013-12-12' });
  const freya = addManagedProfile(app, dev, 'Freya Hughes', { birthDate: '2017-06-03' });
  await addParents(chloe, [dorothy], [anita, dev]);
  await addParents(chloe, [anita], [chloe, rajesh]);
  await addParents(chloe, [dev, siobhan], [oliver, freya]);
  await addCouple(chloe, [dev, siobhan]);

  const addEvent = (title, place, date, hour) => createEvent(anita, { title, place, ...atHour(date, hour) });
  const party = await addEvent('Freya’s birthday party', 'Jump Zone', '2027-06-05', 14);
  const roast = await addEvent('Sunday roast', 'The Red Lion', '2027-06-13', 13);
  await addEvent('School play', 'St Mary’s Hall', '2027-07-08', 18);
  const wedding = await addEvent('Raj and Mei’s wedding', 'Ashford Manor', '2027-09-11', 13);
  await setAnswers(party, { yes: [chloe, dev, dorothy], no: [rajesh] });
  await setAnswers(roast, { yes: [dorothy], maybe: [dev] });
  await setAnswers(wedding, { yes: [dorothy, dev, siobhan] });

  const trip = await createTrip(anita, [anita, rajesh, dorothy], {
    title: 'Cornwall holiday',
    startDate: '2027-07-24',
    endDate: '2027-07-31',
  });
  await createTripItem(rajesh, trip, {
    title: 'Loganair',
    flightNumber: 'LM 42',
    departureAirport: 'MAN',
    departureCity: 'Manchester',
    arrivalAirport: 'NQY',
    arrivalCity: 'Newquay',
    localStart: '2027-07-24T09:00',
    localEnd: '2027-07-24T10:15',
    startTimeZone: 'Europe/London',
    endTimeZone: 'Europe/London',
  });
  const stay = {
    kind: 'lodging',
    localStart: '2027-07-24T15:00',
    startTimeZone: 'Europe/London',
    localEnd: '2027-07-31T10:00',
  };
  await createTripItem(anita, trip, {
    ...stay,
    title: 'Seaview Cottage',
    personIds: [anita.personId, dorothy.personId],
  });
  await createTripItem(rajesh, trip, { ...stay, title: 'Surf Hostel' });

  await addWishes(dorothy, ['Slippers', 'Jigsaw']);
  await addWishes(anita, ['Teapot']);
  await addWishes(rajesh, ['Wetsuit']);
  await dorothy.post(`${familyPath}/posts`, {
    text: 'After the war my mother baked scones every Friday.',
    audience: 'all',
  });
  await dorothy.post(`${familyPath}/answers`, {
    promptId: (await dorothy.get('/api/prompts')).body.items.find(({ theme }) => theme === 'work').id,
    subjectPersonId: dorothy.personId,
    text: 'I sorted letters at the post office.',
  });
  return { app, asker: chloe };
}
