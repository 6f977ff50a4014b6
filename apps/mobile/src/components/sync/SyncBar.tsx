import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Tappable, Text } from "@/components/kit";
import { useOnline } from "@/hooks/useOnline";
import { useQueue } from "@/hooks/useQueue";
import { useSession } from "@/hooks/useSession";
import { corner, size, space, themedStyles } from "@/theme";

import { RefusedWrite } from "./RefusedWrite";
import { WaitingSheet } from "./WaitingSheet";

/** Under every header: whether the server is out of reach, what waits, and what it refused. */
export function SyncBar(): ReactNode {
  const styles = useStyles();
  const isOnline = useOnline();
  const { waiting, refused, pausedBy } = useQueue();
  // A write that is simply on its way is no news.
  const isHeld = !isOnline || (pausedBy !== null && waiting.length > 0);
  const [firstRefused, ...moreRefused] = refused;
  if (!isHeld && !firstRefused) return null;

  return (
    <View style={styles.bar}>
      {isHeld && <HeldStrip isOnline={isOnline} count={waiting.length} />}
      {firstRefused && <RefusedWrite write={firstRefused} more={moreRefused.length} />}
    </View>
  );
}

function HeldStrip({ isOnline, count }: { isOnline: boolean; count: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSignedIn = useSession().status === "signedIn";
  const [isListOpen, setIsListOpen] = useState(false);
  const words = (
    <>
      <Icon name={isOnline ? "time" : "cloud-offline"} size={18} colour="amber" />
      <Text variant="label" style={styles.state}>
        {t(isOnline ? "sync.delayed" : "sync.offline")}
      </Text>
      {isSignedIn && (
        <Text variant="note" align="right" style={styles.detail}>
          {count > 0 ? t("sync.waiting", { count }) : t("sync.showingSaved")}
        </Text>
      )}
    </>
  );

  return (
    <View role="status" testID="sync-bar">
      {count > 0 ? (
        <Tappable onPress={() => setIsListOpen(true)} style={[styles.strip, styles.button]}>
          {words}
          <Icon name="chevron-forward" size={14} colour="ink" />
        </Tappable>
      ) : (
        <View style={styles.strip}>{words}</View>
      )}
      {isListOpen && count > 0 && <WaitingSheet onClose={() => setIsListOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    gap: space.xs,
    paddingHorizontal: space.margin,
    paddingTop: space.sm,
    paddingBottom: space.xxs,
  },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: space.gap,
    paddingVertical: 8,
    borderRadius: corner.strip,
    backgroundColor: palette.wash.amber,
  },
  button: { minHeight: size.touch },
  state: { flexShrink: 1 },
  detail: { flexGrow: 1, flexShrink: 1 },
}));
