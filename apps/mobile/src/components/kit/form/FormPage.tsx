import type { ReactNode } from "react";

import { Page, type PageProps } from "../page/Page";
import { SubmitBar, type SubmitProps } from "./SubmitBar";
import { useLeaveGuard } from "./useLeaveGuard";

/** A page with its main button fixed at the foot. It asks before typed input is lost. */
export function FormPage({
  form,
  action,
  dimmed,
  footer,
  ...page
}: PageProps & SubmitProps): ReactNode {
  useLeaveGuard(form);
  return (
    <Page
      {...page}
      footer={
        <>
          <SubmitBar form={form} action={action} dimmed={dimmed} />
          {footer}
        </>
      }
    />
  );
}
