import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useEnterStore } from "@/components/account/useEnterStore";
import { Badge, LinkRow, RowGroup, Section } from "@/components/kit";
import { useSession } from "@/hooks/useSession";

export function StoreSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { account, membership } = useSession();
  const enterStore = useEnterStore();
  return (
    <Section title={t("settings.stores")}>
      {membership && (
        <RowGroup>
          {account?.memberships.map(({ storeId, storeName, role }) => (
            <LinkRow
              key={storeId}
              icon="storefront-outline"
              title={storeName}
              subtitle={t(`common.roles.${role}`)}
              trailing={
                storeId === membership.storeId && (
                  <Badge tone="green" label={t("settings.currentStore")} />
                )
              }
              onPress={() => enterStore(storeId)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {membership?.role === "owner" && (
          <LinkRow
            icon="create-outline"
            title={t("account.store.edit")}
            onPress={() => router.push("/stores/edit")}
          />
        )}
        <LinkRow
          icon="add"
          title={t("account.store.create")}
          onPress={() => router.push("/stores/new")}
        />
        <LinkRow
          icon="key-outline"
          title={t("account.join.title")}
          onPress={() => router.push("/join")}
        />
      </RowGroup>
    </Section>
  );
}
