import { describe, expect, test } from "vitest";

import { checkContractTerms, mayWaiveBreak } from "..";
import { FigureMissingError } from "../../figures";
import { contract, figures } from "../../pay/__tests__/scenario";

const TODAY = "2027-01-06";

const check = (terms, context = {}) =>
  checkContractTerms(terms, { figures, band: "fivePlus", today: TODAY, ...context });
const kindsOf = (terms, context) => check(terms, context).map(({ kind }) => kind);

test("a full-time week on the minimum wage raises nothing", () => {
  expect(check(contract(TODAY, { wage: 10_700 }))).toEqual([]);
});

describe("the minimum wage", () => {
  test.each([
    ["2025-01-01", 10_030],
    ["2026-12-31", 10_320],
    ["2027-01-01", 10_700],
  ])("of a contract from %s is %i an hour", (date, least) => {
    expect(kindsOf(contract(date, { endDate: date, wage: least }))).toEqual([]);
    expect(kindsOf(contract(date, { endDate: date, wage: least - 1 }))).toEqual([
      "belowMinimumWage",
    ]);
  });

  // Paid minutes a month are the week's, weekly holiday included, × 365 ÷ 84 and rounded up.
  test.each([
    ["40 h, which the notice takes as 209 h", {}, 2_236_300],
    ["48 h, with a weekly holiday of 8 h", { weekdays: "mon tue wed thu fri sat" }, 2_603_667],
    ["30 h", { end: "16:00" }, 1_673_837],
    ["15 h, which earns a weekly holiday", { end: "12:00", breakMin: 0 }, 836_919],
    ["14 h 55 min, which earns none", { end: "11:59", breakMin: 0 }, 693_539],
  ])("as a salary, for %s", (_, hours, least) => {
    const salaried = (wage) => contract(TODAY, { payType: "monthly", wage, ...hours });
    expect(check(salaried(least))).toEqual([]);
    expect(check(salaried(least - 1))).toMatchObject([
      {
        kind: "belowMinimumWage",
        text: { ko: expect.stringContaining(`월급 ${least.toLocaleString("en")}원`) },
      },
    ]);
  });

  test("overtakes a lawful wage only if the contract reaches 1 January", () => {
    const until = (endDate) => contract("2026-06-01", { wage: 10_699, endDate });
    expect(kindsOf(until("2026-12-31"))).toEqual([]);
    expect(kindsOf(until("2027-01-01"))).toEqual(["minimumWageOvertakes"]);
    expect(kindsOf(until(null))).toEqual(["minimumWageOvertakes"]);
    expect(kindsOf(contract("2026-06-01", { wage: 10_700 }))).toEqual([]);
  });

  test("that is quoted is the last one within the term", () => {
    const quoted = (endDate) => check(contract("2025-03-01", { wage: 10_030, endDate }))[0].text.en;
    expect(quoted("2026-02-28")).toContain("From 1 January 2026, pay is ₩10,320 an hour");
    expect(quoted(null)).toContain("From 1 January 2027, pay is ₩10,700 an hour");
  });

  test("of a year not on file is never last year's", () => {
    expect(() => check(contract("2028-01-01"))).toThrow(FigureMissingError);
  });
});

