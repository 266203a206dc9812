import { tzOffset } from '@date-fns/tz';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

export function findZone(timeZone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find((zone) => zone.name === timeZone) ?? rawTimeZones.find((zone) => zone.group.includes(timeZone))
  );
}

/** Hermes on iOS accepts only the names that the system lists: "Asia/Calcutta", for one, but not "Asia/Kolkata". */
export function findSupportedName(timeZone: string): string | undefined {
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
