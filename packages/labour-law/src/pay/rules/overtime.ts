import type { Day } from "../day";

/**
 * The minutes within both the legal day and the legal week; the rest is overtime (연장근로).
 * Only regular minutes use up the week, so no minute is overtime twice.
 */
export function regularMinutes({ entry, limits }: Day, regularSoFar: number): number {
  return Math.max(0, Math.min(entry.worked, limits.day, limits.week - regularSoFar));
}
