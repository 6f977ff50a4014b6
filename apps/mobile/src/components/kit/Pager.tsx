import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, size, space } from "@/theme";

import type { Action } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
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
      style={styles.text}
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
          <Icon name="caret-down" size={12} />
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
  text: { flexShrink: 1 },
  title: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
  },
});
