import { getPayroll } from "@staff-payroll/api/payroll";
import type { Month } from "@staff-payroll/labour-law/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Loaded, MonthSelector, Page } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

import { CostHeadline } from "./CostHeadline";
import { CostTrend } from "./CostTrend";
import { BandWarnings, HeadcountBand } from "./HeadcountBand";
import { LooseEnds } from "./LooseEnds";
import { PayByEmployee } from "./PayByEmployee";
import { PayrollTools } from "./PayrollTools";
import { UnsentBanner } from "./UnsentBanner";

interface Props {
  month: Month;
  thisMonth: Month;
  onMonth: (month: Month) => void;
}

export function PayrollPage({ month, thisMonth, onMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const read = useRead(getPayroll, { query: { month } });
  const isOver = month < thisMonth;
  return (
    <Page title={t("common.tabs.payroll")} read={read}>
      <MonthSelector value={month} latest={thisMonth} onChange={onMonth} />
      <UnsentBanner shownMonth={month} onMonth={onMonth} />
      <Loaded read={read}>
        {(payroll) => (
          <>
            <CostHeadline payroll={payroll} isOver={isOver} />
            <BandWarnings payroll={payroll} />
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
