import { tzOffset } from '@date-fns/tz';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getDeviceTimeZone } from './dates';
import { normalizeForSearch } from './text';

const SEARCH_RESULT_COUNT = 6;

export function findZone(timeZone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find((zone) => zone.name === timeZone) ?? rawTimeZones.find((zone) => zone.group.includes(timeZone))
  );
}

/** Hermes on iOS accepts only the names that the system lists: "Asia/Calcutta", for one, but not "Asia/Kolkata". */
function findSupportedName(timeZone: string): string | undefined {
  const isSupported = (name: string): boolean => !Number.isNaN(tzOffset(name, new Date()));
  return isSupported(timeZone) ? timeZone : findZone(timeZone)?.group.find(isSupported);
}

/** Returns a name that `TZDate` accepts for `timeZone`, or the device's zone if the system does not know it. */
export function resolveTimeZone(timeZone: string): string {
  return findSupportedName(timeZone) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "Los Angeles" for "America/Los_Angeles". */
export function getZoneCity(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}

/** The zone of a large city, if `city` names exactly one. */
export function findTimeZoneOfCity(city: string): string | undefined {
  const needle = normalizeForSearch(city);
  const zones = rawTimeZones.filter(({ name, mainCities }) =>
    [getZoneCity(name), ...mainCities].some((candidate) => normalizeForSearch(candidate) === needle),
  );
  return needle && zones.length === 1 ? zones[0]?.name : undefined;
}

/** If `searchText` is empty, returns the selected zone and the device's zone. */
export function searchZones(searchText: string, selectedZone: string): RawTimeZone[] {
  const needle = normalizeForSearch(searchText);
  if (needle === '') return [...new Set([selectedZone, getDeviceTimeZone()].flatMap((zone) => findZone(zone) ?? []))];
  return rawTimeZones
    .filter(({ name, alternativeName, countryName, mainCities }) =>
      normalizeForSearch([getZoneCity(name), alternativeName, countryName, ...mainCities].join(' ')).includes(needle),
    )
    .slice(0, SEARCH_RESULT_COUNT)
    .filter(({ name }) => findSupportedName(name));
}
