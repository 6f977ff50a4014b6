import type { Wording } from "../wording";

export const attendance = {} as const satisfies Wording;
