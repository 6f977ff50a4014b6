import type { ReactNode } from "react";
import { View } from "react-native";

import { size, space, themedStyles } from "@/theme";

import { Caption } from "./Caption";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so the touch area is far larger than the track. */
export function ToggleRow({ label, hint, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Caption title={label} subtitle={hint} />
      <View style={[styles.track, value && styles.on]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.inputLine,
    backgroundColor: palette.sunken,
  },
  on: { alignItems: "flex-end", borderColor: palette.brand, backgroundColor: palette.brand },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: palette.inputLine },
  thumbOn: { backgroundColor: palette.onBrand },
}));
