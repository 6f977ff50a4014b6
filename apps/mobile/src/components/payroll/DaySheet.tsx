import { getDayChoices, type LooseEnd } from "@staff-payroll/api/payroll";
import { monthOf } from "@staff-payroll/labour-law/calendar";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTimesText } from "@/components/attendance/useTimesText";
import { Banner, Button, GuideLink, Loaded, RowGroup, Sheet, Text } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";
import { useToday } from "@/hooks/useServerNow";

import { DayChoiceRow } from "./DayChoiceRow";
import { useSettleDay } from "./useSettleDay";

interface Props extends Pick<LooseEnd, "employeeId" | "employeeName" | "date"> {
  kind?: LooseEnd["kind"];
  topic?: LooseEnd["topic"];
  onClose: () => void;
}

/** The ways to settle one person's day, each with what it does to pay. */
export function DaySheet({
  employeeId,
  employeeName,
  date,
  kind,
  topic,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const times = useTimesText();
  const today = useToday();
  const label = `${employeeName} · ${useFormat().date(date)}`;
  const read = useRead(getDayChoices, { query: { employeeId, date } });
  const { choose, setShopClosed, refusal } = useSettleDay({ employeeId, date, label }, onClose);

  function link(text: string, href: Href, key?: string): ReactNode {
    const leave = (): void => {
      onClose();
      router.push(href);
    };
    return <Button key={key} variant="outline" label={text} onPress={leave} />;
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={refusal && <Banner tone="red" message={refusal.message} />}
    >
      <Loaded read={read} cards={2}>
        {({ mark, records, choices }) => (
          <>
            <Text variant="note" colour="muted">
              {mark && `${t("payroll.day.markedAs", { mark: t(`payroll.marks.${mark}`) })} `}
              {t(choices.length > 0 ? "payroll.day.question" : "payroll.day.nothingToMark")}
            </Text>
            {choices.length > 0 && (
              <RowGroup>
                {choices.map((choice, place) => (
                  <DayChoiceRow
                    key={place}
                    choice={choice}
                    month={monthOf(date)}
                    onPress={() => choose(choice)}
                  />
                ))}
              </RowGroup>
            )}
            {kind === "pendingCorrection" && link(t("payroll.day.review"), "/corrections")}
            {records.map(({ id, ...ends }) =>
              link(t("payroll.day.editRecord", { times: times.range(ends) }), `/records/${id}`, id),
            )}
            {records.length === 0 &&
              date <= today &&
              link(t("payroll.day.otherTimes"), {
                pathname: "/records/new",
                params: { employeeId, date },
              })}
            {choices.some(({ action }) => action === "mark") && (
              <Button
                variant="outline"
                label={t(mark === "closed" ? "payroll.closure.undo" : "payroll.closure.action")}
                onPress={() => setShopClosed(mark !== "closed")}
              />
            )}
            <GuideLink topic={topic ?? "weekly-holiday-pay"} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
