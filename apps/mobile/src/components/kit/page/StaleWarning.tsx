import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Banner } from "../Banner";
import type { Readable } from "../Loaded";

/** Old figures stay up when a refresh fails or drags, but must not pass for current ones. */
export function StaleWarning({ read }: { read: Readable }): ReactNode {
  const { t } = useTranslation();
  if (read.data === undefined || !(read.error ?? read.isSlow)) return null;
  return (
    <View style={styles.place}>
      <Banner
        tone="amber"
        message={t(read.error ? "common.notRefreshed" : "common.slow")}
        action={{ label: t("common.retry"), onPress: read.refresh }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.margin, paddingTop: space.sm },
});