describe("a break", () => {
  const day = (end, breakMin, from = TODAY) => contract(from, { weekdays: "mon", end, breakMin });

  test.each([
    ["3 h 59 min", "12:59", 0, false],
    ["4 h", "13:00", 0, true],
    ["4 h", "13:29", 29, true],
    ["4 h", "13:30", 30, false],
    ["7 h 59 min", "17:29", 30, false],
    ["8 h", "17:59", 59, true],
    ["8 h", "18:00", 60, false],
    ["11 h 59 min", "21:59", 60, false],
    ["12 h", "22:29", 89, true],
    ["12 h", "22:30", 90, false],
  ])("in %s of work to %s, of %i min, is too short: %s", (_, end, breakMin, isShort) => {
    expect(kindsOf(day(end, breakMin))).toEqual(isShort ? ["shortBreak"] : []);
  });

  test("may be skipped, on request, on a day of exactly 4 h", () => {
    expect(mayWaiveBreak(day("13:00", 0), TODAY)).toBe(true);
    expect(kindsOf(day("13:00", 0), { breakWaived: true })).toEqual([]);

    expect(mayWaiveBreak(day("13:01", 0), TODAY)).toBe(false);
    expect(kindsOf(day("13:01", 0), { breakWaived: true })).toEqual(["shortBreak"]);
  });

  test("may be skipped only from 10 December 2026", () => {
    const from = (date) =>
      kindsOf(day("13:00", 0, date), { today: "2026-12-01", breakWaived: true });
    expect(from("2026-12-09")).toEqual(["shortBreak"]);
    expect(from("2026-12-10")).toEqual([]);
  });

  test("that is short on five like days warns once, and again for a day of another length", () => {
    const terms = contract(TODAY, { end: "14:00", breakMin: 0 });
    terms.days.push({ weekday: "sat", start: "09:00", end: "17:00", breakMin: 0 });
    expect(check(terms).map(({ text }) => text.en)).toEqual([
      "A day of 5 h needs a break of at least 30 min during the work.",
      "A day of 8 h needs a break of at least 1 h during the work.",
    ]);
  });
});

describe("the weekly cap", () => {
  const longWeek = (end) => contract(TODAY, { end });

  test("is 52 h, without breaks", () => {
    expect(check(longWeek("20:24"))).toEqual([]);
    expect(check(longWeek("20:25"))).toMatchObject([
      {
        kind: "overWeeklyCap",
        text: { en: "52 h 5 min in a week is over the legal cap of 52 h." },
      },
    ]);
  });

  test("is not called a breach in a shop under 5", () => {
    const [{ text }] = check(longWeek("20:25"), { band: "under5" });
    expect(text.en).toContain("becomes unlawful once");
  });
});

describe.each(["under5", "fivePlus"])("a minor in a shop of band %s", (band) => {
  const asMinor = (hours, birthDate = "2010-03-01") =>
    check(contract(TODAY, hours), { band, birthDate });
  const minorKinds = (hours, birthDate) => asMinor(hours, birthDate).map(({ kind }) => kind);

  test("may work 7 h a day and 35 h a week", () => {
    expect(asMinor({ end: "17:00" })).toEqual([]);
    expect(asMinor({ weekdays: "mon", end: "17:01" })).toMatchObject([
      {
        text: { en: "Under 18, the limit is 7 h a day, or 8 h if they agree. This is 7 h 1 min." },
      },
    ]);
    expect(asMinor({ weekdays: "mon tue wed thu fri sat", end: "15:51" })).toMatchObject([
      { text: { en: expect.stringContaining("35 h a week, or 40 h if they agree") } },
    ]);
  });

  test.each([
    ["19:00", "22:00", false],
    ["19:00", "22:01", true],
    ["06:00", "09:00", false],
    ["05:59", "09:00", true],
    ["23:00", "02:00", true],
  ])("works at night from %s to %s: %s", (start, end, isNight) => {
    expect(minorKinds({ start, end, breakMin: 0 })).toEqual(isNight ? ["minorNightWork"] : []);
  });

  test("needs a permit until the 15th birthday", () => {
    expect(minorKinds({ end: "17:00" }, "2012-01-07")).toEqual(["tooYoung"]);
    expect(minorKinds({ end: "17:00" }, "2012-01-06")).toEqual([]);
  });

  test("is an adult from the 18th birthday", () => {
    expect(minorKinds({}, "2009-01-07")).toEqual(["minorHours", "minorHours"]);
    expect(minorKinds({}, "2009-01-06")).toEqual([]);
  });

  test("who was born on 29 February is an adult from 1 March", () => {
    const from = (date) =>
      kindsOf(contract(date), { band, today: "2026-01-01", birthDate: "2008-02-29" });
    expect(from("2026-02-28")).toContain("minorHours");
    expect(from("2026-03-01")).toEqual([]);
  });
});
