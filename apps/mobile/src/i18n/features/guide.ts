import type { Wording } from "../wording";

export const guide = {} as const satisfies Wording;
