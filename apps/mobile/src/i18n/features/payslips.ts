import type { Wording } from "../wording";

export const payslips = {} as const satisfies Wording;
