import { type ReactNode, useState } from "react";

import { corner, size, space, themedStyles } from "@/theme";

import { Caption, type CaptionProps } from "./Caption";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Rise } from "./Rise";
import { Tappable } from "./Tappable";

interface Props extends CaptionProps {
  startsOpen?: boolean;
  children: ReactNode;
}

export function ExpandableRow({ startsOpen = false, children, ...caption }: Props): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <Card style={styles.card}>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.head}>
        <Caption {...caption} />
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
  panel: {
    gap: space.sm,
    margin: space.sm,
    marginTop: 0,
    padding: space.md,
    borderRadius: corner.strip,
    backgroundColor: palette.inset,
  },
}));
