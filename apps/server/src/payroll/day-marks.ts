import { markDay, markShopClosed } from "@staff-payroll/api/payroll";
import { type IsoDate, monthOf } from "@staff-payroll/labour-law/calendar";
import { contractDayOn } from "@staff-payroll/labour-law/terms";
import type { MarkKind } from "@staff-payroll/labour-law/vocabulary";
import { and, eq } from "drizzle-orm";

import { type Db, only } from "../database/database";
import { dayMarks } from "../database/tables/attendance";
import { Refusal } from "../http/refusal";
import { route } from "../http/route";
import { findWorkHistories, type WorkHistory } from "./work-history";

export function isDueToWork({ employee, terms, shifts }: WorkHistory, date: IsoDate): boolean {
  if (date > (employee.endDate ?? date)) return false;
  return contractDayOn(terms, date) !== undefined || shifts.some((shift) => shift.date === date);
}

export function markOn({ marks }: WorkHistory, date: IsoDate): MarkKind | null {
  return marks.find((mark) => mark.date === date)?.kind ?? null;
}

async function saveMarks(
  db: Db,
  staff: readonly WorkHistory[],
  date: IsoDate,
  kind: MarkKind,
): Promise<void> {
  if (staff.length === 0) {
    const text = {
      ko: "이날은 계약상 근무일도, 근무표에 있는 날도 아니에요.",
      en: "No contract or published shift calls for work on that day.",
    };
    throw new Refusal(409, "notAWorkday", text, { field: "date" });
  }
  await db
    .insert(dayMarks)
    .values(staff.map(({ employee: { id, storeId } }) => ({ storeId, employeeId: id, date, kind })))
    .onConflictDoUpdate({ target: [dayMarks.employeeId, dayMarks.date], set: { kind } });
}

export const dayMarkRoutes = [
  route(markDay, async (context) => {
    const { db, store, body } = context;
    const { employeeId, date, kind } = body;
    if (kind === null) {
      await db
        .delete(dayMarks)
        .where(and(eq(dayMarks.employeeId, employeeId), eq(dayMarks.date, date)));
      return {};
    }
    const scope = { storeId: store.id, employeeId };
    const history = only(await findWorkHistories(context, scope, monthOf(date)));
    await saveMarks(db, isDueToWork(history, date) ? [history] : [], date, kind);
    return {};
  }),

  route(markShopClosed, async (context) => {
    const { db, store, body } = context;
    const { date, closed } = body;
    if (!closed) {
      await db
        .delete(dayMarks)
        .where(
          and(eq(dayMarks.storeId, store.id), eq(dayMarks.date, date), eq(dayMarks.kind, "closed")),
        );
      return {};
    }
    const staff = await findWorkHistories(context, { storeId: store.id }, monthOf(date));
    // Leave that was granted stays: under five staff, a closed day would not be paid.
    const affected = staff.filter(
      (history) => isDueToWork(history, date) && markOn(history, date) !== "paidLeave",
    );
    await saveMarks(db, affected, date, "closed");
    return {};
  }),
];
