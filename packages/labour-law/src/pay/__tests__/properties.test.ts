import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import { explainLine, explainWeek, workedTimeOf } from "..";
import { datesFromTo, MINUTE_MS, plusDays, yearOf } from "../../calendar";
import { minimumWageIn } from "../../figures";
import { MARK_KINDS, WEEKDAYS } from "../../vocabulary";
import { amountsOf, at, contract, figures, price, sumByKind, worked } from "./scenario";

const holds = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 200 });
const between = (min, max) => fc.integer({ min, max });
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const stint = fc.record({
  startMinute: between(0, 1439),
  span: between(61, 840),
  breakMin: between(0, 60),
});

function recordOn(workDate, { startMinute, span, breakMin }) {
  const inAt = at(`${workDate}T00:00`) + startMinute * MINUTE_MS;
  return { workDate, inAt, outAt: inAt + span * MINUTE_MS, breakMin };
}

const pattern = fc.record({
  weekdays: fc.subarray(WEEKDAYS.slice(0, 6), { minLength: 1 }).map((days) => days.join(" ")),
  end: fc.constantFrom("13:00", "15:10", "18:00", "20:00"),
});

const pay = fc.oneof(
  fc.record({ payType: fc.constant("hourly"), wage: between(9_000, 15_000) }),
  fc.record({ payType: fc.constant("monthly"), wage: between(500_000, 3_500_000) }),
);

// December and January straddle a rise in the minimum wage, and May has Labour Day.
const employeeMonth = fc.constantFrom("2026-05", "2026-12", "2027-01").chain((month) => {
  const first = `${month}-01`;
  const date = fc.constantFrom(...datesFromTo(plusDays(first, -6), plusDays(first, 36)));
  const record = fc.tuple(date, stint).map((drawn) => recordOn(...drawn));
  const mark = fc.record({ date, kind: fc.constantFrom(...MARK_KINDS) });
  return fc.record({
    month: fc.constant(month),
    bands: fc.record({ first: fc.constantFrom("fivePlus", "under5") }),
    birthDate: fc.constantFrom("2000-03-15", "2008-12-15"),
    contracts: fc
      .tuple(between(-20, 20), pattern, pay)
      .map(([start, hours, wage]) => [contract(plusDays(first, start), { ...hours, ...wage })]),
    records: fc.array(record, { maxLength: 45, size: "max" }),
    marks: fc.uniqueArray(mark, { selector: (marked) => marked.date }),
  });
});

const payOf = (input) => price(input.month, input);

function minutesOn(date, lines, kinds) {
  const days = lines.filter(({ kind }) => kinds.includes(kind)).flatMap((line) => line.days);
  return sum(days.filter((day) => day.date === date).map((day) => day.minutes));
}

/** Works a printed formula out as its reader would. */
function workOut(formula) {
  const terms = formula.replaceAll(",", "").replaceAll(" − ", " + -").replaceAll("−", "-");
  return sum(
    terms.split(" + ").map((term) => {
      const [product, divisor = 1] = term.split(" ÷ ");
      return product.split(" × ").reduce((result, factor) => result * factor, 1) / divisor;
    }),
  );
}

afterEach(() => vi.unstubAllEnvs());

describe("for any employee and month", () => {
  test("no minute is paid under its date's minimum wage", () => {
    holds(employeeMonth, (input) => {
      const { lines, workedMinutes, unpricedMinutes } = payOf(input);
      for (const { kind, rate, minutes, days, amount, multiple } of lines) {
        if (kind === "salary" || kind === "minimumTopUp") continue;
        const minimums = days.map(({ date }) => minimumWageIn(figures, yearOf(date)));
        expect(rate).toBeGreaterThanOrEqual(Math.max(...minimums));
        expect(amount * 60).toBeGreaterThanOrEqual(rate * minutes * multiple);
      }
      if (input.contracts[0].payType === "monthly") return;
      const { base = 0 } = sumByKind({ lines }, "minutes");
      expect(base).toBe(workedMinutes - unpricedMinutes);
    });
  });

  test("no minute takes two of the overtime and holiday premiums", () => {
    holds(employeeMonth, (input) => {
      const { lines } = payOf(input);
      for (const date of new Set(input.records.map((record) => record.workDate))) {
        const records = input.records.filter((record) => record.workDate === date);
        const overtime = minutesOn(date, lines, ["overtime", "partTimeExtra"]);
        const holiday = minutesOn(date, lines, ["holidayWork", "holidayOvertime"]);
        expect(Math.min(overtime, holiday)).toBe(0);
        expect(overtime + holiday).toBeLessThanOrEqual(
          sum(records.map((record) => workedTimeOf(record).worked)),
        );
      }
    });
  });

  test("the order of the records does not matter", () => {
    const withShuffle = employeeMonth.chain((input) =>
      fc.tuple(
        fc.constant(input),
        fc.shuffledSubarray(input.records, { minLength: input.records.length }),
      ),
    );
    holds(withShuffle, ([input, records]) => {
      expect(payOf({ ...input, records })).toEqual(payOf(input));
    });
  });

  test("each printed formula gives its amount", () => {
    holds(employeeMonth, (input) => {
      for (const line of payOf(input).lines) {
        const result = workOut(explainLine(line, "ko").formula);
        // Decimal hours such as 0.35 have no exact binary form.
        expect(Math.ceil(result - 1e-6)).toBe(line.amount);
      }
    });
  });

  test("the host's time zone changes nothing", () => {
    const payIn = (zone, input) => {
      vi.stubEnv("TZ", zone);
      const records = input.records.map((record) => ({ ...record, workDate: undefined }));
      const result = payOf({ ...input, records });
      const words = result.weeks.map((week) => explainWeek(week, "en"));
      return { offset: new Date().getTimezoneOffset(), pay: { ...result, words } };
    };
    holds(
      employeeMonth,
      fc.constantFrom("America/Los_Angeles", "Pacific/Auckland"),
      (input, zone) => {
        const [abroad, seoul] = [payIn(zone, input), payIn("Asia/Seoul", input)];
        expect(abroad.offset).not.toBe(seoul.offset);
        expect(abroad.pay).toEqual(seoul.pay);
      },
    );
  });
});

