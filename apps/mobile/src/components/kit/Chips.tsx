import type { ReactNode } from "react";
import { View } from "react-native";

import { corner, size, space, themedStyles } from "@/theme";

import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  /** An array makes the chips a multiple choice. */
  value: Value | readonly Value[] | undefined;
  /** Receives the chip that was tapped. */
  onChange: (value: Value) => void;
  /** Shares one row equally between short labels, such as the seven weekdays. */
  oneRow?: boolean;
}

export function Chips<Value extends string | number | boolean | null>({
  label,
  choices,
  value,
  onChange,
  oneRow,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  return (
    <View
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={label}
      style={oneRow ? styles.row : styles.group}
    >
      {choices.map((choice) => {
        const isChosen = isMultiple ? value.includes(choice.value) : value === choice.value;
        return (
          <Tappable
            key={String(choice.value)}
            role={isMultiple ? "checkbox" : "radio"}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.touchArea, oneRow && styles.share]}
          >
            <View style={[styles.chip, oneRow && styles.narrowChip, isChosen && styles.chosen]}>
              <Text variant="label" align="center" colour={isChosen ? "onBrand" : "ink"}>
                {choice.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const HALF_GAP = space.xs / 2;

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  touchArea: {
    minWidth: size.touch,
    minHeight: size.touch,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: space.xxs,
    borderRadius: corner.large,
  },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.inputLine,
    backgroundColor: palette.card,
  },
  row: { flexDirection: "row", marginHorizontal: -HALF_GAP },
  // The gaps lie inside the touch areas, which would otherwise be too narrow on a small phone.
  share: { flex: 1, minWidth: 0, paddingHorizontal: HALF_GAP },
  narrowChip: { paddingHorizontal: 0 },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
}));
