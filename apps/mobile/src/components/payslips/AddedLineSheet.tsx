import { won } from "@staff-payroll/api/fields";
import { addedLine } from "@staff-payroll/api/payslips";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  Banner,
  Button,
  ChipsEntry,
  FormSheet,
  MoneyEntry,
  TextEntry,
  useSchemaForm,
} from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";

import { type DraftSheetProps, useDraftChange } from "./useDraftChange";

// The sign is a choice, since a phone's number pad has no minus key.
const SIGNED_LINE = addedLine.extend({ amount: won(1), sign: z.literal([1, -1]) });

/** Edits the added line at `place`, or adds one when that is past the last. */
export function AddedLineSheet({
  payslip,
  place,
  onClose,
}: DraftSheetProps & { place: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // `place` counts in the list as it was opened, so a removal rests on that version.
  const [opened] = useState(payslip);
  const line = opened.adjustments.at(place) && payslip.adjustments.at(place);
  const change = useDraftChange(payslip);
  const [problem, setProblem] = useState<string>();
  const form = useSchemaForm({
    schema: SIGNED_LINE,
    initial: {
      label: line?.label ?? "",
      amount: line ? format.number(Math.abs(line.amount)) : "",
      sign: line && line.amount < 0 ? -1 : 1,
    },
    record: payslip,
    save: ({ label, amount, sign }, seen) => {
      const adjustments = [...seen.adjustments];
      adjustments[line ? place : adjustments.length] = { label, amount: sign * amount };
      return change({ adjustments }, seen);
    },
    onSaved: onClose,
  });

  async function remove(): Promise<void> {
    const adjustments = opened.adjustments.filter((_, at) => at !== place);
    const outcome = await change({ adjustments }, opened);
    if (outcome.status === "refused") setProblem(outcome.error.message);
    else onClose();
  }

  return (
    <FormSheet
      title={t(line ? "payslips.lines.edit" : "payslips.lines.add")}
      form={form}
      action={t("common.save")}
      onClose={onClose}
    >
      <TextEntry control={form.control} name="label" label={t("payslips.lines.label")} />
      <ChipsEntry
        control={form.control}
        name="sign"
        label={t("payslips.lines.direction")}
        choices={[
          { value: 1, label: t("payslips.lines.plus") },
          { value: -1, label: t("payslips.lines.minus") },
        ]}
      />
      <MoneyEntry control={form.control} name="amount" label={t("payslips.lines.amount")} />
      {problem ? <Banner tone="red" message={problem} /> : null}
      {line && <Button variant="danger" label={t("payslips.lines.remove")} onPress={remove} />}
    </FormSheet>
  );
}
