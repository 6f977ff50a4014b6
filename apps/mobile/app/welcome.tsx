import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, Page, RecordCard, Section } from "@/components/kit";

export default function WelcomeRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      isFirst
      title={t("account.welcome.title")}
      actions={
        <IconButton
          icon="settings-outline"
          label={t("common.settings")}
          onPress={() => router.push("/settings")}
        />
      }
    >
      <Section title={t("account.welcome.question")}>
        <RecordCard
          icon="storefront-outline"
          title={t("account.store.create")}
          subtitle={t("account.welcome.forOwner")}
          onPress={() => router.push("/stores/new")}
        />
        <RecordCard
          icon="key-outline"
          title={t("account.join.title")}
          subtitle={t("account.welcome.forStaff")}
          onPress={() => router.push("/join")}
        />
      </Section>
    </Page>
  );
}
