import type { Wording } from "../wording";

export const notices = {} as const satisfies Wording;
