import { LATE_AFTER_MIN, type PersonToday, type TodayGroup } from "@staff-payroll/api/status";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, ListPage, MessageCard, RecordCard, Text } from "@/components/kit";
import { NO_VALUE, useFormat } from "@/hooks/useFormat";
import { useIsOwner } from "@/hooks/useSession";

import { useStoreStatus } from "./useStoreStatus";

function LateBadge({ person: { record, lateMin, missed } }: { person: PersonToday }): ReactNode {
  const { t } = useTranslation();
  const duration = useFormat().duration(lateMin);
  if (record) return <Badge tone="amber" label={t("home.cameLate", { duration })} />;
  return <Badge tone="red" label={missed ? t("home.missed") : t("home.overdue", { duration })} />;
}

function PersonCard({ person }: { person: PersonToday }): ReactNode {
  const { t } = useTranslation();
  const { time } = useFormat();
  const isOwner = useIsOwner();
  const { employeeId, name, planned, record, lateMin } = person;
  const destination = record
    ? (`/attendance/${record.id}` as const)
    : (`/employees/${employeeId}` as const);
  return (
    <RecordCard
      testID="person-today"
      title={name}
      subtitle={
        planned
          ? t("home.planned", { start: time(planned.startAt), end: time(planned.endAt) })
          : undefined
      }
      badge={lateMin > 0 && <LateBadge person={person} />}
      figures={
        record
          ? [
              { label: t("home.inAt"), value: time(record.inAt) },
              { label: t("home.outAt"), value: record.outAt ? time(record.outAt) : NO_VALUE },
            ]
          : undefined
      }
      onPress={isOwner ? () => router.push(destination) : undefined}
    />
  );
}

export function GroupList({ group }: { group: TodayGroup }): ReactNode {
  const { t } = useTranslation();
  const read = useStoreStatus();
  return (
    <ListPage
      title={t(`home.groups.${group}`)}
      read={read}
      above={
        <Text variant="note" colour="muted">
          {t(`home.meanings.${group}`, { minutes: LATE_AFTER_MIN })}
        </Text>
      }
      items={read.data?.[group]}
      keyOf={({ employeeId }) => employeeId}
      renderItem={(person) => <PersonCard person={person} />}
      empty={
        <MessageCard icon="people-outline" title={t("home.nobody")} body={t("home.nobodyBody")} />
      }
    />
  );
}
