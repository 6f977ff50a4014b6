import {
  deleteShift,
  saveShifts,
  type Shift,
  type ShiftInput,
  shiftInput,
} from "@staff-payroll/api/shifts";
import { useTranslation } from "react-i18next";

import type { WriteOutcome } from "@/application/write-queue";
import type { WriteOptions } from "@/application/writer";
import { useFormat } from "@/hooks/useFormat";
import { useWaitingWrites } from "@/hooks/useQueue";
import { useWrite } from "@/hooks/useWrite";

export type ShownShift = ShiftInput & {
  standing: "published" | "unpublished" | "waiting";
  version?: number;
};

/** The saved shifts with this phone's unsent edits laid over them, earliest first. */
export function useShownShifts(saved: readonly Shift[] = []): ShownShift[] {
  const edits = useWaitingWrites(saveShifts).flatMap(({ request }) => request.body.shifts);
  const deletions = useWaitingWrites(deleteShift);
  const shown = new Map<string, ShownShift>();
  for (const shift of saved) {
    shown.set(shift.id, {
      ...shift,
      standing: shift.state === "published" ? "published" : "unpublished",
    });
  }
  for (const edit of edits) {
    const { data } = shiftInput.safeParse(edit);
    if (data) shown.set(data.id, { ...shown.get(data.id), ...data, standing: "waiting" });
  }
  for (const { request } of deletions) shown.delete(request.params.id);
  return [...shown.values()].sort((one, other) => one.start.localeCompare(other.start));
}

interface ShiftWrites {
  /** `version` is that of the shift as it was read, if it has been saved before. */
  save: (shift: ShiftInput, version?: number) => Promise<WriteOutcome<unknown>>;
  remove: (shift: ShownShift) => Promise<WriteOutcome<unknown>>;
}

/** One shift a write, so that a conflict over one shift loses no other edit. */
export function useShiftWrites(): ShiftWrites {
  const { t } = useTranslation();
  const format = useFormat();
  const saving = useWrite(saveShifts);
  const deleting = useWrite(deleteShift);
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
      saving.send(
        { body: { shifts: [shiftInput.parse(shift)] } },
        options(t("schedule.edit"), shift, version),
      ),
    remove: (shift) =>
      deleting.send(
        { params: { id: shift.id } },
        options(t("schedule.remove"), shift, shift.version),
      ),
  };
}
