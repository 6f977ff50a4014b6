import { getContractDocument, type WholeContract } from "@staff-payroll/api/contracts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button } from "@/components/kit";
import { useReadOnDemand } from "@/hooks/useRead";
import { ports } from "@/infrastructure/wiring";

export function SharePdfButton({
  contract: { id, text, startDate },
}: {
  contract: WholeContract;
}): ReactNode {
  const { t } = useTranslation();
  const { read, isReading } = useReadOnDemand(getContractDocument);
  const [problem, setProblem] = useState<string>();

  async function share(): Promise<void> {
    setProblem(undefined);
    const answer = await read({ params: { id } });
    if (answer.status === "refused") return setProblem(answer.error.message);
    await ports.documents
      .sharePdf(answer.reply, `${text.title} ${text.worker.name} ${startDate}`)
      .catch(() => setProblem(t("contracts.pdfFailed")));
  }

  return (
    <>
      {problem ? <Banner tone="red" message={problem} /> : null}
      <Button icon="share-outline" label={t("contracts.pdf")} busy={isReading} onPress={share} />
    </>
  );
}
