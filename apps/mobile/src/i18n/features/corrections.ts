import type { Wording } from "../wording";

export const corrections = {} as const satisfies Wording;
