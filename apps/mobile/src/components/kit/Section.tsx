import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import type { Action } from "./Button";
import { Row } from "./Row";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

interface Props {
  title: string;
  hint?: string;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

export function Section({ title, hint, action, children, testID }: Props): ReactNode {
  return (
    <View style={styles.section} testID={testID}>
      <View style={styles.head}>
        <Row>
          <Text variant="section" level={2} style={styles.title}>
            {title}
          </Text>
          {action && <TextLink {...action} />}
        </Row>
        {hint ? (
          <Text variant="note" colour="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.gap, paddingTop: space.sm },
  head: { gap: space.xxs },
  title: { flex: 1 },
});
