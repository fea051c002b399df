import zones from '@vvo/tzdb/raw-time-zones.json';
import { matchSorter, rankings } from 'match-sorter';

import { isTimeZone } from '@domain/zones';

type Zone = (typeof zones)[number];

const MOST_RESULTS = 20;

const asWords = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\s_/,.-]+/g, ' ')
    .trim();

/** "America/Argentina/Buenos_Aires" as "Buenos Aires". The sign in "Etc/GMT+5" means five hours behind. */
export const placeOf = (timeZone: string) =>
  timeZone
    .replace(/^Etc\/GMT([+-])/, (_, sign) => (sign === '+' ? 'UTC−' : 'UTC+'))
    .replace(/.*\//, '')
    .replaceAll('_', ' ');

const KEYS = [
  (zone: Zone) => [placeOf(zone.name), ...zone.mainCities],
  (zone: Zone) => [zone.countryName, zone.countryCode],
  (zone: Zone) => [...zone.group, zone.alternativeName, zone.abbreviation],
  (zone: Zone) => zone.mainCities.map((city) => `${city} ${zone.countryName}`),
].map((namesOf) => (zone: Zone) => namesOf(zone).map(asWords));

/** The best matches for a city, country or zone name, each under a name that this device knows. */
export function findTimeZones(typed: string) {
  const words = asWords(typed);
  if (!words) return [];
  return matchSorter(zones, words, { keys: KEYS, threshold: rankings.CONTAINS })
    .slice(0, MOST_RESULTS)
    .flatMap(({ name, group, countryName, mainCities }) => {
      const timeZone = [name, ...group].find(isTimeZone);
      return timeZone ? { timeZone, country: countryName, cities: mainCities } : [];
    });
}
