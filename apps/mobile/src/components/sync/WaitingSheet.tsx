import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, RecordCard, Sheet, Text, useConfirm } from "@/components/kit";
import { useOnline } from "@/hooks/useOnline";
import { useQueue } from "@/hooks/useQueue";

import { useWriteName } from "./useWriteName";
import { WaitingBadge } from "./WaitingBadge";

export function WaitingSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useOnline();
  const nameOf = useWriteName();
  const { waiting, pausedBy, retry, dismiss } = useQueue();
  // A write that the server fails on every time would otherwise hold up the rest for ever.
  const failure = pausedBy && pausedBy.status >= 500 ? pausedBy : null;

  async function discard(key: string): Promise<void> {
    const agreed = await confirm({
      title: t("sync.discardTitle"),
      body: t("sync.discardBody"),
      action: t("common.form.discard"),
      destructive: true,
    });
    if (agreed) dismiss(key);
  }

  return (
    <Sheet
      title={t("sync.title")}
      onClose={onClose}
      footer={isOnline && <Button variant="outline" label={t("sync.sendNow")} onPress={retry} />}
    >
      <Text colour="muted">{t("sync.explanation")}</Text>
      {waiting.map((write, place) => (
        <RecordCard key={write.key} title={nameOf(write)} badge={<WaitingBadge />}>
          {place === 0 && failure && (
            <Banner
              tone="amber"
              message={failure.message}
              action={{ label: t("sync.discard"), onPress: () => discard(write.key) }}
            />
          )}
        </RecordCard>
      ))}
    </Sheet>
  );
}
