import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MessageCard } from "@/components/kit";
import { space } from "@/theme";

import { Appearance } from "./Appearance";

export function CrashNotice({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Appearance>
      <View style={styles.centre}>
        <MessageCard
          isError
          icon="alert-circle-outline"
          title={t("common.loadFailed")}
          body={t("common.crashed")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      </View>
    </Appearance>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: "center", padding: space.xl },
});
