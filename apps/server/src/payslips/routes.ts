import {
  getLeaving,
  getPayslip,
  getPayslipDocument,
  listPayslips,
} from "@staff-payroll/api/payslips";
import { monthOf, plusMonths } from "@staff-payroll/labour-law/calendar";
import { checkLeaving } from "@staff-payroll/labour-law/checks";
import { eq, inArray } from "drizzle-orm";

import { payslips } from "../database/tables/payslips";
import { findingReply } from "../http/replies";
import { route } from "../http/route";
import { findWorkHistories } from "../payroll/work-history";
import { findEmployee } from "../staff/employee";
import { isPremature, openDrafts } from "./drafts";
import { payslipLifecycleRoutes } from "./lifecycle";
import { openPayslip } from "./open-payslip";
import { payslipHtml } from "./PayslipSheet";
import { findPayslips } from "./queries";
import { payslipReply, summaryOf, visibleTo } from "./reply";

export const payslipRoutes = [
  route(listPayslips, async (context) => {
    const { db, today, store, role, employeeIds, query } = context;
    const { employeeId } = query;
    if (role === "owner") {
      const scope = { storeId: store.id, employeeId };
      const [lastMonth, thisMonth] = [plusMonths(monthOf(today), -1), monthOf(today)];
      const histories = await findWorkHistories(context, scope, lastMonth, thisMonth);
      await openDrafts(context, scope, lastMonth, histories);
      await openDrafts(context, scope, thisMonth, histories);
    }
    const heads = await findPayslips(
      db,
      eq(payslips.storeId, store.id),
      employeeId ? eq(payslips.employeeId, employeeId) : undefined,
      role === "owner" ? undefined : inArray(payslips.employeeId, employeeIds),
      visibleTo(context),
    );
    return heads.filter((head) => !isPremature(head, today)).map(summaryOf);
  }),

  route(getPayslip, (context) => payslipReply(context, context.params.id)),

  route(getPayslipDocument, async (context) => {
    const { language, params } = context;
    const { head, statement, document } = await openPayslip(context, params.id);
    return document?.[language] ?? payslipHtml(head, statement[language], language);
  }),

  route(getLeaving, async (context) => {
    const { id, storeId, endDate } = await findEmployee(context.db, context.params.id);
    if (!endDate) return { warnings: [], payslipId: null };
    const scope = { storeId, employeeId: id };
    const histories = await findWorkHistories(context, scope, monthOf(endDate));
    const latest = await openDrafts(context, scope, monthOf(endDate), histories);
    const terms = histories.flatMap((history) => history.terms);
    return {
      warnings: checkLeaving(terms, endDate).map((found) => findingReply(found, context.language)),
      payslipId: latest.get(id)?.id ?? null,
    };
  }),

  ...payslipLifecycleRoutes,
];
