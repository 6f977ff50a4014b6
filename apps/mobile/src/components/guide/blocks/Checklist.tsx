import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Text } from "@/components/kit";
import { space, themedStyles } from "@/theme";

import type { BlockOf } from "./block-of";
import { NoteText } from "./Notes";

/** A timeline, with one numbered stop for each deadline. */
export function Checklist({ items }: BlockOf<"checklist">): ReactNode {
  const styles = useStyles();
  const deadlines = [...new Set(items.map(({ due }) => due))];
  return (
    <Card style={styles.card}>
      {deadlines.map((deadline, place) => {
        const isLast = place === deadlines.length - 1;
        return (
          <View key={deadline} style={styles.stop}>
            <View aria-hidden style={styles.rail}>
              <View style={styles.disc}>
                <Text variant="badge" colour="onBrand">
                  {place + 1}
                </Text>
              </View>
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.tasks, !isLast && styles.beforeNext]}>
              <Text variant="heading" colour="brand">
                {deadline}
              </Text>
              {items
                .filter(({ due }) => due === deadline)
                .map((item) => (
                  <NoteText key={item.text} note={item} />
                ))}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0 },
  stop: { flexDirection: "row", gap: space.gap },
  rail: { alignItems: "center" },
  disc: {
    minWidth: 22,
    minHeight: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 11,
    backgroundColor: palette.brand,
  },
  line: { flex: 1, width: 2, backgroundColor: palette.wash.brand },
  tasks: { flex: 1, gap: space.sm, paddingTop: 1 },
  beforeNext: { paddingBottom: space.xl },
}));
