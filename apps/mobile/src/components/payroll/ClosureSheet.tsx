import { markShopClosed } from "@staff-payroll/api/payroll";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateEntry, FormSheet, Text, useSchemaForm } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useWrite } from "@/hooks/useWrite";

const DAY = markShopClosed.body.pick({ date: true });

export function ClosureSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { send } = useWrite(markShopClosed);
  const title = t("payroll.closure.title");
  const form = useSchemaForm({
    schema: DAY,
    initial: { date: "" },
    save: ({ date }) => send({ body: { date } }, { label: `${title} · ${format.date(date)}` }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={title} form={form} action={t("payroll.closure.action")} onClose={onClose}>
      <Text variant="note" colour="muted">
        {t("payroll.closure.explanation")}
      </Text>
      <DateEntry control={form.control} name="date" label={t("payroll.closure.date")} />
    </FormSheet>
  );
}
