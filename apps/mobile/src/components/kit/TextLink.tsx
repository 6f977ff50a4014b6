import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { size } from "@/theme";

import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** A small action that takes one line of height, with a full touch area around it. */
export function TextLink({
  label,
  onPress,
  role = "button",
}: Action & { role?: "button" | "link" }): ReactNode {
  return (
    <Tappable role={role} onPress={onPress} style={styles.link}>
      <Text variant="label" colour="brand" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: "100%",
    marginVertical: -12,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
  label: { flexShrink: 1 },
});
