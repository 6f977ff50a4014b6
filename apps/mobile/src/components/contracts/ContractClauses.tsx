import type { Clause, ContractText } from "@staff-payroll/api/contracts";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/kit";
import { corner, space, themedStyles } from "@/theme";

/** Weekday, start, end (which may be the next day's), break (which may have a start) and hours. */
const COLUMN_SHARES = [6, 8, 10, 13, 10];

function HoursTable({ head, rows }: NonNullable<Clause["table"]>): ReactNode {
  const styles = useStyles();
  return (
    <View role="table" style={styles.table}>
      {[head, ...rows].map((cells, row) => (
        <View key={row} role="row" style={styles.row}>
          {cells.map((cell, column) => (
            <Text
              key={column}
              role={row === 0 ? "columnheader" : "cell"}
              variant={row === 0 ? "caption" : "note"}
              colour={row === 0 ? "muted" : "ink"}
              style={{ flex: COLUMN_SHARES[column] }}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ContractClauses({ text }: { text: ContractText }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.clauses}>
      <Text>{text.preamble}</Text>
      {text.clauses.map(({ title, table, paragraphs }, place) => (
        <View key={title} style={styles.clause}>
          <Text variant="heading" colour="brand" level={3}>
            {place + 1}. {title}
          </Text>
          {table && <HoursTable {...table} />}
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  clauses: { gap: space.lg },
  clause: { gap: space.xs },
  table: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: corner.strip,
    backgroundColor: palette.inset,
  },
  row: { flexDirection: "row", gap: space.xs },
}));
