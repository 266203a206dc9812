import { toInstant, toZonedTime } from '../schedule';
import { searchZones } from '../zoneSearch';

const UNLISTED_NAMES = ['Asia/Kolkata', 'America/Ciudad_Juarez'];

describe('on an engine that lacks some zone names, as Hermes on iOS does', () => {
  beforeAll(() => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (UNLISTED_NAMES.includes(options?.timeZone)) throw new RangeError('Incorrect timeZone information provided');
      return new DateTimeFormat(locale, options);
    });
  });

  it('converts an instant using the zone’s legacy name', () => {
    expect(toZonedTime('2027-06-14T12:00:00Z', 'Asia/Kolkata')).toEqual({
      date: '2027-06-14',
      time: '17:30',
      timeZone: 'Asia/Kolkata',
    });
  });

  it('resolves a local time using the zone’s legacy name', () => {
    expect(toInstant({ date: '2027-06-14', time: '17:30', timeZone: 'Asia/Kolkata' })).toBe('2027-06-14T12:00:00.000Z');
  });

  it('round-trips an instant in an unknown zone', () => {
    const instant = '2027-06-14T12:00:00.000Z';

    expect(toInstant(toZonedTime(instant, 'America/Ciudad_Juarez'))).toBe(instant);
  });

  it('omits an unknown zone from the search results', () => {
    expect(searchZones('Ciudad Juarez', 'UTC')).toEqual([]);
  });
});
