import type { Wording } from "../wording";

export const sync = {} as const satisfies Wording;
