import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, RecordCard } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

import { useTimesText } from "./useTimesText";

/** Times that were entered on this phone and have not reached the server. */
export function UnsentCard({
  inAt,
  outAt = null,
}: {
  inAt: string;
  outAt?: string | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordCard
      title={useFormat().day(inAt)}
      subtitle={useTimesText().range({ inAt, outAt })}
      badge={<Badge tone="amber" label={t("sync.badge")} />}
    />
  );
}
