import type { RecordedTimes } from "@staff-payroll/api/attendance";
import { useTranslation } from "react-i18next";

import type { Figure } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

export const NO_VALUE = "–";

type Ends = Pick<RecordedTimes, "inAt" | "outAt">;

interface TimesText {
  /** The clock-out, marked when it falls on the next day. */
  out: (times: Ends) => string;
  range: (times: Ends) => string;
  pause: (times: { breakMin: number; breakAt?: string | null }) => string;
  /** In, out and break. */
  figures: (times: RecordedTimes) => Figure[];
  metres: (metres: number | null | undefined, sign?: string) => string;
}

export function useTimesText(): TimesText {
  const { t } = useTranslation();
  const format = useFormat();

  const out: TimesText["out"] = ({ inAt, outAt }) => {
    if (outAt === null) return NO_VALUE;
    const time = format.time(outAt);
    return format.day(outAt) === format.day(inAt) ? time : t("attendance.nextDay", { time });
  };
  const pause: TimesText["pause"] = ({ breakMin, breakAt }) => {
    if (breakMin === 0) return t("attendance.noBreak");
    const length = format.duration(breakMin);
    return breakAt ? t("attendance.breakFrom", { length, time: format.time(breakAt) }) : length;
  };

  return {
    out,
    pause,
    range: (times) => `${format.time(times.inAt)}–${times.outAt ? out(times) : ""}`,
    figures: (times) => [
      { label: t("attendance.in"), value: format.time(times.inAt) },
      { label: t("attendance.out"), value: out(times) },
      { label: t("attendance.break"), value: times.outAt ? pause(times) : NO_VALUE },
    ],
    metres: (metres, sign = "") =>
      typeof metres === "number"
        ? t("attendance.metres", { metres: sign + format.number(metres) })
        : NO_VALUE,
  };
}
