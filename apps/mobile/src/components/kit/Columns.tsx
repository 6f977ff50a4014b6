import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { space } from "@/theme";

/** Two equal columns for tiles, fields or buttons. They wrap, and large text stacks them. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = { minWidth: 120 * fontScale, flexBasis: "40%" } as const;
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, width]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: space.gap },
  column: { flexGrow: 1 },
});
