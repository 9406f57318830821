const MIN_MINUTES_SHOWN_AS_HOURS = 90;

/** Formats "20 min", or "about 4 hours" for a long job. */
export function formatEstimate(minutes: number): string {
  return minutes < MIN_MINUTES_SHOWN_AS_HOURS
    ? `${minutes} min`
    : `about ${Math.round(minutes / 60)} hours`;
}
