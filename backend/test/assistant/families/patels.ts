import { addManagedProfile, createEvent, createTrip, createTripItem } from '../../support/planning.js';
import { createTestApp } from '../../support/testApp.js';
import { addCouple, addParents, addWishes, getInstantAtHour, setAnswers } from '../family.js';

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

  const addEvent = (title, place, date, hour) => createEvent(anita, { title, place, ...getInstantAtHour(date, hour) });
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
