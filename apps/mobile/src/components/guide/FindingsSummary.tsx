import { listStoreFindings } from "@staff-payroll/api/store-findings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Caption, Card, Icon, IconSquare, Row } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

/** The owner's way into the findings. It claims nothing until they have loaded. */
export function FindingsSummary(): ReactNode {
  const { t } = useTranslation();
  const { data: findings } = useRead(listStoreFindings);
  const total = findings?.length ?? 0;
  const tone = findings?.some(({ urgent }) => urgent) ? "red" : total > 0 ? "amber" : undefined;
  const status = total > 0 ? t("guide.findings.summary", { total }) : t("guide.findings.none");
  return (
    <Card tone={tone} testID="findings-summary" onPress={() => router.push("/guide/findings")}>
      <Row>
        <IconSquare
          icon={tone ? "alert-circle-outline" : "shield-checkmark-outline"}
          tone={tone ?? (findings && "green")}
          onWash={tone !== undefined}
        />
        <Caption
          title={t("guide.findings.title")}
          subtitle={findings ? status : t("guide.findings.scope")}
        />
        <Icon name="chevron-forward" size={18} colour={tone ?? "muted"} />
      </Row>
    </Card>
  );
}
