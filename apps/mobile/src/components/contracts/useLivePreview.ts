import { type ContractPreview, previewContract } from "@staff-payroll/api/contracts";
import { useEffect, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { type Read, useRead } from "@/hooks/useRead";
import { type ContractInput, draftOf } from "@/schemas/contract-form";

const TYPING_PAUSE_MS = 300;

/** The server's reading of the terms as typed. Null while they are incomplete. */
export function useLivePreview(
  { getValues, subscribe }: Pick<UseFormReturn<ContractInput>, "getValues" | "subscribe">,
  employeeId: string,
): Read<ContractPreview> | null {
  const [draft, setDraft] = useState(() => draftOf(getValues()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer);
        timer = setTimeout(() => setDraft(draftOf(getValues())), TYPING_PAUSE_MS);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [getValues, subscribe]);

  const body = { ...draft, employeeId };
  const enabled = previewContract.body.safeParse(body).success;
  const read = useRead(previewContract, { body }, { enabled, keepPrevious: true });
  return enabled ? read : null;
}
