import type { Wording } from "../wording";

export const home = {} as const satisfies Wording;
