// Hermes has no `Intl.supportedValuesOf`, and IANA names alone are hard to search.
import timeZones from '@vvo/tzdb/raw-time-zones.json';

export function listTimeZoneOptions() {
  return timeZones.map(({ name, alternativeName, countryName, mainCities }) => ({
    value: name,
    label: `${alternativeName} (${name.split('/').at(-1)?.replaceAll('_', ' ')})`,
    description: `${countryName}: ${mainCities.join(', ')}`,
  }));
}

/** Returns the listed zone whose clocks agree with `name`, as New York's do with Detroit's. */
export function findListedTimeZone(name: string): string | undefined {
  const zone =
    timeZones.find((other) => other.name === name) ??
    timeZones.find(({ group }) => group.includes(name));
  return zone?.name;
}

/** Returns a zone's common name, such as `Central Time`. */
export function formatTimeZone(name: string): string {
  return timeZones.find((zone) => zone.name === name)?.alternativeName ?? name;
}

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns `name`, or an equivalent zone if `Intl` rejects it. Hermes accepts only the names that
 * the system lists, which can be older ones, such as `Asia/Calcutta` for `Asia/Kolkata`.
 */
export function resolveSupportedTimeZone(name: string): string {
  const equivalentNames = timeZones.find(({ group }) => group.includes(name))?.group ?? [];
  return [name, ...equivalentNames].find(isTimeZoneSupported) ?? name;
}
