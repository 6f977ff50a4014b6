import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/kit";

/** Marks a change that is still on this phone. */
export function WaitingBadge(): ReactNode {
  return <Badge tone="amber" label={useTranslation().t("sync.badge")} />;
}
