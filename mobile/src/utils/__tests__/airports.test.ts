import { searchAirports } from '../airports';
import { MAJOR_AIRPORT_CODES } from '../majorAirports';
import { searchZones } from '../zoneSearch';

describe('searchAirports', () => {
  it.each([
    ['Boston', 'BOS', 'America/New_York'],
    ['Seattle', 'SEA', 'America/Los_Angeles'],
    ['Miami', 'MIA', 'America/New_York'],
    [' lisbon ', 'LIS', 'Europe/Lisbon'],
    ['Sydney', 'SYD', 'Australia/Sydney'],
    ['São Paulo Guarulhos', 'GRU', 'America/Sao_Paulo'],
    ['London', 'LHR', 'Europe/London'],
    ['Chicago', 'ORD', 'America/Chicago'],
    ['Rome', 'FCO', 'Europe/Rome'],
    ['Dublin', 'DUB', 'Europe/Dublin'],
    ['Athens', 'ATH', 'Europe/Athens'],
    ['heathrow', 'LHR', 'Europe/London'],
    ['ohare', 'ORD', 'America/Chicago'],
    ['O’Hare', 'ORD', 'America/Chicago'],
    ['Haneda', 'HND', 'Asia/Tokyo'],
    ['jfk', 'JFK', 'America/New_York'],
    ['man', 'MAN', 'Europe/London'],
  ])('returns for %j first %s in %s', (searchText, iata, timezone) => {
    expect(searchAirports(searchText)[0]).toMatchObject({ iata, timezone });
  });

  it('finds each of MAJOR_AIRPORT_CODES', () => {
    expect(MAJOR_AIRPORT_CODES.filter((code) => searchAirports(code)[0]?.iata !== code)).toEqual([]);
  });

  it.each(['', ' ', '()'])('returns nothing for %j', (searchText) => {
    expect(searchAirports(searchText)).toEqual([]);
  });
});

describe('searchZones', () => {
  const listZoneNames = (searchText) => searchZones(searchText, 'UTC').map(({ zone }) => zone.name);

  it.each([
    ['Boston', 'America/New_York'],
    ['Seattle', 'America/Los_Angeles'],
    ['Sydney', 'Australia/Sydney'],
    ['Eastern', 'America/New_York'],
    ['UK', 'Europe/London'],
  ])('returns for %j first %s', (searchText, expectedName) => {
    expect(listZoneNames(searchText)[0]).toBe(expectedName);
  });

  it('returns every zone of the United States for "USA"', () => {
    expect(searchZones('USA', 'UTC').filter(({ zone }) => zone.countryCode === 'US')).toHaveLength(8);
  });

  it('lists the matched city first', () => {
    expect(searchZones('Seattle', 'UTC')[0].cities[0]).toBe('Seattle');
  });
});
