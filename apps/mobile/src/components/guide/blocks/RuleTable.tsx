import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Card, Text } from "@/components/kit";
import { space, themedStyles } from "@/theme";

import type { BlockOf } from "./block-of";

/** Roughly, in points: Hangul is square, and other characters are a little over half as wide. */
function widthOf(text: string): number {
  return text.length * 7.5 + (text.match(/[가-힣]/g)?.length ?? 0) * 4.5;
}

/** A column starts as wide as its longest word, and shares what is left by how much it has to say. */
function columnStyle(cells: readonly string[]): ViewStyle {
  const word = Math.max(...cells.flatMap((cell) => cell.split(" ")).map(widthOf));
  const line = Math.max(...cells.map(widthOf));
  return { flexBasis: word, flexGrow: (line - word + 8) ** 0.75, flexShrink: 1, minWidth: 0 };
}

/** Cells wrap and never scroll, so nothing is hidden on a narrow phone. */
export function RuleTable({ columns, rows }: BlockOf<"table">): ReactNode {
  const styles = useStyles();
  const all = [columns, ...rows];
  const widths = columns.map((_, column) => columnStyle(all.map((row) => row[column] ?? "")));
  return (
    <Card style={styles.card}>
      <View role="table">
        {all.map((row, place) => (
          <View
            key={place}
            role="row"
            style={[styles.row, place === 0 ? styles.head : styles.ruled]}
          >
            {row.map((cell, column) => (
              <View
                key={column}
                role={place === 0 ? "columnheader" : "cell"}
                style={widths[column]}
              >
                <Text
                  variant={place === 0 || column === 0 ? "label" : "note"}
                  colour={place === 0 ? "brand" : "ink"}
                >
                  {cell}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { padding: 0, overflow: "hidden" },
  row: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  head: { backgroundColor: palette.wash.brand },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
}));
