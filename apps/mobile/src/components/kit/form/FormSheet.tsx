import type { ReactNode } from "react";

import { Sheet, type SheetProps } from "../overlay/Sheet";
import { SubmitBar, type SubmitProps } from "./SubmitBar";
import { useDiscardQuestion } from "./useDiscardQuestion";

/** `FormPage` for a few fields, as a sheet. */
export function FormSheet({
  form,
  action,
  dimmed,
  footer,
  onClose,
  ...sheet
}: SheetProps & SubmitProps): ReactNode {
  const askThen = useDiscardQuestion(form);
  return (
    <Sheet
      {...sheet}
      onClose={() => askThen(onClose)}
      footer={
        <>
          <SubmitBar form={form} action={action} dimmed={dimmed} />
          {footer}
        </>
      }
    />
  );
}
