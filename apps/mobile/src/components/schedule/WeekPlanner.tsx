import { getScheduleWeek, publishShifts } from "@staff-payroll/api/shifts";
import { type IsoDate, mondayOf, plusDays } from "@staff-payroll/labour-law/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import type { WriteOutcome } from "@/application/write-queue";
import { Banner, Button, Loaded, MessageCard, Page, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";
import { useWrite } from "@/hooks/useWrite";

import { type Cell, ShiftSheet } from "./ShiftSheet";
import { useSeenWeek } from "./useSeenWeek";
import { type ShownShift, useShiftWrites, useShownShifts } from "./useShiftEdits";
import { WeekGrid } from "./WeekGrid";
import { WeekPager } from "./WeekPager";

export function WeekPlanner({ monday }: { monday: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useRead(getScheduleWeek, { query: { date: monday } });
  const shifts = useShownShifts(read.data?.shifts).filter(({ date }) => mondayOf(date) === monday);
  const { save } = useShiftWrites();
  const publishing = useWrite(publishShifts);
  const [opened, setOpened] = useState<ShownShift | Cell>();
  const [refusal, setRefusal] = useState<{ monday: IsoDate; message: string }>();
  useSeenWeek(monday, read);

  const latest = opened && "id" in opened ? shifts.find(({ id }) => id === opened.id) : undefined;
  const hasWithdrawn = Boolean(read.data?.withdrawn.length);
  const hasChanges =
    hasWithdrawn ||
    shifts.length < (read.data?.shifts.length ?? 0) ||
    shifts.some(({ standing }) => standing !== "published");

  function report(outcome: WriteOutcome<unknown>): void {
    setRefusal(
      outcome.status === "refused" ? { monday, message: outcome.error.message } : undefined,
    );
  }

  async function publish(): Promise<void> {
    const label = `${t("schedule.publish")} · ${format.date(monday)}`;
    report(await publishing.send({ body: { from: monday, to: plusDays(monday, 6) } }, { label }));
  }

  const footer = read.data && (
    <>
      {refusal?.monday === monday && <Banner tone="red" message={refusal.message} />}
      <Button
        label={t(hasChanges ? "schedule.publish" : "schedule.nothingToPublish")}
        disabled={!hasChanges}
        busy={publishing.isSending}
        onPress={publish}
      />
    </>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Page title={t("common.tabs.schedule")} read={read} footer={footer}>
        <WeekPager monday={monday} />
        <Loaded read={read}>
          {(week) =>
            week.people.length === 0 ? (
              <MessageCard
                icon="people-outline"
                title={t("schedule.noStaff.title")}
                body={t("schedule.noStaff.body")}
              />
            ) : (
              <>
                <WeekGrid
                  week={week}
                  shifts={shifts}
                  onOpen={setOpened}
                  onMove={(shift, to) => void save({ ...shift, ...to }, shift.version).then(report)}
                />
                <Text variant="caption" colour="muted">
                  {t("schedule.hint")}
                </Text>
                {week.holidays.map(({ date, name }) => (
                  <Text
                    key={date + name}
                    variant="note"
                    colour="red"
                  >{`${format.date(date)} · ${name}`}</Text>
                ))}
                {hasWithdrawn && <Banner tone="blue" message={t("schedule.withdrawn")} />}
                {week.warnings.map(({ employeeId, date, message, topic }) => (
                  <Banner
                    key={[employeeId, date, message].join()}
                    tone="amber"
                    title={[
                      week.people.find(({ id }) => id === employeeId)?.name,
                      date && format.date(date),
                    ]
                      .filter(Boolean)
                      .join(" · ")}
                    message={message}
                    topic={topic}
                  />
                ))}
              </>
            )
          }
        </Loaded>
      </Page>
      {opened && (
        <ShiftSheet
          subject={latest ?? opened}
          people={read.data?.people ?? []}
          onClose={() => setOpened(undefined)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
