import { type ScheduledPerson, shiftInput } from "@staff-payroll/api/shifts";
import type { IsoDate } from "@staff-payroll/labour-law/calendar";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  ChipsEntry,
  Columns,
  DateEntry,
  FormSheet,
  NumberEntry,
  TimeEntry,
  useConfirm,
  useSchemaForm,
} from "@/components/kit";

import { type ShownShift, useShiftWrites } from "./useShiftEdits";

export interface Cell {
  employeeId: string;
  date: IsoDate;
}

interface Props {
  /** A shift to edit, or the cell to add one to. */
  subject: ShownShift | Cell;
  people: readonly ScheduledPerson[];
  onClose: () => void;
}

export function ShiftSheet({ subject, people, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { save, remove } = useShiftWrites();
  const [refusal, setRefusal] = useState<string>();
  const { employeeId, date } = subject;
  const shift = "id" in subject ? subject : undefined;
  const [id] = useState(() => shift?.id ?? randomUUID());
  const contractDays = people.find((person) => person.id === employeeId)?.contractDays;
  const {
    start = "",
    end = "",
    breakMin = 0,
  } = shift ?? contractDays?.find((day) => day.date === date) ?? {};
  const form = useSchemaForm({
    schema: shiftInput,
    initial: { id, employeeId, date, start, end, breakMin: String(breakMin) },
    record: shift,
    save: (typed, seen) => save(typed, seen?.version),
    onSaved: onClose,
  });
  const { control } = form;

  async function askToRemove(unwanted: ShownShift): Promise<void> {
    const question = { title: t("schedule.remove"), body: t("schedule.removeBody") };
    if (!(await confirm({ ...question, action: t("common.delete"), destructive: true }))) return;
    const outcome = await remove(unwanted);
    if (outcome.status === "refused") setRefusal(outcome.error.message);
    else onClose();
  }

  return (
    <FormSheet
      title={t(shift ? "schedule.edit" : "schedule.add")}
      form={form}
      action={t("common.save")}
      onClose={onClose}
      footer={
        shift && (
          <>
            {refusal && <Banner tone="red" message={refusal} />}
            <Button
              variant="danger"
              label={t("schedule.remove")}
              onPress={() => askToRemove(shift)}
            />
          </>
        )
      }
    >
      <DateEntry control={control} name="date" label={t("schedule.date")} />
      <Columns>
        <TimeEntry control={control} name="start" label={t("schedule.start")} />
        <TimeEntry control={control} name="end" label={t("schedule.end")} />
      </Columns>
      <NumberEntry control={control} name="breakMin" label={t("schedule.breakMin")} />
      <ChipsEntry
        control={control}
        name="employeeId"
        label={t("schedule.person")}
        choices={people.map((person) => ({ value: person.id, label: person.name }))}
      />
    </FormSheet>
  );
}
