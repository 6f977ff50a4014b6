import { getPayrollTrend } from "@staff-payroll/api/payroll";
import type { Month } from "@staff-payroll/labour-law/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit";

import { Card, Loaded, Section } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";
import { typeface, usePalette } from "@/theme";

const HEIGHT = 180;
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
                  showBarTops={false}
                  width={width}
                  height={HEIGHT}
                  yAxisLabel=""
                  yAxisSuffix=""
                  data={{
                    labels: months.map((each) => each.month.slice(2).replace("-", ".")),
                    datasets: [{ data: months.map(({ total }) => total / unit.won) }],
                  }}
                  chartConfig={{
                    backgroundGradientFrom: palette.card,
                    backgroundGradientTo: palette.card,
                    fillShadowGradientFromOpacity: 1,
                    fillShadowGradientToOpacity: 1,
                    barPercentage: 0.6,
                    decimalPlaces: unit.decimals,
                    color: () => palette.brand,
                    labelColor: () => palette.muted,
                    propsForBackgroundLines: { stroke: palette.line },
                    propsForLabels: { fontFamily: typeface(400).fontFamily, fontSize: 11 },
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
