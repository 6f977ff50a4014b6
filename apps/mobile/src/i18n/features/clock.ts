import type { Wording } from "../wording";

export const clock = {} as const satisfies Wording;
