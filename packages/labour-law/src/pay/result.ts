import type { IsoDate, Month } from "../calendar";
import type { IssueKind, LineKind, WeekVerdict } from "../vocabulary";

interface LineAmounts {
  /** Won an hour; on a `salary` line, won a month. */
  rate: number;
  minutes: number;
  multiple: number;
  amount: number;
  /** The days behind the line, in order. */
  days: { date: IsoDate; minutes: number }[];
}

export type TimeLineKind = Exclude<LineKind, "salary" | "minimumTopUp">;

/** rate × minutes × multiple ÷ 60 */
export interface TimeLine extends LineAmounts {
  kind: TimeLineKind;
}

/** rate × days ÷ daysInMonth */
export interface SalaryLine extends LineAmounts {
  kind: "salary";
  daysInMonth: number;
  raisedToMinimum: boolean;
}

/** min(rate × minutes ÷ 60, cap) − paid */
export interface TopUpLine extends LineAmounts {
  kind: "minimumTopUp";
  cap: number;
  paid: number;
}

export type PayLine = TimeLine | SalaryLine | TopUpLine;

export interface PayWeek {
  from: IsoDate;
  to: IsoDate;
  verdict: WeekVerdict;
  /** The days that lost the holiday pay, or hold it back. */
  because: IsoDate[];
  /** The contract's week, and the paid day and rate that follow from it, on the week's last day. */
  weeklyMinutes: number;
  paidDayMinutes: number;
  rate: number;
}

export interface PayIssue {
  kind: IssueKind;
  date: IsoDate;
}

export interface MonthPay {
  month: Month;
  total: number;
  workedMinutes: number;
  /** Worked on days that no contract covers: owed, but at a wage not yet set. */
  unpricedMinutes: number;
  daysWorked: number;
  lines: PayLine[];
  weeks: PayWeek[];
  issues: PayIssue[];
}
