import type { ReactNode } from "react";
import { View } from "react-native";

import { space, themedStyles } from "@/theme";

import { type Action, Button } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  action?: Action;
  isError?: boolean;
}

/** Stands where content is missing, and says what to do next. */
export function MessageCard({ icon, title, body, action, isError }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role={isError ? "alert" : undefined}>
      <Card variant="inset" style={[styles.card, isError && styles.errorCard]}>
        <View style={[styles.disc, isError && styles.errorDisc]}>
          <Icon name={icon} size={26} colour={isError ? "red" : "brand"} />
        </View>
        <Text variant="section" align="center">
          {title}
        </Text>
        {body ? (
          <Text align="center" colour={isError ? "ink" : "muted"}>
            {body}
          </Text>
        ) : null}
        {action && (
          <Button {...action} variant={isError ? "outline" : "solid"} style={styles.action} />
        )}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { alignItems: "center", gap: space.xs, padding: space.xl },
  errorCard: { backgroundColor: palette.wash.red, borderColor: palette.wash.red },
  disc: {
    padding: space.md,
    marginBottom: space.xs,
    borderRadius: 27,
    backgroundColor: palette.wash.brand,
  },
  errorDisc: { backgroundColor: palette.card },
  action: { marginTop: space.sm, maxWidth: "100%", paddingHorizontal: space.xl },
}));
