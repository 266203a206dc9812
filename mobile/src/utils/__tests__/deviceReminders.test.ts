import { createI18n } from '../../i18n';
import { planDeviceReminders } from '../deviceReminders';

const birthday = {
  id: 'b',
  kind: 'birthday',
  title: 'Ben Oak',
  startDate: '2027-06-10',
  target: { type: 'person', id: 'ben' },
};
const event = {
  id: 'e',
  kind: 'event',
  title: 'Picnic',
  startsAt: '2027-06-12T15:00:00Z',
  target: { type: 'event', id: 'e' },
};

const planReminders = (entries, now = new Date(2027, 5, 1)) =>
  planDeviceReminders(createI18n().t, entries, { familyId: 'f', personId: 'ann' }, now);

describe('planDeviceReminders', () => {
  it('schedules a birthday reminder at 09:00 on its date', () => {
    expect(planReminders([birthday])).toMatchObject([{ title: 'It’s Ben’s birthday', date: new Date(2027, 5, 10, 9) }]);
  });

  it('schedules an event reminder one hour before startsAt', () => {
    expect(planReminders([event])).toMatchObject([{ title: 'Picnic', date: new Date('2027-06-12T14:00:00Z') }]);
  });

  it('skips an event with isCancelled true', () => {
    expect(planReminders([{ ...event, isCancelled: true }])).toEqual([]);
  });

  it('skips a reminder whose date is before now', () => {
    expect(planReminders([birthday], new Date(2027, 5, 10, 10))).toEqual([]);
  });

  it('puts the local time of startsAt in an event reminder’s body', () => {
    const startsAt = new Date(2027, 5, 12, 15, 30).toISOString();

    expect(planReminders([{ ...event, startsAt }])).toMatchObject([{ body: 'Starts at 15:30' }]);
  });
});
