import { type Contract, withdrawContract } from "@staff-payroll/api/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, goBack, useConfirm } from "@/components/kit";
import { useWaitingWrites } from "@/hooks/useQueue";
import { useWrite } from "@/hooks/useWrite";

export function WithdrawButton({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { send, isSending, refusal } = useWrite(withdrawContract);
  const { id, status } = contract;
  const isWaiting = useWaitingWrites(withdrawContract).some(
    ({ request }) => request.params.id === id,
  );
  const label = t("contracts.withdraw.action");

  async function withdraw(): Promise<void> {
    const body = t(status === "sent" ? "contracts.withdraw.sent" : "contracts.withdraw.draft");
    const agreed = await confirm({
      title: t("contracts.withdraw.question"),
      body,
      action: label,
      destructive: true,
    });
    if (!agreed) return;
    const outcome = await send({ params: { id } }, { basedOn: contract, label });
    if (outcome.status !== "refused") goBack();
  }

  return (
    <>
      {refusal && <Banner tone="red" message={refusal.message} />}
      <Button
        variant="danger"
        label={label}
        busy={isSending}
        disabled={isWaiting}
        onPress={withdraw}
      />
    </>
  );
}
