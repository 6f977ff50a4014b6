import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/kit";
import { useSession } from "@/hooks/useSession";

/** Tells a leaver why their other tabs have gone. It draws nothing for anyone else. */
export function LeaverBanner(): ReactNode {
  const { t } = useTranslation();
  if (useSession().membership?.role !== "leaver") return null;
  return (
    <Banner
      tone="blue"
      message={t("staff.leaving.forLeaver")}
      action={{ label: t("staff.leaving.joinAgain"), onPress: () => router.push("/join") }}
    />
  );
}
