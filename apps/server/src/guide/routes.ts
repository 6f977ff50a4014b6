import { getGuide } from "@staff-payroll/api/guide";
import { listStoreFindings } from "@staff-payroll/api/store-findings";

import { loadFigures } from "../figures/figures";
import { route } from "../http/route";
import { withFigures } from "../payroll/pricing";
import { findingReply } from "./finding-reply";
import { findStoreFindings } from "./findings/find-all";
import { guidesFor } from "./rendered-guide";

export const guideRoutes = [
  route(
    getGuide,
    async ({ db, today, language }) => guidesFor(await loadFigures(db), today)[language],
  ),

  route(listStoreFindings, async (context) =>
    (await findStoreFindings(await withFigures(context))).map((found) => ({
      ...found,
      ...findingReply(found, context.language),
    })),
  ),
];
