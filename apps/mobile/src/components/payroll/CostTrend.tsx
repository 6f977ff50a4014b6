import { getPayrollTrend } from "@staff-payroll/api/payroll";
import { firstDayOf, type Month } from "@staff-payroll/labour-law/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-chart-kit";

import { Card, Loaded, Section } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";
import { typeface, usePalette } from "@/theme";

const HEIGHT = 184;
/** The chart sets a bar half its own width into its slot, so only a bar of half the slot is centred. */
const barPercentage = (slot: number): number => slot / 2 / 32;
const LABELS = { fontFamily: typeface(400).fontFamily, fontSize: 12 };
/** Korean counts large sums in 만, and English in millions. */
const UNITS = { ko: { won: 10_000, decimals: 0 }, en: { won: 1_000_000, decimals: 2 } };

export function CostTrend({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const read = useRead(getPayrollTrend, { query: { month } });
  const [width, setWidth] = useState(0);
  const unit = UNITS[format.language];
  if (read.data?.every(({ total }) => total === 0)) return null;

  return (
    <Section title={t("payroll.trend.title")} hint={t("payroll.trend.unit")}>
      <Loaded read={read} cards={1}>
        {(months) => (
          <Card>
            <View
              accessible
              role="img"
              aria-label={months
                .map((each) => `${format.month(each.month)} ${format.won(each.total)}`)
                .join(", ")}
              style={{ height: HEIGHT }}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
              {width > 0 && (
                <BarChart
                  fromZero
                  showValuesOnTopOfBars
                  showBarTops={false}
                  withInnerLines={false}
                  withHorizontalLabels={false}
                  style={styles.chart}
                  width={width}
                  height={HEIGHT}
                  yAxisLabel=""
                  yAxisSuffix=""
                  data={{
                    labels: months.map((each) => format.date(firstDayOf(each.month), "shortMonth")),
                    datasets: [{ data: months.map(({ total }) => total / unit.won) }],
                  }}
                  chartConfig={{
                    backgroundGradientFrom: palette.card,
                    backgroundGradientTo: palette.card,
                    fillShadowGradientFromOpacity: 1,
                    fillShadowGradientToOpacity: 1,
                    barPercentage: barPercentage(width / months.length),
                    formatTopBarValue: (value) => value.toFixed(unit.decimals),
                    color: () => palette.brand,
                    labelColor: () => palette.muted,
                    propsForLabels: LABELS,
                    propsForTopLabels: { ...LABELS, fill: palette.ink, dy: -3 },
                  }}
                />
              )}
            </View>
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

// The chart takes its left margin from `paddingRight`.
const styles = StyleSheet.create({ chart: { paddingRight: 0 } });
