import { listWeeks } from '../monthGrid';
import { formatDateRange, moveEndWithStart, toInstant, toZonedTime } from '../schedule';

describe('listWeeks', () => {
  it.each([
    [1, '2027-01-31'],
    [2, '2027-02-01'],
    [7, '2027-01-30'],
  ])('starts February 2027 with first weekday %i on %s', (firstWeekday, expectedDate) => {
    expect(listWeeks('2027-02', firstWeekday)[0][0]).toBe(expectedDate);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2091-04-28', '2091-04-30', '28 – 30\u00a0April 2091'],
    ['2091-04-28', '2091-05-04', '28\u00a0April – 4\u00a0May 2091'],
    ['2091-12-30', '2092-01-02', '30\u00a0December 2091 – 2\u00a0January 2092'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
    expect(formatDateRange({ startDate, endDate })).toBe(expected);
  });
});

describe('zoned times', () => {
  it('converts 23:30 in Los Angeles to the next morning in London', () => {
    const instant = toInstant({ date: '2027-06-14', time: '23:30', timeZone: 'America/Los_Angeles' });

    expect(toZonedTime(instant, 'Europe/London')).toMatchObject({ date: '2027-06-15', time: '07:30' });
  });

  it('preserves the local duration of a range moved across a daylight saving transition', () => {
    const createTime = (date, time) => ({ date, time, timeZone: 'Europe/Paris' });

    const end = moveEndWithStart(
      createTime('2027-03-20', '18:00'),
      createTime('2027-03-27', '18:00'),
      createTime('2027-03-21', '11:00'),
    );

    expect(end).toEqual(createTime('2027-03-28', '11:00'));
  });
});
