import type { GuideTopic } from "@staff-payroll/api/guide";
import type { Reach } from "@staff-payroll/labour-law/vocabulary";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Card, Section } from "@/components/kit";
import type { Tone } from "@/theme";

import { BandChoice } from "../BandChoice";
import { NoteText } from "../blocks/Notes";

const REACH_TONES: Record<Reach, Tone> = { applies: "blue", partly: "amber", exempt: "neutral" };

export function ForYourShop({ forYourShop }: Pick<GuideTopic, "forYourShop">): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("guide.topic.forYourShop")} testID="for-your-shop">
      <BandChoice>
        {(band) => {
          const { reach, text } = forYourShop[band];
          return (
            <Card>
              <Badge tone={REACH_TONES[reach]} label={t(`guide.reach.${reach}`)} />
              <NoteText note={{ text }} />
            </Card>
          );
        }}
      </BandChoice>
    </Section>
  );
}
