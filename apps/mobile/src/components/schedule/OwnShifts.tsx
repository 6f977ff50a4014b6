import { listShifts } from "@staff-payroll/api/shifts";
import { type IsoDate, plusDays } from "@staff-payroll/labour-law/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Loaded, MessageCard, Page, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";

import { useSeenWeek } from "./useSeenWeek";
import { WeekPager } from "./WeekPager";

export function OwnShifts({ monday }: { monday: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useRead(listShifts, { query: { from: monday, to: plusDays(monday, 6) } });
  useSeenWeek(monday, read);
  return (
    <Page title={t("common.tabs.schedule")} read={read}>
      <WeekPager monday={monday} />
      <Loaded read={read}>
        {(shifts) =>
          shifts.length === 0 ? (
            <MessageCard
              icon="calendar-outline"
              title={t("schedule.noShifts.title")}
              body={t("schedule.noShifts.body")}
            />
          ) : (
            shifts.map(({ id, date, start, end, breakMin }) => (
              <Card key={id} testID="own-shift">
                <Text variant="heading">{format.date(date)}</Text>
                <Text variant="figure">{`${start}–${end}`}</Text>
                {breakMin > 0 && (
                  <Text variant="note" colour="muted">
                    {t("schedule.breakOf", { duration: format.duration(breakMin) })}
                  </Text>
                )}
              </Card>
            ))
          )
        }
      </Loaded>
    </Page>
  );
}
