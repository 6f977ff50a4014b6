import fc from "fast-check";
import { expect, test } from "vitest";

import { dateOfDay, dayNumberOf } from "../calendar";
import { dateText, numberText } from "../language";

test("numbers are written as Intl writes them", () => {
  const number = fc.oneof(
    fc.integer(),
    fc.integer().map((whole) => whole / 8),
  );
  const agrees = (value) => numberText(value) === value.toLocaleString("en-US").replace("-", "−");
  fc.assert(fc.property(number, agrees), { seed: 1, examples: [[0], [999], [1000], [1_000_005]] });
});

test("a date gives back its day number", () => {
  const agrees = (day) => dayNumberOf(dateOfDay(day)) === day;
  fc.assert(fc.property(fc.integer({ min: -25_000, max: 50_000 }), agrees), { seed: 1 });
});

test("one date is remembered separately for each language and style", () => {
  expect(dateText("2027-01-06", "ko")).toBe("1월 6일(수)");
  expect(dateText("2027-01-06", "en")).toBe("Wed 6 Jan");
  expect(dateText("2027-01-06", "en", "full")).toBe("6 Jan 2027");
});
