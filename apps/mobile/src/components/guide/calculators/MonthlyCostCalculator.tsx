import { calculateMonthlyCost } from "@staff-payroll/api/calculators";
import type { ReplyOf } from "@staff-payroll/api/endpoint";
import { monthOf } from "@staff-payroll/labour-law/calendar";
import { BANDS, WEEKDAYS } from "@staff-payroll/labour-law/vocabulary";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Banner,
  ChipsEntry,
  Columns,
  MonthSelector,
  NumberEntry,
  Section,
  TimeEntry,
  ToggleEntry,
} from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useServerNow";

import { BandChoice } from "../BandChoice";
import { PayWorking } from "../blocks/Working";
import { FindingBanners } from "../FindingBanners";
import { CalculatorPage } from "./CalculatorPage";
import { currentRate, type LegalRates } from "./rates";
import { useCalculator } from "./useCalculator";
import { WageFields } from "./WageFields";

function CostWorking({ bands, holidays }: ReplyOf<typeof calculateMonthlyCost>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const days = holidays.map(({ date, name }) => `${format.date(date)} ${name}`).join(", ");
  return (
    <Section
      title={t("guide.calculators.working")}
      hint={t("guide.calculators.monthlyCost.assumes")}
    >
      <BandChoice>
        {(band) => (
          <>
            <FindingBanners findings={bands[band].findings} />
            <PayWorking title={format.band(band)} {...bands[band]} />
          </>
        )}
      </BandChoice>
      {days !== "" && (
        <Banner
          tone="blue"
          message={t("guide.calculators.monthlyCost.holidays", { days })}
          topic="holidays"
        />
      )}
    </Section>
  );
}

export function MonthlyCostCalculator({ rates }: { rates: LegalRates }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: "guide.calculators.monthlyCost" });
  const minutes = useTranslation().t("common.units.minutes");
  const format = useFormat();
  const today = useToday();
  const { form, ...calculation } = useCalculator(calculateMonthlyCost, {
    month: monthOf(today),
    payType: "hourly",
    wage: currentRate(rates, today)?.minHourly,
    weekdays: ["mon", "tue", "wed", "thu", "fri"],
    start: "09:00",
    end: "14:00",
    breakMin: 30,
    weeklyHoliday: "sun",
    worksOnHolidays: true,
  });
  const { control } = form;
  const { field: month } = useController({ control, name: "month" });
  const weekdays = WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }));
  return (
    <CalculatorPage
      {...calculation}
      calculator="monthlyCost"
      topic="weekly-holiday-pay"
      answer={({ bands }) =>
        BANDS.map((band) => ({ label: format.band(band), value: format.won(bands[band].total) }))
      }
      working={(cost) => <CostWorking {...cost} />}
    >
      <MonthSelector value={month.value} onChange={month.onChange} />
      <WageFields control={control} />
      <ChipsEntry
        control={control}
        name="weekdays"
        label={t("weekdays")}
        choices={weekdays}
        oneRow
      />
      <Columns>
        <TimeEntry control={control} name="start" label={t("start")} />
        <TimeEntry control={control} name="end" label={t("end")} />
      </Columns>
      <NumberEntry control={control} name="breakMin" label={t("breakMin")} unit={minutes} />
      <ChipsEntry
        control={control}
        name="weeklyHoliday"
        label={t("weeklyHoliday")}
        choices={weekdays}
        oneRow
      />
      <ToggleEntry control={control} name="worksOnHolidays" label={t("worksOnHolidays")} />
    </CalculatorPage>
  );
}
