/** Below this sanitizer level the water is not disinfected. */
export const MIN_SAFE_SANITIZER_PPM = 1;

/** At or above this sanitizer level the pH reading is unreliable. */
export const VERY_HIGH_SANITIZER_PPM = 10;

/** A chlorine shock raises free chlorine to this level. */
export const SHOCK_TARGET_PPM = 10;

/** A test older than this no longer describes the water. */
export const TEST_VALIDITY_HOURS = 24;
