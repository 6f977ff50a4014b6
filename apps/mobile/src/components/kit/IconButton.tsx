import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColourName, corner, size } from "@/theme";

import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface Props extends Action {
  icon: IconName;
  colour?: ColourName;
  disabled?: boolean;
  /** Drawn over the icon, such as an unread count. */
  children?: ReactNode;
}

export function IconButton({ icon, label, colour, disabled, onPress, children }: Props): ReactNode {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} colour={disabled ? "inputLine" : colour} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.input,
  },
});
