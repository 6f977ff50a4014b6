import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { corner, size, space, themedStyles } from "@/theme";

import { Caption, type CaptionProps } from "./Caption";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Rise } from "./Rise";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props extends CaptionProps {
  value?: string;
  badge?: ReactNode;
  startsOpen?: boolean;
  /** The panel: usually `ValueLine`s, a total and an outline button. */
  children: ReactNode;
  testID?: string;
}

export function ExpandableRow({
  value,
  badge,
  startsOpen = false,
  children,
  testID,
  ...caption
}: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <Card style={styles.card} testID={testID}>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.head}>
        <Caption {...caption} />
        <View style={styles.end}>
          {value ? (
            <Text variant="amount" align="right">
              {value}
            </Text>
          ) : null}
          {badge ? <View>{badge}</View> : null}
        </View>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} colour="muted" />
      </Tappable>
      {isOpen && <Rise style={styles.panel}>{children}</Rise>}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { padding: 0, gap: 0 },
  head: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.margin,
    borderRadius: corner.card,
  },
  end: { maxWidth: "55%", alignItems: "flex-end", gap: space.xxs },
  panel: {
    gap: space.sm,
    margin: space.sm,
    marginTop: 0,
    padding: space.md,
    borderRadius: corner.strip,
    backgroundColor: palette.inset,
  },
}));
