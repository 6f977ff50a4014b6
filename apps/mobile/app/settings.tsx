import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/kit";
import { AccountActions } from "@/components/settings/AccountActions";
import { DisplayChoices } from "@/components/settings/DisplayChoices";
import { LocationConsent } from "@/components/settings/LocationConsent";
import { NoticeToggles } from "@/components/settings/NoticeToggles";
import { StoreSwitcher } from "@/components/settings/StoreSwitcher";
import { useSession } from "@/hooks/useSession";

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession();
  if (!account) return null;
  const worksSomewhere = account.memberships.some(({ role }) => role !== "owner");
  return (
    <Page title={t("common.settings")}>
      <StoreSwitcher />
      <NoticeToggles account={account} />
      <DisplayChoices />
      {(worksSomewhere || account.locationConsentAt !== null) && (
        <LocationConsent account={account} />
      )}
      <AccountActions account={account} />
    </Page>
  );
}
