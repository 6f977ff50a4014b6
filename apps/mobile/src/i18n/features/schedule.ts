import type { Wording } from "../wording";

export const schedule = {} as const satisfies Wording;
