import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";
import { MessageCard } from "./MessageCard";
import { Placeholder } from "./Placeholder";

/** What the kit needs of a `useRead` result. */
export interface Readable<Data = unknown> {
  data: Data | undefined;
  error?: { message: string } | null;
  isSlow: boolean;
  isFetching?: boolean;
  isRefreshing: boolean;
  refresh: () => unknown;
}

interface Props<Data> {
  read: Readable<Data>;
  /** How many cards stand in while it loads. */
  cards?: number;
  children: (data: Data) => ReactNode;
}

/** A read's data, or why there is none yet. Data already held stays up while it refreshes. */
export function Loaded<Data>({ read, cards, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (read.data !== undefined) return children(read.data);

  const retry = { label: t("common.retry"), onPress: read.refresh };
  if (read.error) {
    return (
      <MessageCard
        isError
        icon="alert-circle-outline"
        title={t("common.loadFailed")}
        body={read.error.message}
        action={retry}
      />
    );
  }
  return (
    <>
      {read.isSlow && <Banner tone="amber" icon="time" message={t("common.slow")} action={retry} />}
      <Placeholder cards={cards} />
    </>
  );
}
