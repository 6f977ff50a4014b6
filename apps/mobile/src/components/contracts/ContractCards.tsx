import { type Contract, listContracts } from "@staff-payroll/api/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Loaded, RecordCard } from "@/components/kit";
import { useRead } from "@/hooks/useRead";

import { useContractSummary } from "./useContractSummary";

function ContractCard({ contract }: { contract: Contract }): ReactNode {
  const { payType, wage, period, badge, figures } = useContractSummary(contract);
  return (
    <RecordCard
      title={`${payType} ${wage}`}
      badge={badge}
      figures={figures}
      foot={period}
      onPress={() => router.push(`/contracts/${contract.id}`)}
    />
  );
}

/** One employee's contracts, or the reader's own. */
export function ContractCards({
  employeeId,
  empty,
}: {
  employeeId?: string;
  empty: ReactNode;
}): ReactNode {
  const read = useRead(listContracts, { query: { employeeId } });
  return (
    <Loaded read={read} cards={1}>
      {(contracts) =>
        contracts.length === 0
          ? empty
          : contracts.map((contract) => <ContractCard key={contract.id} contract={contract} />)
      }
    </Loaded>
  );
}
