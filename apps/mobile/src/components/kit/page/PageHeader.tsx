import { useFocusEffect } from "expo-router";
import { type ReactNode, use, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { goBack } from "./go-back";
import { ShellSlotsContext } from "./shell-slots";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the right. */
  actions?: ReactNode;
  /** For a screen outside the tabs that nothing lies behind. */
  isFirst?: boolean;
}

export function PageHeader({ title, subtitle, actions, isFirst }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { tabActions } = use(ShellSlotsContext);
  const hasBack = !tabActions && !isFirst;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === "web") document.title = title;
    }, [title]),
  );

  return (
    <View style={[styles.header, hasBack && styles.withBack]}>
      {hasBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={goBack} />}
      <View style={styles.titles}>
        <Text
          variant={hasBack ? "section" : "title"}
          level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" colour="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {tabActions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.margin,
    paddingRight: space.xxs,
  },
  withBack: { paddingLeft: 0 },
  titles: { flex: 1, paddingVertical: space.xxs },
});
