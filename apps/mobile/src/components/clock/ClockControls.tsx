import type { ClockState } from "@staff-payroll/api/attendance";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PositionTracker } from "@/application/position-tracker";
import { Banner, Button } from "@/components/kit";
import type { LocationPort } from "@/domain/location";
import { useFormat } from "@/hooks/useFormat";
import { useServerNow } from "@/hooks/useServerNow";

import { BigButton } from "./BigButton";
import { type Obstacle, speaksUnasked } from "./obstacle";
import { ObstacleBanner } from "./ObstacleBanner";
import { useClockButton } from "./useClockButton";

interface Props {
  state: ClockState;
  location: LocationPort;
  tracker: PositionTracker;
  isSearching: boolean;
  obstacle: Obstacle | undefined;
}

const ICONS = { in: "log-in-outline", out: "log-out-outline" } as const;

/** The button, what came of pressing it, and the way forward when it cannot work. */
export function ClockControls({
  state,
  location,
  tracker,
  isSearching,
  obstacle,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const { press, underWay, outcome } = useClockButton(state, tracker);
  const [direction, otherDirection] = state.directions;

  const explained = obstacle && (speaksUnasked(obstacle) || outcome?.status === "held") && obstacle;
  const readiness = t(isSearching ? "clock.searching" : "clock.ready");
  const unclosed = state.records.find(({ status }) => status === "atWork");

  return (
    <>
      {direction && (
        <BigButton
          label={t(`clock.${direction}`)}
          icon={ICONS[direction]}
          hint={obstacle ? t(`clock.obstacle.${obstacle.kind}`) : readiness}
          dimmed={isSearching || obstacle !== undefined}
          busy={underWay !== undefined}
          onPress={() => press(direction)}
        />
      )}
      {otherDirection && (
        <Button
          variant="outline"
          label={t(`clock.${otherDirection}`)}
          icon={ICONS[otherDirection]}
          dimmed={obstacle !== undefined}
          disabled={underWay !== undefined}
          onPress={() => press(otherDirection)}
        />
      )}
      {outcome?.status === "clocked" && (
        <Banner
          tone="green"
          message={t(outcome.record.outAt ? "clock.clockedOut" : "clock.clockedIn", {
            time: format.time(outcome.record.outAt ?? outcome.record.inAt),
          })}
        />
      )}
      {explained ? (
        <ObstacleBanner
          obstacle={explained}
          openSettings={location.openSettings}
          retry={() => tracker.retry()}
        />
      ) : (
        outcome?.status === "refused" && (
          <Banner tone="red" message={outcome.error.message} topic={outcome.error.topic} />
        )
      )}
      {(explained || outcome?.status === "refused") &&
        (unclosed && direction === "out" ? (
          <Button
            variant="outline"
            label={t("clock.requestClockOut")}
            onPress={() => router.push(`/corrections/new?attendanceId=${unclosed.id}`)}
          />
        ) : (
          <Button
            variant="outline"
            label={t("corrections.requestMissing")}
            onPress={() =>
              router.push({ pathname: "/corrections/new", params: { start: format.time(now) } })
            }
          />
        ))}
    </>
  );
}
