import { type Band, BANDS } from "@staff-payroll/labour-law/vocabulary";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chips } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { space } from "@/theme";

import { useStoreBand } from "./useStoreBand";

/** Shows what holds for this store's band, with the other band one tap away. */
export function BandChoice({ children }: { children: (band: Band) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const own = useStoreBand();
  const [chosen, setChosen] = useState<Band>();
  const shown = chosen ?? own ?? "under5";
  const choices = BANDS.map((value) => {
    const band = format.band(value);
    return { value, label: value === own ? t("guide.topic.ownBand", { band }) : band };
  });
  return (
    <View style={styles.choice}>
      <Chips
        label={t("guide.topic.shopSize")}
        choices={choices}
        value={shown}
        onChange={setChosen}
      />
      {children(shown)}
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.xs, marginTop: -space.xxs } });
