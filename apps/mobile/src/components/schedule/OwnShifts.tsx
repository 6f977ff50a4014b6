import { listShifts, type Shift } from "@staff-payroll/api/shifts";
import { type IsoDate, plusDays } from "@staff-payroll/labour-law/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Card, Loaded, MessageCard, Page, Row, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";
import { useToday } from "@/hooks/useServerNow";

import { useHoursText } from "./useHoursText";
import { useSeenWeek } from "./useSeenWeek";
import { WeekPager } from "./WeekPager";

function OwnShift({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hoursText = useHoursText();
  const today = useToday();
  const { date, breakMin, breakStart } = shift;
  const duration = format.duration(breakMin);
  return (
    <Card testID="own-shift">
      <Row spread>
        <Text variant="heading">{format.date(date)}</Text>
        {date === today && <Badge tone="blue" label={t("schedule.today")} />}
      </Row>
      <Text variant="figure">{hoursText(shift)}</Text>
      {breakMin > 0 && (
        <Text variant="note" colour="muted">
          {breakStart
            ? t("schedule.breakFrom", { duration, breakStart })
            : t("schedule.breakOf", { duration })}
        </Text>
      )}
    </Card>
  );
}

export function OwnShifts({ monday }: { monday: IsoDate }): ReactNode {
  const { t } = useTranslation();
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
            shifts.map((shift) => <OwnShift key={shift.id} shift={shift} />)
          )
        }
      </Loaded>
    </Page>
  );
}
