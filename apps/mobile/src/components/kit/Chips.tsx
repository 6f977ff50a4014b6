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
}

export function Chips<Value extends string | number | boolean | null>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  return (
    <View role={isMultiple ? "group" : "radiogroup"} aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isChosen = isMultiple ? value.includes(choice.value) : value === choice.value;
        return (
          <Tappable
            key={String(choice.value)}
            role={isMultiple ? "checkbox" : "radio"}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={styles.touchArea}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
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
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
}));
