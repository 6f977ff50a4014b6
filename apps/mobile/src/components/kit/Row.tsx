import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "@/theme";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = "sm", spread, wrap, style, ...rest }: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[styles.row, { gap: space[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
