import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type Action, Banner } from "@/components/kit";
import { mayOpen } from "@/components/shell/access";
import { openTab } from "@/components/shell/open-tab";
import type { QueuedWrite } from "@/domain/queued-write";
import { useQueue } from "@/hooks/useQueue";
import { useSession } from "@/hooks/useSession";

import { isShowing, useScreen } from "./useScreen";
import { useWriteName } from "./useWriteName";

/** Leads back to the screen that a write was typed on, if the person may still open it. */
function useWayBack({ key, storeId, typed }: QueuedWrite): Action | undefined {
  const { t } = useTranslation();
  const { account, membership, chooseStore } = useSession();
  const current = useScreen();
  const store = account?.memberships.find((each) => each.storeId === storeId);
  if (!typed || !store || !mayOpen(typed.screen.pathname.slice(1), store.role)) return undefined;
  if (store === membership && isShowing(current, typed.screen)) return undefined;

  const { pathname, params } = typed.screen;
  return {
    label: t(typed.sheet ? "sync.goThere" : "sync.editAgain"),
    async onPress() {
      await chooseStore(store.storeId);
      const href = { pathname, params: typed.sheet ? params : { ...params, refill: key } };
      if (pathname.startsWith("/(tabs)")) openTab(href);
      else router.navigate(href);
    },
  };
}

/** Shown one at a time, so that several refusals cannot fill the screen. */
export function RefusedWrite({ write, more }: { write: QueuedWrite; more: number }): ReactNode {
  const { t } = useTranslation();
  const { dismiss } = useQueue();
  const nameOf = useWriteName();
  const wayBack = useWayBack(write);
  const { refusal, typed } = write;
  if (!refusal) return null;
  const inSheet = typed?.sheet && t("sync.keptInSheet", { sheet: typed.sheet });
  return (
    <Banner
      tone="red"
      testID="refused-write"
      title={t("sync.refused", { label: nameOf(write) })}
      message={[refusal.message, inSheet].filter(Boolean).join(" ")}
      topic={refusal.topic}
      action={wayBack}
      dismiss={{
        label: more > 0 ? t("sync.dismissAndNext", { more }) : t("sync.dismiss"),
        onPress: () => dismiss(write.key),
      }}
    />
  );
}
