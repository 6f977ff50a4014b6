import type { GuideBlock } from "@staff-payroll/api/guide";

export type BlockOf<Kind extends GuideBlock["kind"]> = Extract<GuideBlock, { kind: Kind }>;
