import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { size, space } from "@/theme";

import { Caption, type CaptionProps } from "./Caption";
import { Icon, type IconName } from "./Icon";
import { IconSquare } from "./IconSquare";
import { Tappable } from "./Tappable";

interface Props extends CaptionProps {
  icon?: IconName;
  /** A badge or an amount, before the chevron. */
  trailing?: ReactNode;
  onPress: () => unknown;
}

/** One line of a menu, inside a `RowGroup`. */
export function LinkRow({ icon, trailing, onPress, ...caption }: Props): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {icon && <IconSquare icon={icon} />}
      <Caption {...caption} />
      {trailing}
      <Icon name="chevron-forward" size={18} colour="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
  },
});
