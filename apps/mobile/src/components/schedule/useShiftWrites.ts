import { deleteShift, saveShifts, type ShiftInput, shiftInput } from "@staff-payroll/api/shifts";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { WriteOutcome } from "@/application/write-queue";
import type { WriteOptions } from "@/application/writer";
import { useFormat } from "@/hooks/useFormat";
import { useWrite } from "@/hooks/useWrite";

import type { ShownShift } from "./useWeekPlan";

interface ShiftWrites {
  /** `version` is that of the shift as it was read, if it has been saved before. */
  save: (shift: ShiftInput, version?: number) => Promise<WriteOutcome<unknown>>;
  remove: (shift: ShownShift) => Promise<WriteOutcome<unknown>>;
}

/** One shift a write, so that a conflict over one shift loses no other edit. */
export function useShiftWrites(): ShiftWrites {
  const { t } = useTranslation();
  const format = useFormat();
  const { send: sendSave } = useWrite(saveShifts);
  const { send: sendDeletion } = useWrite(deleteShift);
  return useMemo(() => {
    const options = (
      deed: string,
      { id, date, start, end }: ShiftInput,
      version?: number,
    ): WriteOptions => ({
      label: `${deed} · ${format.date(date)} ${start}–${end}`,
      basedOn: version === undefined ? undefined : { id, version },
    });
    return {
      save: (shift, version) =>
        sendSave(
          { body: { shifts: [shiftInput.parse(shift)] } },
          options(t("schedule.save"), shift, version),
        ),
      remove: (shift) =>
        sendDeletion(
          { params: { id: shift.id } },
          options(t("schedule.remove"), shift, shift.version),
        ),
    };
  }, [t, format, sendSave, sendDeletion]);
}
