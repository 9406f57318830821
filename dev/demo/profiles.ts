import type { HistoryProfile } from './generateHistory';

/** Needs three doses, and a drain in five days. */
export const CHLORINE_PROFILE: HistoryProfile = {
  tub: { name: 'Garden tub', volumeLitres: 1500, sanitizer: 'chlorine', filterCount: 1, seats: 6 },
  testCount: 200,
  waterAgeDays: 85,
  latestReadings: { ph: 7, totalAlkalinity: 60, calciumHardness: 180, freeChlorine: 2.8 },
};

/** Balanced. */
export const BROMINE_PROFILE: HistoryProfile = {
  tub: { name: 'Cabin spa', volumeLitres: 900, sanitizer: 'bromine', filterCount: 2, seats: 4 },
  testCount: 110,
  waterAgeDays: 24,
  latestReadings: { ph: 7.5, totalAlkalinity: 95, calciumHardness: 190, bromine: 4.1 },
};
