import { expect, onTestFinished, test } from "vitest";

import { createPostgresDatabase } from "../../__tests__/support/database";
import { hireForAWeek, payrollRowOf, WEEK_PAY } from "../../__tests__/support/payroll";
import { startServer } from "../../__tests__/support/server";
import { openShop } from "../../__tests__/support/shop";
import { openPostgres } from "../postgres";

test.runIf(process.env.TEST_DATABASE_URL)(
  "pay is the same whatever PostgreSQL's date style and time zone",
  async () => {
    const { url, drop } = await createPostgresDatabase();
    const options = encodeURIComponent("-c datestyle=SQL,DMY -c timezone=America/St_Johns");
    const database = await openPostgres(`${url}?options=${options}`);
    const server = await startServer({ database });
    onTestFinished(() => server.stop().then(drop));

    const shop = await openShop(server);
    const worker = await hireForAWeek(shop);
    expect(await payrollRowOf(shop.owner, worker)).toMatchObject({
      total: WEEK_PAY,
      payslipStatus: "draft",
    });
  },
);
