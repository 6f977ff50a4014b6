import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Text } from "@/components/kit";
import { corner, space } from "@/theme";

import icon from "../../../assets/icon.png";

export function BrandMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <Image aria-hidden source={icon} style={styles.icon} />
      <Text variant="headline" align="center">
        {t("common.appName")}
      </Text>
      <Text colour="muted" align="center">
        {t("account.signIn.pitch")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", gap: space.xxs, paddingVertical: space.lg },
  icon: { width: 72, height: 72, marginBottom: space.sm, borderRadius: corner.large },
});
