import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { type Action, Icon, type IconName, Row, Tappable, Text } from "@/components/kit";
import { FLOATING_SHADOW, space, themedStyles, usePalette } from "@/theme";

interface Props extends Action {
  icon: IconName;
  /** One line on whether a press will work. */
  hint: string;
  busy: boolean;
  /** Looks disabled but still takes a tap, so that the tap can explain why. */
  dimmed: boolean;
}

const HEIGHT = 96;

/** Large enough to hit at the door with one hand, and round so as not to read as a card. */
export function BigButton({ label, icon, hint, busy, dimmed, onPress }: Props): ReactNode {
  const styles = useStyles();
  const ink = dimmed ? "muted" : "onBrand";
  const spinner = usePalette()[ink];
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.button, dimmed && styles.dimmed]}
    >
      <Row>
        {busy ? (
          <ActivityIndicator aria-hidden size={28} color={spinner} />
        ) : (
          <Icon name={icon} size={28} colour={ink} />
        )}
        <Text variant="headline" colour={ink}>
          {label}
        </Text>
      </Row>
      <Text variant="note" colour={ink} align="center">
        {hint}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    padding: space.margin,
    borderRadius: HEIGHT / 2,
    boxShadow: FLOATING_SHADOW,
    borderWidth: 1,
    borderColor: palette.brand,
    backgroundColor: palette.brand,
  },
  dimmed: { boxShadow: "none", borderColor: palette.line, backgroundColor: palette.sunken },
}));
