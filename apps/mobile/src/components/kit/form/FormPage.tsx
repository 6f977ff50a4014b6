import { type ReactNode, use } from "react";

import { Page, type PageProps } from "../page/Page";
import { ShellSlotsContext } from "../page/shell-slots";
import { SubmitBar, type SubmitProps } from "./SubmitBar";
import { useLeaveGuard } from "./useLeaveGuard";

/** A page with its main button fixed at the foot. It asks before typed input is lost. */
export function FormPage({
  form,
  action,
  dimmed,
  footer,
  children,
  ...page
}: PageProps & SubmitProps): ReactNode {
  const { FormStatus } = use(ShellSlotsContext);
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
    >
      {FormStatus && <FormStatus form={form} />}
      {children}
    </Page>
  );
}
