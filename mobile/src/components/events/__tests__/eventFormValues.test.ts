import { diffBodies } from '../../../sync/edits';
import { getDateRange } from '../../../utils/schedule';
import { getEventSpan } from '../eventFormValues';

describe('getEventSpan', () => {
  it('differs in both fields when an all-day event is set to noon', () => {
    const noon = { date: '2031-06-20', time: '12:00', timeZone: 'UTC' };
    const times = { start: noon, end: noon };

    expect(diffBodies(getEventSpan({ ...times, isAllDay: true }), getEventSpan({ ...times, isAllDay: false }))).toEqual(
      {
        startsAt: '2031-06-20T12:00:00.000Z',
        endsAt: '2031-06-20T12:00:00.000Z',
      },
    );
  });

  it.each([
    ['America/Santiago', '2027-09-05'],
    ['America/Santiago', '2027-04-03'],
    ['America/Havana', '2027-03-14'],
    ['Asia/Beirut', '2027-03-28'],
    ['America/Nuuk', '2027-03-27'],
  ])('keeps an all-day date in %s on %s, when the clocks change around midnight', (timeZone, date) => {
    const day = { date, time: '18:00', timeZone };

    const span = getEventSpan({ isAllDay: true, start: day, end: day });

    expect(getDateRange(span, timeZone)).toEqual({ startDate: date, endDate: date });
  });
});
