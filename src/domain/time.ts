import { millisecondsInHour } from 'date-fns/constants';

/** True when `timestamp` is at or before `time`, by less than `hours`. */
export function isWithinHours(timestamp: string, hours: number, time: Date): boolean {
  const ageMs = time.getTime() - Date.parse(timestamp);
  return ageMs >= 0 && ageMs < hours * millisecondsInHour;
}
