import { getWeather } from "@staff-payroll/api/weather";
import { MINUTE_MS } from "@staff-payroll/labour-law/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Caption, Card, IconSquare, Row, TextLink } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useRead } from "@/hooks/useRead";

/** Each runs from its WMO weather code up to the next one's. */
const SKIES = [
  { from: 0, name: "clear", icon: "sunny-outline" },
  { from: 2, name: "partlyCloudy", icon: "partly-sunny-outline" },
  { from: 3, name: "overcast", icon: "cloudy-outline" },
  { from: 45, name: "fog", icon: "cloud-outline" },
  { from: 51, name: "rain", icon: "rainy-outline" },
  { from: 71, name: "snow", icon: "snow-outline" },
  { from: 80, name: "showers", icon: "rainy-outline" },
  { from: 85, name: "snow", icon: "snow-outline" },
  { from: 95, name: "thunder", icon: "thunderstorm-outline" },
] as const;

export function WeatherCard({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, isFetching } = useRead(
    getWeather,
    { params: { id: storeId } },
    { refreshEveryMs: 10 * MINUTE_MS },
  );
  if (!data)
    return (
      <Card>
        <Row>
          <IconSquare icon="cloud-offline-outline" />
          <Caption
            title={t("home.weather.title")}
            subtitle={t(isFetching ? "home.weather.loading" : "home.weather.none")}
          />
        </Row>
      </Card>
    );

  const sky = SKIES.findLast(({ from }) => from <= data.code) ?? SKIES[0];
  return (
    <Card>
      <Row>
        <IconSquare icon={sky.icon} />
        <Caption
          title={`${t(`home.weather.${sky.name}`)} ${Math.round(data.tempC)}°C`}
          subtitle={t("home.weather.asOf", { time: format.dayAndTime(data.fetchedAt) })}
        />
      </Row>
      <TextLink
        role="link"
        label={t("home.weather.credit")}
        onPress={() => Linking.openURL("https://open-meteo.com/")}
      />
    </Card>
  );
}
