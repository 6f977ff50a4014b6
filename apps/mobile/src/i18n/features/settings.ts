import type { Wording } from "../wording";

export const settings = {} as const satisfies Wording;
