import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/kit";
import type { QueuedWrite } from "@/domain/queued-write";
import { useQueue } from "@/hooks/useQueue";

import { useWriteName } from "./useWriteName";

/** Shown one at a time, so that several refusals cannot fill the screen. */
export function RefusedWrite({ write, more }: { write: QueuedWrite; more: number }): ReactNode {
  const { t } = useTranslation();
  const { dismiss } = useQueue();
  const nameOf = useWriteName();
  if (!write.refusal) return null;
  return (
    <Banner
      tone="red"
      testID="refused-write"
      title={t("sync.refused", { label: nameOf(write) })}
      message={write.refusal.message}
      topic={write.refusal.topic}
      action={{
        label: more > 0 ? t("sync.dismissAndNext", { more }) : t("sync.dismiss"),
        onPress: () => dismiss(write.key),
      }}
    />
  );
}
