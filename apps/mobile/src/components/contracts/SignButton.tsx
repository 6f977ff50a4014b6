import { type Contract, signContract } from "@staff-payroll/api/contracts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/kit";
import { useWaitingWrites } from "@/hooks/useQueue";
import { useWrite } from "@/hooks/useWrite";

import { SignatureSheet } from "./SignatureSheet";

export function SignButton({ contract: { id } }: { contract: Pick<Contract, "id"> }): ReactNode {
  const { t } = useTranslation();
  const { send, isSending } = useWrite(signContract);
  const [signing, setSigning] = useState<{ problem?: string } | null>(null);
  const isWaiting = useWaitingWrites(signContract).some(({ request }) => request.params.id === id);

  // A sent text never changes, so there is no version to check.
  async function sign(signature: string): Promise<void> {
    const outcome = await send(
      { params: { id }, body: { signature } },
      { label: t("contracts.sign.change") },
    );
    setSigning(outcome.status === "refused" ? { problem: outcome.error.message } : null);
  }

  return (
    <>
      <Button
        label={t(isWaiting ? "contracts.sign.waiting" : "contracts.sign.open")}
        disabled={isWaiting}
        onPress={() => setSigning({})}
      />
      {signing && (
        <SignatureSheet
          explanation={t("contracts.sign.asWorker")}
          action={t("contracts.sign.agree")}
          busy={isSending}
          problem={signing.problem}
          onSign={sign}
          onClose={() => setSigning(null)}
        />
      )}
    </>
  );
}
