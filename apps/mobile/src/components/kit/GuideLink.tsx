import type { TopicId } from "@staff-payroll/labour-law/vocabulary";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextLink } from "./TextLink";

interface Props {
  topic: TopicId;
  label?: string;
}

export function GuideLink({ topic, label }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextLink
      role="link"
      label={label ?? t("common.readGuide")}
      onPress={() => router.push(`/guide/${topic}`)}
    />
  );
}
