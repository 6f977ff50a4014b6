import { type Payslip, updatePayslip } from "@staff-payroll/api/payslips";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useWrite, type Write } from "@/hooks/useWrite";

export interface DraftSheetProps {
  payslip: Payslip;
  onClose: () => void;
}

type Change = z.output<typeof updatePayslip.body>;

export function useDraftChange(
  payslip: Payslip,
): (body: Change, seen?: Payslip) => ReturnType<Write<typeof updatePayslip>["send"]> {
  const { t } = useTranslation();
  const { send } = useWrite(updatePayslip);
  const label = `${t("payslips.one")} ${t("common.edit")}: ${payslip.employeeName}`;
  return (body, basedOn = payslip) =>
    send({ params: { id: payslip.id }, body }, { basedOn, label });
}
