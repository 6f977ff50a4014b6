import type { ReactNode } from "react";

import { RecordCard } from "@/components/kit";
import { WaitingBadge } from "@/components/sync/WaitingBadge";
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
  return (
    <RecordCard
      title={useFormat().day(inAt)}
      subtitle={useTimesText().range({ inAt, outAt })}
      badge={<WaitingBadge />}
    />
  );
}
