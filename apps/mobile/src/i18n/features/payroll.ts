import type { Wording } from "../wording";

export const payroll = {} as const satisfies Wording;
