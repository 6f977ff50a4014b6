import { getLeaving } from "@staff-payroll/api/payslips";
import { archiveEmployee, type Employee } from "@staff-payroll/api/staff";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FindingBanners } from "@/components/guide/FindingBanners";
import {
  Banner,
  Button,
  goBack,
  LinkRow,
  Loaded,
  RowGroup,
  Section,
  useConfirm,
} from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";
import { useWrite } from "@/hooks/useWrite";

import { EndDateSheet } from "./EndDateSheet";

function FinalPay({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded read={useRead(getLeaving, { params: { id } })} cards={1}>
      {({ warnings, payslipId }) => (
        <>
          <FindingBanners findings={warnings} />
          {payslipId ? (
            <Button
              variant="outline"
              label={t("staff.leaving.lastPayslip")}
              onPress={() => router.push(`/payslips/${payslipId}`)}
            />
          ) : null}
        </>
      )}
    </Loaded>
  );
}

export function Leaving({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { send, isSending, refusal } = useWrite(archiveEmployee);
  const [isChoosing, setChoosing] = useState(false);
  const { id, name, endDate, status, archived } = employee;

  async function archive(): Promise<void> {
    const action = t("staff.archive.action");
    const agreed = await confirm({
      title: t("staff.archive.question", { name }),
      body: t("staff.archive.explanation"),
      action,
      destructive: true,
    });
    if (!agreed) return;
    const outcome = await send(
      { params: { id } },
      { basedOn: employee, label: `${action}: ${name}` },
    );
    if (outcome.status !== "refused") goBack();
  }

  return (
    <Section title={t("staff.leaving.title")}>
      <RowGroup>
        <LinkRow
          icon="exit-outline"
          title={t("staff.leaving.date")}
          subtitle={endDate ? format.date(endDate, "full") : t("staff.leaving.unset")}
          onPress={() => setChoosing(true)}
        />
        {status === "ended" && (
          <LinkRow
            icon="person-add-outline"
            title={t("staff.rehire")}
            onPress={() => router.push(`/employees/rehire?id=${id}`)}
          />
        )}
      </RowGroup>
      {endDate ? <FinalPay id={id} /> : null}
      {refusal && <Banner tone="red" message={refusal.message} />}
      {!archived && (
        <Button
          variant="danger"
          label={t("staff.archive.action")}
          disabled={!endDate}
          busy={isSending}
          onPress={archive}
        />
      )}
      {isChoosing && <EndDateSheet employee={employee} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
