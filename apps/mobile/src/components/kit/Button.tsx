import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { type ColourName, corner, size, space, themedStyles, usePalette } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Variant = "solid" | "outline" | "danger" | "plain";

/** What a banner, card or row offers to do. */
export interface Action {
  label: string;
  onPress: () => unknown;
}

interface Props extends Action {
  /** Solid is for a screen's one main action. */
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Looks disabled but still takes a tap, so that the tap can explain why. */
  dimmed?: boolean;
  /** For screen readers, where the label alone does not say which record is meant. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const INK: Record<Variant, ColourName> = {
  solid: "onBrand",
  outline: "brand",
  danger: "red",
  plain: "brand",
};

export function Button({
  label,
  variant = "solid",
  icon,
  busy = false,
  disabled = false,
  dimmed = false,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isGrey = disabled || dimmed;
  const ink = isGrey ? "muted" : INK[variant];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], isGrey && variant !== "plain" && styles.grey, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} colour={ink} />
      )}
      <Text variant="heading" colour={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: "transparent",
  },
  solid: { backgroundColor: palette.brand },
  outline: { backgroundColor: palette.card, borderColor: palette.inputLine },
  danger: { backgroundColor: palette.wash.red },
  plain: { minHeight: size.touch },
  grey: { backgroundColor: palette.sunken, borderColor: palette.line },
  label: { flexShrink: 1 },
}));
