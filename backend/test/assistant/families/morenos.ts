import { addManagedProfile, createEvent, createTrip, createTripItem } from '../../support/planning.js';
import { createTestApp } from '../../support/testApp.js';
import { addCouple, addParents, addWishes, getInstantAtHour, setAnswers } from '../family.js';

/**
 * On Tuesday 1 June 2027. "Summer" is a name and a word of a title, and an event repeats. Bill and Dawn are the parents of
 * José and Mary Ann; Mary Ann and Art of Summer and Chase; José of José Jr. Buddy is a dog.
 */
export async function createMorenos() {
  const app = await createTestApp();
  const bill = await app.addMember('Bill Moreno', { birthDate: '1943-02-11' });
  const { familyId, familyPath } = bill;
  const addMember = (name, birthDate) => app.addMember(name, { familyId, birthDate });
  const dawn = await addMember('Dawn Moreno', '1945-06-22');
  const jose = await addMember('José Moreno', '1970-09-02');
  const mary = await addMember('Mary Ann Price', '1973-04-18');
  const art = await addMember('Art Price', '1971-12-30');
  const summer = await addMember('Summer Price', '2001-07-07');
  const chase = await addMember('Chase Price', '2004-10-13');
  const junior = addManagedProfile(app, jose, 'José Moreno Jr', { birthDate: '2014-03-21' });
  addManagedProfile(app, bill, 'Buddy', { kind: 'pet', birthDate: '2020-05-05' });
  await addParents(bill, [bill, dawn], [jose, mary]);
  await addParents(bill, [mary, art], [summer, chase]);
  await addParents(bill, [jose], [junior]);
  await addCouple(bill, [bill, dawn]);
  await addCouple(bill, [mary, art]);

  const addEvent = (title, place, date, hour) => createEvent(bill, { title, place, ...getInstantAtHour(date, hour) });
  const fair = await addEvent('Summer fair', 'Town Green', '2027-06-19', 11);
  const shower = await addEvent('Summer’s bridal shower', 'Rose Cafe', '2027-07-10', 14);
  const anniversary = await addEvent('Bill & Dawn’s 60th anniversary', 'Elks Lodge', '2027-08-14', 17);
  await addEvent('Game night', 'Art’s house', '2027-06-04', 19);
  await addEvent('Game night', 'Art’s house', '2027-07-02', 19);
  await setAnswers(anniversary, { yes: [jose, mary, art], maybe: [chase] });
  await setAnswers(fair, { yes: [dawn], no: [art] });
  await setAnswers(shower, { yes: [dawn, mary] });

  const trip = await createTrip(bill, [bill, dawn, chase], {
    title: 'Beach week in San Diego',
    startDate: '2027-09-04',
    endDate: '2027-09-11',
  });
  await createTripItem(chase, trip, {
    title: 'Delta',
    flightNumber: 'DL 88',
    departureAirport: 'JFK',
    departureCity: 'New York',
    arrivalAirport: 'SAN',
    arrivalCity: 'San Diego',
    localStart: '2027-09-04T08:00',
    localEnd: '2027-09-04T11:20',
    startTimeZone: 'America/New_York',
    endTimeZone: 'America/Los_Angeles',
  });
  await createTripItem(bill, trip, {
    kind: 'lodging',
    title: 'Ocean Inn',
    localStart: '2027-09-04T15:00',
    startTimeZone: 'America/Los_Angeles',
    localEnd: '2027-09-11T10:00',
    personIds: [bill.personId, dawn.personId, chase.personId],
  });

  await addWishes(dawn, ['Bird feeder']);
  await addWishes(summer, ['Stand mixer']);
  await addWishes(chase, ['Guitar strings']);
  await dawn.post(`${familyPath}/posts`, {
    text: 'My father drove a milk truck through the blizzard of 1958.',
    audience: 'all',
  });
  await art.post(`${familyPath}/posts`, { text: 'We camped by the river and caught three trout.', audience: 'all' });
  return { app, asker: bill };
}
