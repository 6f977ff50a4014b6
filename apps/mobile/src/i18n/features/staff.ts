import type { Wording } from "../wording";

export const staff = {} as const satisfies Wording;
