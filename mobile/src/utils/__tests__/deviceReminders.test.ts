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
  it('reminds of a birthday at nine that morning', () => {
    expect(planReminders([birthday])).toMatchObject([{ title: 'It’s Ben’s birthday', date: new Date(2027, 5, 10, 9) }]);
  });

  it('reminds of an event an hour before it', () => {
    expect(planReminders([event])).toMatchObject([{ title: 'Picnic', date: new Date('2027-06-12T14:00:00Z') }]);
  });

  it('skips a cancelled event', () => {
    expect(planReminders([{ ...event, isCancelled: true }])).toEqual([]);
  });

  it('skips a time that has passed', () => {
    expect(planReminders([birthday], new Date(2027, 5, 10, 10))).toEqual([]);
  });
});
