/** The guides that screens link to by name. Content without one of them is invalid. */
export const GUIDE_IDS = {
  drainAndRefill: 'drain-and-refill',
  filterDeepClean: 'filter-deep-clean',
  firstFill: 'first-fill',
  waterBasics: 'water-basics',
} as const;
