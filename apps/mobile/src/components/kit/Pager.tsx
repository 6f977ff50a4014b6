import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, size } from "@/theme";

import type { Action } from "./Button";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  title: string;
  previous: Action & { disabled?: boolean };
  next: Action & { disabled?: boolean };
  onPressTitle?: () => void;
}

/** Steps through months, weeks or anything else in order. */
export function Pager({ title, previous, next, onPressTitle }: Props): ReactNode {
  const text = (
    <Text
      variant="section"
      align="center"
      aria-live="polite"
      colour={onPressTitle ? "brand" : "ink"}
    >
      {title}
    </Text>
  );
  return (
    <Card style={styles.pager}>
      <IconButton icon="chevron-back" {...previous} />
      {onPressTitle ? (
        <Tappable onPress={onPressTitle} style={styles.title}>
          {text}
        </Tappable>
      ) : (
        <View style={styles.title}>{text}</View>
      )}
      <IconButton icon="chevron-forward" {...next} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: 0,
    borderRadius: corner.button,
  },
  title: { flex: 1, minHeight: size.touch, justifyContent: "center" },
});
