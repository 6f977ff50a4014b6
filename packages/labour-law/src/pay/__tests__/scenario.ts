import { calculatePay } from "..";
import { datesFromTo } from "../../calendar";
import { yearlyFigures } from "../../figures";
import { spanOn } from "../../terms";

export const figures = yearlyFigures();

export const at = (dateAndTime) => Date.parse(`${dateAndTime}+09:00`);

export function contract(
  startDate,
  {
    weekdays = "mon tue wed thu fri",
    start = "09:00",
    end = "18:00",
    breakMin = 60,
    ...terms
  } = {},
) {
  const days = weekdays.split(" ").map((weekday) => ({ weekday, start, end, breakMin }));
  return { startDate, payType: "hourly", wage: 12_000, weeklyHoliday: "sun", days, ...terms };
}

export function worked(from, to = from, { start = "09:00", end = "18:00", breakMin = 60 } = {}) {
  return datesFromTo(from, to).map((date) => {
    const { startAt, endAt } = spanOn(date, { start, end, breakMin });
    return { inAt: startAt, outAt: endAt, breakMin };
  });
}

export function price(month, input) {
  return calculatePay({ month, figures, bands: { first: "fivePlus" }, records: [], ...input });
}

export function sumByKind(pay, field) {
  const sums = {};
  for (const line of pay.lines) sums[line.kind] = (sums[line.kind] ?? 0) + line[field];
  return sums;
}

export const amountsOf = (pay) => sumByKind(pay, "amount");
