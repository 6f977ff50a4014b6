import type { Month } from "../calendar";
import type { Band } from "../vocabulary";

export interface BandHistory {
  /** Holds for every month before the first change. */
  first: Band;
  /** Earliest first. */
  changes?: readonly { from: Month; band: Band }[];
}

export function bandIn({ first, changes }: BandHistory, month: Month): Band {
  return changes?.findLast(({ from }) => from <= month)?.band ?? first;
}
