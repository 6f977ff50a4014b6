import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/kit";
import { space, themedStyles } from "@/theme";

import { useInbox } from "./useInbox";

const MOST_SHOWN = 99;

export function NoticeBell(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unseen = useInbox().unseenIds.length;
  return (
    <IconButton
      icon="notifications-outline"
      label={unseen > 0 ? t("notices.bell", { unseen }) : t("common.notices")}
      onPress={() => router.push("/notices")}
    >
      {unseen > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="badge" colour="onBrand" align="center" maxFontSizeMultiplier={1.2}>
            {unseen > MOST_SHOWN ? `${MOST_SHOWN}+` : unseen}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = themedStyles((palette) => ({
  count: {
    position: "absolute",
    top: space.xs,
    right: space.xxs,
    minWidth: 18,
    paddingHorizontal: space.xxs,
    paddingVertical: 2,
    borderRadius: 12,
    backgroundColor: palette.red,
  },
}));
