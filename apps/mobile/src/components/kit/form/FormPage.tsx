import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect } from "react";
import { Platform } from "react-native";

import { Page, type PageProps } from "../page/Page";
import { SubmitBar, type SubmitProps } from "./SubmitBar";
import { useDiscardQuestion } from "./useDiscardQuestion";

/** A page with its main button fixed at the foot. It asks before typed input is lost. */
export function FormPage({
  form,
  action,
  dimmed,
  footer,
  ...page
}: PageProps & SubmitProps): ReactNode {
  const navigation = useNavigation();
  const askThen = useDiscardQuestion(form);
  usePreventRemove(form.isDirty, ({ data }) => askThen(() => navigation.dispatch(data.action)));

  useEffect(() => {
    if (Platform.OS !== "web" || !form.isDirty) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [form.isDirty]);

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
