import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getAirportIndex } from './airports';
import { getDeviceTimeZone } from './dates';
import { findSupportedName, findZone, getZoneCity } from './timeZones';
import { joinSearchWords, matchesWordStarts } from './wordSearch';

interface IndexedZone {
  zone: RawTimeZone;
  words: string;
  /** The search words of each city with an airport, by its name. */
  airportCities: Map<string, string>;
}

interface ZoneMatch {
  zone: RawTimeZone;
  /** The city that matched, if any, and the zone's largest cities. */
  cities: string[];
}

/** By country code: the common names that differ from `countryName`. */
const COUNTRY_ALIASES: Record<string, string> = {
  US: 'USA America',
  GB: 'UK Great Britain England Scotland Wales',
  AE: 'UAE',
  NL: 'Holland',
};

const SHOWN_CITY_COUNT = 4;

let zoneIndex: IndexedZone[] | undefined;

function indexZone(zone: RawTimeZone): IndexedZone {
  const { name, alternativeName, abbreviation, countryName, countryCode, mainCities } = zone;
  const texts = [
    getZoneCity(name),
    alternativeName,
    abbreviation,
    countryName,
    COUNTRY_ALIASES[countryCode],
    ...mainCities,
  ];
  return { zone, words: joinSearchWords(texts.join(' ')), airportCities: new Map() };
}

/** Sorted by the number of cities with an airport, so that the larger of two matching zones comes first. */
function buildZoneIndex(): IndexedZone[] {
  const zones = rawTimeZones.map(indexZone);
  const zonesByName = new Map(
    zones.flatMap((entry) => entry.zone.group.map((name) => [`${entry.zone.countryCode} ${name}`, entry] as const)),
  );
  for (const { airport, cityWords } of getAirportIndex()) {
    zonesByName.get(`${airport.country} ${airport.timezone}`)?.airportCities.set(airport.city, cityWords);
  }
  return zones.sort((first, second) => second.airportCities.size - first.airportCities.size);
}

function createMatch(zone: RawTimeZone, matchedCity?: string): ZoneMatch {
  const cities = new Set([...(matchedCity ? [matchedCity] : []), ...zone.mainCities]);
  return { zone, cities: [...cities].slice(0, SHOWN_CITY_COUNT) };
}

/**
 * Matches a zone's names, country and largest cities, and then any city with an airport. If `searchText` is empty,
 * returns `selectedZone` and the device's zone.
 */
export function searchZones(searchText: string, selectedZone: string): ZoneMatch[] {
  const searchWords = joinSearchWords(searchText);
  if (searchWords === '') {
    const zones = new Set([selectedZone, getDeviceTimeZone()].flatMap((name) => findZone(name) ?? []));
    return [...zones].map((zone) => createMatch(zone));
  }
  zoneIndex ??= buildZoneIndex();
  const nameMatches = zoneIndex.filter(({ words }) => matchesWordStarts(words, searchWords));
  const cityMatches = zoneIndex
    .filter((entry) => !nameMatches.includes(entry))
    .flatMap(({ zone, airportCities }) => {
      const city = [...airportCities].find(([, cityWords]) => cityWords.startsWith(searchWords))?.[0];
      return city ? createMatch(zone, city) : [];
    });
  return [...nameMatches.map(({ zone }) => createMatch(zone)), ...cityMatches].filter(({ zone }) =>
    findSupportedName(zone.name),
  );
}
