import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";

export interface CaptionProps {
  title: string;
  subtitle?: string;
}

/** A heading over a grey line, taking the free width of a row. */
export function Caption({ title, subtitle }: CaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <Text variant="heading">{title}</Text>
      {subtitle ? (
        <Text variant="note" colour="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1, gap: 2 } });
