import { useTranslation } from "react-i18next";

import { useConfirm } from "../overlay/useConfirm";
import type { Submittable } from "./useSchemaForm";

/** Runs `leave` at once if nothing would be lost, and otherwise only if the person agrees. */
export function useDiscardQuestion(form: Submittable): (leave: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (leave) => {
    if (!form.hasUnsavedInput()) return leave();
    void confirm({
      title: t("common.form.discardTitle"),
      body: t("common.form.discardBody"),
      action: t("common.form.discard"),
      cancel: t("common.form.keepEditing"),
      destructive: true,
    }).then((agreed) => agreed && leave());
  };
}
