import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Caption, IconButton, IconSquare, Rise, Tappable } from "@/components/kit";
import type { PushMessage } from "@/domain/push-gateway";
import { corner, FLOATING_SHADOW, size, space, themedStyles } from "@/theme";

import { SUBJECTS } from "./subjects";

interface Props {
  message: PushMessage;
  onPress: () => unknown;
  onClose: () => void;
}

export function NoticeToast({ message, onPress, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { title, body, target } = message;
  return (
    <View role="status" testID="notice-toast" style={[styles.place, { top }]}>
      <Rise style={styles.toast}>
        <Tappable onPress={onPress} style={styles.words}>
          <IconSquare
            icon={target ? SUBJECTS[target.subject].icon : "notifications-outline"}
            size={36}
          />
          <Caption title={title} subtitle={body} />
        </Tappable>
        <IconButton icon="close" colour="muted" label={t("common.close")} onPress={onClose} />
      </Rise>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: "absolute",
    alignSelf: "center",
    width: "100%",
    maxWidth: size.column,
    padding: space.xs,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.inputLine,
    backgroundColor: palette.card,
    boxShadow: FLOATING_SHADOW,
  },
  words: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.gap,
    paddingRight: 0,
  },
}));
