import type { Wording } from "../wording";

export const account = {} as const satisfies Wording;
