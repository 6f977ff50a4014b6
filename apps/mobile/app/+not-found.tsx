import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard, Page } from "@/components/kit";

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("common.appName")}>
      <MessageCard
        icon="compass-outline"
        title={t("common.notFound.title")}
        body={t("common.notFound.body")}
        action={{ label: t("common.notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </Page>
  );
}
