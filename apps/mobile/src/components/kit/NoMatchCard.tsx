import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard } from "./MessageCard";

export function NoMatchCard({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageCard
      icon="search"
      title={t("common.noMatch.title")}
      body={t("common.noMatch.body")}
      action={{ label: t("common.noMatch.action"), onPress: onClear }}
    />
  );
}
