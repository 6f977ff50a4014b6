import { expect, test } from "vitest";

import { checkBand, countHeads } from "..";

const month = (...runs) => runs.flatMap(([days, people]) => Array(days).fill(people));

test.each([
  ["five every day", month([30, 5]), "fivePlus"],
  ["four every day", month([30, 4]), "under5"],
  ["an average of 7, with exactly half of the days under five", month([15, 4], [15, 10]), "under5"],
  ["an average of 3, with fewer than half under five", month([15, 1], [16, 5]), "fivePlus"],
  ["five on every day that the shop opened", month([20, 0], [10, 5]), "fivePlus"],
])("%s", (_, people, band) => {
  expect(countHeads(people).band).toBe(band);
});

test("a closed day is left out of the count, and a month of them has none", () => {
  expect(countHeads([0, 4, 6, 0, 5])).toEqual({
    band: "fivePlus",
    openDays: 3,
    personDays: 15,
    daysUnderThreshold: 1,
  });
  expect(countHeads([0, 0])).toBeNull();
});

test("a band that attendance contradicts warns of unpaid premiums if too low, and asks for a recount if too high", () => {
  const warningsOf = (band, people) =>
    checkBand(band, countHeads(people)).map(({ text }) => text.en);
  expect(warningsOf("under5", [4])).toEqual([]);
  expect(warningsOf("fivePlus", [])).toEqual([]);
  expect(warningsOf("under5", [5])).toEqual([expect.stringContaining("premiums go unpaid")]);
  expect(warningsOf("fivePlus", [4])).toEqual([expect.stringContaining("Before changing it")]);
});
