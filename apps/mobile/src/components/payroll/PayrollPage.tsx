import { getPayroll, getUnsentPayslips } from "@staff-payroll/api/payroll";
import type { Month } from "@staff-payroll/labour-law/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Loaded, MonthSelector, Page } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";

import { CostHeadline } from "./CostHeadline";
import { CostTrend } from "./CostTrend";
import { HeadcountBand } from "./HeadcountBand";
import { LooseEnds } from "./LooseEnds";
import { PayByEmployee } from "./PayByEmployee";
import { PayrollTools } from "./PayrollTools";

interface Props {
  month: Month;
  thisMonth: Month;
  onMonth: (month: Month) => void;
}

export function PayrollPage({ month, thisMonth, onMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useRead(getPayroll, { query: { month } });
  const unsent = useRead(getUnsentPayslips).data;
  const isOver = month < thisMonth;
  return (
    <Page title={t("common.tabs.payroll")} read={read}>
      <MonthSelector value={month} latest={thisMonth} onChange={onMonth} />
      {unsent && unsent.count > 0 && (
        <Banner
          tone="amber"
          topic="payslips"
          title={t("payroll.unsent.title", {
            month: format.month(unsent.month),
            count: unsent.count,
          })}
          message={t("payroll.unsent.body", { date: format.date(unsent.payDate) })}
          action={
            unsent.month === month
              ? undefined
              : { label: t("payroll.unsent.action"), onPress: () => onMonth(unsent.month) }
          }
        />
      )}
      <Loaded read={read}>
        {(payroll) => (
          <>
            <CostHeadline payroll={payroll} isOver={isOver} />
            <LooseEnds looseEnds={payroll.looseEnds} />
            <PayByEmployee payroll={payroll} isOver={isOver} />
            <HeadcountBand payroll={payroll} />
            <CostTrend month={month} />
            <PayrollTools month={month} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
