import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/kit";

export default function StaffRoute(): ReactNode {
  return <Page title={useTranslation().t("common.tabs.staff")} />;
}
