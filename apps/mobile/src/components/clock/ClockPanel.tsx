import { setLocationConsent } from "@staff-payroll/api/accounts";
import type { ClockState } from "@staff-payroll/api/attendance";
import { positionNorthOf } from "@staff-payroll/api/clock-rules";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { verdictOn } from "@/application/clocking";
import { standingAt } from "@/application/demo-location";
import { Card, Chips, Labelled } from "@/components/kit";
import { useDemo } from "@/hooks/useDemo";
import { useOnline } from "@/hooks/useOnline";
import { useWaitingWrites } from "@/hooks/useQueue";
import { useSession } from "@/hooks/useSession";
import { ports } from "@/infrastructure/wiring";

import { ClockControls } from "./ClockControls";
import { ConsentCard } from "./ConsentCard";
import { obstacleOf } from "./obstacle";
import { ShiftHeadline } from "./ShiftHeadline";
import { useWhereabouts } from "./useWhereabouts";

const DEMO_AWAY_M = 300;

/** A consent or a withdrawal counts from the tap, though the server may not have it yet. */
function useHasConsent(): boolean {
  const { account } = useSession();
  const unsent = useWaitingWrites(setLocationConsent).at(-1);
  return unsent?.request.body.granted ?? Boolean(account?.locationConsentAt);
}

/** The day's hours, where the person stands, and the button. */
export function ClockPanel({ state }: { state: ClockState }): ReactNode {
  const { t } = useTranslation();
  const isDemo = useDemo() !== null;
  const isOnline = useOnline();
  const hasConsent = useHasConsent();
  const [demoMetres, setDemoMetres] = useState(0);
  const { lat, lng } = state.area;
  const location = useMemo(
    () => (isDemo ? standingAt(positionNorthOf({ lat, lng }, demoMetres)) : ports.location),
    [isDemo, lat, lng, demoMetres],
  );
  const mayClock = hasConsent && state.directions.length > 0;
  const [whereabouts, tracker] = useWhereabouts(location, mayClock);
  const verdict =
    whereabouts.status === "found" ? verdictOn(whereabouts.fix, state.area) : undefined;

  return (
    <>
      <ShiftHeadline state={state} verdict={verdict} showsPosition={mayClock} />
      {hasConsent ? (
        <ClockControls
          state={state}
          location={location}
          tracker={tracker}
          isSearching={whereabouts.status === "searching"}
          obstacle={obstacleOf(isOnline, whereabouts, verdict)}
        />
      ) : (
        <ConsentCard />
      )}
      {isDemo && mayClock && (
        <Card variant="inset">
          <Labelled label={t("clock.demo.title")} hint={t("clock.demo.hint")}>
            <Chips
              label={t("clock.demo.title")}
              value={demoMetres}
              onChange={setDemoMetres}
              choices={[
                { value: 0, label: t("clock.demo.atShop") },
                { value: DEMO_AWAY_M, label: t("clock.demo.away", { metres: DEMO_AWAY_M }) },
              ]}
            />
          </Labelled>
        </Card>
      )}
    </>
  );
}
