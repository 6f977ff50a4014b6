import { setLocationConsent } from "@staff-payroll/api/accounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, Card, GuideLink, IconSquare, Row, Text } from "@/components/kit";
import { useWrite } from "@/hooks/useWrite";

const TERMS = ["what", "why", "kept", "who", "withdraw"] as const;

export function ConsentCard(): ReactNode {
  const { t } = useTranslation();
  const { send, isSending, refusal } = useWrite(setLocationConsent);

  async function agree(): Promise<void> {
    const label = t("settings.location.consent");
    await send({ body: { granted: true } }, { label });
  }

  return (
    <Card>
      <Row>
        <IconSquare icon="location-outline" />
        <Text variant="section" level={2} style={{ flex: 1 }}>
          {t("clock.consent.title")}
        </Text>
      </Row>
      {TERMS.map((term) => (
        <View key={term}>
          <Text variant="label">{t(`clock.consent.${term}.label`)}</Text>
          <Text variant="note" colour="muted">
            {t(`clock.consent.${term}.text`)}
          </Text>
        </View>
      ))}
      <GuideLink topic="location-privacy" label={t("clock.consent.guide")} />
      {refusal && <Banner tone="red" message={refusal.message} />}
      <Button label={t("clock.consent.agree")} busy={isSending} onPress={agree} />
    </Card>
  );
}
