import { getGuide } from "@staff-payroll/api/guide";
import { listStoreFindings, type StoreFindingReply } from "@staff-payroll/api/store-findings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Badge,
  GuideLink,
  HeadlineCard,
  Loaded,
  MessageCard,
  Page,
  Row,
  RowGroup,
  Section,
  Text,
  TextLink,
} from "@/components/kit";
import { useRead } from "@/hooks/useRead";
import { space } from "@/theme";

import { openRemedy } from "./destinations";

function FindingEntry({ found }: { found: StoreFindingReply }): ReactNode {
  const { t } = useTranslation();
  const { kind, topic, employeeName, urgent, message, remedy } = found;
  return (
    <View testID={`finding-${kind}`} style={styles.entry}>
      <Row spread>
        <Text variant="heading" style={styles.name}>
          {employeeName ?? t("guide.findings.wholeStore")}
        </Text>
        <Badge
          tone={urgent ? "red" : "amber"}
          label={t(`guide.findings.${urgent ? "urgent" : "watch"}`)}
        />
      </Row>
      <Text>{message}</Text>
      <Row wrap gap="xl" style={styles.links}>
        <TextLink
          label={t(`guide.findings.remedies.${remedy.screen}`)}
          onPress={() => openRemedy(remedy)}
        />
        <GuideLink topic={topic} />
      </Row>
    </View>
  );
}

function FindingsByTopic({ findings }: { findings: StoreFindingReply[] }): ReactNode {
  const { t } = useTranslation();
  const topics = useRead(getGuide).data?.topics;
  const count = (total: number): string => t("guide.findings.count", { total });
  const urgent = findings.filter((found) => found.urgent).length;
  return (
    <>
      <HeadlineCard
        label={t("guide.findings.toCheck")}
        value={count(findings.length)}
        note={t("guide.findings.scope")}
        figures={[
          { label: t("guide.findings.urgent"), value: count(urgent) },
          { label: t("guide.findings.watch"), value: count(findings.length - urgent) },
        ]}
      />
      {[...new Set(findings.map(({ topic }) => topic))].map((id) => (
        <Section
          key={id}
          title={topics?.find((topic) => topic.id === id)?.title ?? t("guide.findings.toCheck")}
        >
          <RowGroup>
            {findings
              .filter(({ topic }) => topic === id)
              .map((found, place) => (
                <FindingEntry key={place} found={found} />
              ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

export function FindingsPage(): ReactNode {
  const { t } = useTranslation();
  const read = useRead(listStoreFindings);
  return (
    <Page title={t("guide.findings.title")} read={read}>
      <Loaded read={read}>
        {(findings) =>
          findings.length > 0 ? (
            <FindingsByTopic findings={findings} />
          ) : (
            <MessageCard
              icon="shield-checkmark-outline"
              title={t("guide.findings.none")}
              body={t("guide.findings.scope")}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs, paddingVertical: space.gap },
  name: { flex: 1 },
  links: { paddingTop: space.xxs },
});
