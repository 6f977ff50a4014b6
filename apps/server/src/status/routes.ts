import { getStatus, type StoreStatus, type TodayGroup } from "@staff-payroll/api/status";
import { type IsoDate, mondayOf, monthOf, plusDays } from "@staff-payroll/labour-law/calendar";
import { isPaidHoliday } from "@staff-payroll/labour-law/pay";
import { and, between, eq, isNull } from "drizzle-orm";

import { findTermsInForce } from "../contracts/terms-in-force";
import { groupByEmployee } from "../database/database";
import { attendance, corrections, dayMarks } from "../database/tables/attendance";
import { publishedShifts } from "../database/tables/schedule";
import { route } from "../http/route";
import { findLabourCost } from "../payroll/labour-cost";
import { type Pricing, withFigures } from "../payroll/pricing";
import { findStaff, hasLeft } from "../staff/employee";
import { presenceOf } from "./presence";

async function findWhoIsIn({ db, now, today, store, figures }: Pricing): Promise<StoreStatus> {
  const storeId = store.id;
  const around = [plusDays(today, -2), plusDays(today, 1)] as const;
  const weeks = [mondayOf(around[0]), plusDays(mondayOf(around[1]), 6)] as const;
  const staff = await findStaff(db, { storeId });
  const terms = await findTermsInForce(db, { storeId });
  const shifts = groupByEmployee(
    await db
      .select()
      .from(publishedShifts)
      .where(and(eq(publishedShifts.storeId, storeId), between(publishedShifts.date, ...weeks))),
  );
  const marks = groupByEmployee(
    await db
      .select()
      .from(dayMarks)
      .where(and(eq(dayMarks.storeId, storeId), between(dayMarks.date, ...around))),
  );
  const records = groupByEmployee(
    await db
      .select()
      .from(attendance)
      .where(
        and(
          eq(attendance.storeId, storeId),
          between(attendance.workDate, ...around),
          isNull(attendance.voidedAt),
        ),
      )
      .orderBy(attendance.inAt),
  );

  const people = staff.flatMap(({ id, name, userId, endDate }) => {
    const plan = { shifts: shifts.get(id) ?? [], contracts: terms.get(id) ?? [], endDate };
    const markedDates = (marks.get(id) ?? []).map(({ date }) => date);
    const isHoliday = (date: IsoDate): boolean =>
      isPaidHoliday({ figures, bands: store.bands, contracts: plan.contracts }, date);
    const presence = presenceOf(
      { plan, markedDates, isHoliday, records: records.get(id) ?? [] },
      now,
    );
    // Leavers and the invited appear only when they have work today.
    const isOnStaff = userId !== null && !hasLeft({ endDate }, today);
    return isOnStaff || presence.group !== "off" ? [{ employeeId: id, name, ...presence }] : [];
  });
  const inGroup = (wanted: TodayGroup): typeof people =>
    people.filter(({ group }) => group === wanted);
  return {
    date: today,
    staffCount: staff.filter((employee) => !hasLeft(employee, today)).length,
    clockedIn: inGroup("clockedIn"),
    late: people.filter(({ lateMin }) => lateMin > 0),
    notYetIn: inGroup("notYetIn"),
    off: inGroup("off"),
    finished: inGroup("finished"),
  };
}

export const statusRoutes = [
  route(getStatus, async (context) => {
    const { db, store, role, today } = context;
    const whoIsIn = await findWhoIsIn(await withFigures(context));
    if (role !== "owner") return whoIsIn;
    const pending = and(eq(corrections.storeId, store.id), eq(corrections.status, "pending"));
    return {
      ...whoIsIn,
      pendingCorrections: await db.$count(corrections, pending),
      labourCost: await findLabourCost(context, monthOf(today)),
    };
  }),
];
