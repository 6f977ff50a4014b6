import fc from "fast-check";
import { expect, test } from "vitest";

import { ROUTES } from "../app";
import { OWNER_SIGNATURE } from "./support/contracts";
import { oneOfEverything } from "./support/one-of-everything";
import { iso } from "./support/server";
import { openShop, STORE, termsFrom } from "./support/shop";
import { serverForFile } from "./support/use-server";

const server = await serverForFile();
const shop = await openShop(server);
const worker = await shop.hire();
const ids = await oneOfEverything(shop, worker);

const [inAt, outAt] = [iso("2026-12-02T09:00"), iso("2026-12-02T18:00")];
const shift = {
  id: ids.shifts,
  employeeId: worker.id,
  date: "2027-01-11",
  start: "09:00",
  end: "13:00",
  breakMin: 0,
};

/** A good value for each field, so that one bad value is all that stands between a request and its route. */
const GOOD = {
  ...STORE,
  ...termsFrom("2026-12-01"),
  ...{
    phone: "01000009999",
    code: "234567",
    granted: true,
    duties: "계산",
    signature: OWNER_SIGNATURE,
  },
  ...{
    employeeId: worker.id,
    attendanceId: ids.attendance,
    direction: "in",
    accuracy: 10,
    decision: "reject",
  },
  ...{
    inAt,
    outAt,
    reqIn: inAt,
    reqOut: outAt,
    breakMin: 60,
    reason: "기록이 빠졌어요",
    kind: "absent",
  },
  ...{
    month: "2026-12",
    date: "2026-12-03",
    from: "2027-01-11",
    to: "2027-01-17",
    band: "fivePlus",
  },
  ...{
    ids: [],
    shifts: [shift],
    contracts: [termsFrom("2026-12-01")],
    adjustments: [{ label: "식대", amount: 1 }],
  },
};

const badValue = fc.constantFrom(
  ...[null, true, [], [null], [{}], {}, -1, 0.5, 2 ** 31, 1e308],
  ...[
    "",
    "\0",
    "\ud800",
    "'; --",
    "가".repeat(2000),
    "2027-02-30",
    "0000-01-01",
    "1900-01",
    "2099-12-31",
    "2099-12",
  ],
  ...[iso("1900-01-02T00:00"), iso("2099-12-31T23:59"), "24:01"],
);

const takingInput = ROUTES.map(({ endpoint }) => endpoint).filter(
  ({ body, query }) => body ?? query,
);

test.each(takingInput)("$method $path never fails on a bad value", async (endpoint) => {
  const part = endpoint.body ? "body" : "query";
  const fields = Object.keys(endpoint[part].shape);
  const good = Object.fromEntries(
    fields.filter((field) => field in GOOD).map((field) => [field, GOOD[field]]),
  );
  const person = endpoint.access === "worker" ? worker : shop.owner;
  const params = { id: ids[endpoint.path.split("/")[1]] };
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fields), badValue, async (field, value) => {
      const { status } = await person.ask(endpoint, {
        params,
        [part]: { ...good, [field]: value },
      });
      expect(status).toBeLessThan(500);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a body past the limit is refused", async () => {
  const { status } = await shop.owner.ask(
    { method: "POST", path: "/employees" },
    { body: { name: "a".repeat(2 ** 20) } },
  );
  expect(status).toBe(413);
});
