import type { ReactNode } from "react";
import { View } from "react-native";

import { corner, size, themedStyles } from "@/theme";

import type { Choice } from "../Chips";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

interface Props<Value> {
  label: string;
  columns: number;
  /** Cells left blank before the first, as in a calendar. */
  indent?: number;
  choices: readonly (Choice<Value> & { spoken?: string })[];
  chosen?: Value;
  /** Tinted, as today is. */
  marked?: Value;
  onChoose: (value: Value) => void;
}

export function ChoiceGrid<Value extends string | number>({
  label,
  columns,
  indent = 0,
  choices,
  chosen,
  marked,
  onChoose,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  // Rounded down, or a row's last cell can wrap.
  const share = Math.floor(10_000 / columns) / 100;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <View style={{ width: `${share * indent}%` }} />
      {choices.map(({ value, label: text, spoken }) => (
        <Tappable
          key={value}
          role="radio"
          aria-label={spoken}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[
            styles.cell,
            { width: `${share}%` },
            value === marked && styles.marked,
            value === chosen && styles.chosen,
          ]}
        >
          <Text
            variant="amount"
            colour={value === chosen ? "onBrand" : "ink"}
            maxFontSizeMultiplier={1.4}
          >
            {text}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    minHeight: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.input,
  },
  marked: { backgroundColor: palette.wash.brand },
  chosen: { backgroundColor: palette.brand },
}));
