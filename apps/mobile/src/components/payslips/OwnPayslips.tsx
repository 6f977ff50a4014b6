import { listPayslips } from "@staff-payroll/api/payslips";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Loaded, Section } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

import { NoPayslips, PayslipCard } from "./PayslipCard";

const LATEST_SHOWN = 3;

export function OwnPayslips(): ReactNode {
  const { t } = useTranslation();
  const read = useRead(listPayslips, { query: {} });
  const hasMore = (read.data?.length ?? 0) > LATEST_SHOWN;
  const seeAll = { label: t("common.all"), onPress: () => router.push("/payslips") };
  return (
    <Section title={t("payslips.title")} action={hasMore ? seeAll : undefined}>
      <Loaded read={read} cards={1}>
        {(payslips) =>
          payslips.length === 0 ? (
            <NoPayslips />
          ) : (
            payslips
              .slice(0, LATEST_SHOWN)
              .map((payslip) => <PayslipCard key={payslip.id} payslip={payslip} among={payslips} />)
          )
        }
      </Loaded>
    </Section>
  );
}
