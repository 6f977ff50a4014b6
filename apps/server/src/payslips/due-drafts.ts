import { firstDayOf, monthOf, plusMonths } from "@staff-payroll/labour-law/calendar";
import { sql } from "drizzle-orm";

import { PRICES_DAYS } from "../contracts/terms-in-force";
import { contracts } from "../database/tables/contracts";
import { payslips } from "../database/tables/payslips";
import { employees } from "../database/tables/staff";
import { stores } from "../database/tables/stores";
import type { Moment } from "../http/route";
import { hadRecordsIn, hadTermsIn } from "./on-payroll";

/**
 * Makes every store's missing drafts in one statement, back to the month in which it began to use
 * the app. An earlier month may have been paid some other way, so only records in it call for one.
 * The table's unique key picks one of two racing processes; one order keeps them from deadlock.
 */
export async function makeDueDrafts({ db, today }: Moment): Promise<void> {
  const lastMonth = sql`${firstDayOf(plusMonths(monthOf(today), -1))}::date`;
  const storeMonth = sql`date_trunc('month', ${stores.createdAt} at time zone 'Asia/Seoul')::date`;
  const hiredOn = sql`(select min(${contracts.startDate}) from ${contracts}
    where ${contracts.employeeId} = ${employees.id} and ${PRICES_DAYS})`;
  const from = sql`greatest(least(${hiredOn}, ${lastMonth}), least(${storeMonth}, ${lastMonth}))`;
  const until = sql`case when ${employees.endDate} <= ${today} then ${employees.endDate} else ${lastMonth} end`;
  const [first, month] = [sql`due.first::date`, sql`to_char(due.first, 'YYYY-MM')`];

  await db.execute(sql`
    insert into ${payslips} (store_id, employee_id, month, revision, status)
    select ${employees.storeId}, ${employees.id}, ${month}, 1, 'draft'
    from ${employees}
    join ${stores} on ${stores.id} = ${employees.storeId}
    cross join generate_series(
      date_trunc('month', ${from}::timestamp), (${until})::timestamp, '1 month') as due (first)
    where not exists (
        select from ${payslips}
        where ${payslips.employeeId} = ${employees.id} and ${payslips.month} = ${month})
      and (${first} >= ${storeMonth} and ${hadTermsIn(first)} or ${hadRecordsIn(first)})
    order by ${employees.id}, due.first
    on conflict do nothing`);
}
