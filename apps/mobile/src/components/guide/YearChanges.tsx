import type { GuideNote } from "@staff-payroll/api/guide";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, RowGroup, Tappable, Text } from "@/components/kit";
import { size, space } from "@/theme";

import { MarkerBadge } from "./blocks/Notes";

/** What changed on 1 January. Each line opens the topic behind it. */
export function YearChanges({ changes }: { changes: readonly GuideNote[] }): ReactNode {
  if (changes.length === 0) return null;
  return (
    <RowGroup>
      {changes.map(({ text, marker, topic = "minimum-wage" }) => (
        <Tappable key={text} onPress={() => router.push(`/guide/${topic}`)} style={styles.row}>
          <View style={styles.words}>
            <Text variant="note">{text}</Text>
            {marker && <MarkerBadge marker={marker} />}
          </View>
          <Icon name="chevron-forward" size={18} colour="muted" />
        </Tappable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: space.xs },
});
