import type { ReactNode } from "react";

import { Banner } from "../Banner";
import { Button } from "../Button";
import type { Submittable } from "./useSchemaForm";

export interface SubmitProps {
  form: Submittable;
  /** The main button's label. */
  action: string;
  /** Makes the main button look disabled. A tap still submits, so that the form can say why. */
  dimmed?: boolean;
}

export function SubmitBar({ form, action, dimmed }: SubmitProps): ReactNode {
  return (
    <>
      {form.problem && (
        <Banner tone="red" message={form.problem.message} topic={form.problem.topic} />
      )}
      <Button label={action} busy={form.isSaving} dimmed={dimmed} onPress={form.submit} />
    </>
  );
}