test("a week's pay is the same wherever a month end cuts it", () => {
  // Weeks with no public holiday, which month ends cut after their 1st, 2nd, 4th, 5th and 6th day.
  const cutWeeks = ["2026-08-31", "2026-03-30", "2025-07-28", "2026-07-27", "2026-10-26"];
  const week = fc.array(fc.option(stint), { minLength: 7, maxLength: 7 });
  const amountsFrom = (monday, hours, stints) => {
    const sunday = plusDays(monday, 6);
    const input = {
      contracts: [contract(monday, { ...hours, endDate: sunday })],
      records: stints.flatMap((done, day) => (done ? [recordOn(plusDays(monday, day), done)] : [])),
    };
    const months = new Set([monday.slice(0, 7), sunday.slice(0, 7)]);
    // At 12,000 an hour no line has a fraction to round.
    return amountsOf({ lines: [...months].flatMap((month) => price(month, input).lines) });
  };
  holds(pattern, week, (hours, stints) => {
    const uncut = amountsFrom("2026-04-06", hours, stints);
    for (const monday of cutWeeks) expect(amountsFrom(monday, hours, stints)).toEqual(uncut);
  });
});

describe("a band change inside a week", () => {
  // Six 9-hour days, Monday 30 March to Saturday 4 April.
  const week = {
    contracts: [contract("2026-03-30", { endDate: "2026-04-05" })],
    records: worked("2026-03-30", "2026-04-04", { end: "19:00" }),
  };
  const changing = (first, band) => ({
    ...week,
    bands: { first, changes: [{ from: "2026-04", band }] },
  });

  test("on growing to five, March's hours still use up the week", () => {
    const input = changing("under5", "fivePlus");
    expect(amountsOf(price("2026-03", input))).toEqual({ base: 216_000 });
    expect(amountsOf(price("2026-04", input))).toEqual({
      base: 432_000,
      weeklyHoliday: 96_000,
      overtime: (3 + 9) * 6_000,
    });
  });

  test("on falling under five, only March's days earn a premium", () => {
    const input = changing("fivePlus", "under5");
    expect(amountsOf(price("2026-03", input))).toEqual({ base: 216_000, overtime: 12_000 });
    expect(amountsOf(price("2026-04", input))).toEqual({ base: 432_000, weeklyHoliday: 96_000 });
  });
});

describe("a month in progress", () => {
  const contracts = [contract("2026-04-06")];
  const toThursday = worked("2026-04-06", "2026-04-09");
  const toDate = (time, input) =>
    price("2026-04", { contracts, records: toThursday, progress: { now: at(time) }, ...input });

  test("a contract day is a gap only once its planned hours are over", () => {
    const before = toDate("2026-04-10T17:59");
    expect(before.issues).toEqual([]);
    expect(before.weeks[0].verdict).toBe("inProgress");
    expect(amountsOf(before)).toEqual({ base: 384_000 });
    expect(toDate("2026-04-10T18:00").issues).toEqual([
      { kind: "unexplainedDay", date: "2026-04-10" },
    ]);
  });

  test("clocking in on the week's last contract day shows its holiday pay", () => {
    const open = { inAt: at("2026-04-10T09:00"), breakMin: 0, stillAtWork: true };
    const result = toDate("2026-04-10T10:00", { records: [...toThursday, open] });
    expect(result.issues).toEqual([]);
    expect(amountsOf(result)).toEqual({ base: 384_000, weeklyHoliday: 96_000 });
  });

  test("leave marked ahead is paid from its own day", () => {
    const marks = [{ date: "2026-04-10", kind: "paidLeave" }];
    expect(amountsOf(toDate("2026-04-09T20:00", { marks })).paidLeave).toBeUndefined();
    expect(amountsOf(toDate("2026-04-10T08:00", { marks })).paidLeave).toBe(96_000);
  });

  test("a salary counts through today, and its top-up waits for the month's end", () => {
    const salaried = {
      contracts: [contract("2026-04-27", { payType: "monthly", wage: 2_160_000 })],
    };
    expect(amountsOf(toDate("2026-04-29T20:00", salaried))).toEqual({ salary: 216_000 });
    expect(amountsOf(toDate("2026-05-01T00:00", salaried))).toEqual({
      salary: 288_000,
      minimumTopUp: 32 * 10_320 - 288_000,
    });
  });
});
