import type { Wording } from "../wording";

export const contracts = {} as const satisfies Wording;
