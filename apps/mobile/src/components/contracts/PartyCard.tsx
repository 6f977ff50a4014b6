import type { Party } from "@staff-payroll/api/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { Badge, RecordCard, ValueLine } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { corner } from "@/theme";

import { PAPER } from "./ink";

interface Props {
  party: Party;
  signature: string | null;
  signedAt: string | null;
}

export function PartyCard({ party, signature, signedAt }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordCard
      title={party.role}
      badge={!signedAt && <Badge label={t("contracts.sign.notYet")} />}
      foot={
        signedAt ? t("contracts.sign.at", { time: format.dayAndTime(signedAt, "full") }) : undefined
      }
    >
      {party.details.map((detail) => (
        <ValueLine key={detail.label} {...detail} quiet />
      ))}
      {signature ? (
        <Image
          source={{ uri: signature }}
          resizeMode="contain"
          accessibilityLabel={t("contracts.sign.of", { name: party.name })}
          style={styles.signature}
        />
      ) : null}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  signature: { height: 96, borderRadius: corner.strip, backgroundColor: PAPER },
});
