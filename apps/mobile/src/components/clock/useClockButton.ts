import { clock, type ClockDirection, type ClockState } from "@staff-payroll/api/attendance";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { attemptClocking, type ClockOutcome, recordMadeBy } from "@/application/clocking";
import type { PositionTracker } from "@/application/position-tracker";
import { useConfirm } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useOnline } from "@/hooks/useOnline";
import { useWrite } from "@/hooks/useWrite";

/** The button turns into its opposite, which the second half of a double tap must not press. */
const REST_AFTER_CLOCKING_MS = 1000;

interface Attempt {
  direction: ClockDirection;
  /** The day's records when the button was pressed. */
  before: ClockState["records"];
  outcome: ClockOutcome;
}

interface ClockButton {
  press: (direction: ClockDirection) => Promise<void>;
  underWay: ClockDirection | undefined;
  outcome: ClockOutcome | undefined;
}

export function useClockButton(
  { area, workDate, records }: ClockState,
  tracker: PositionTracker,
): ClockButton {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const isOnline = useOnline();
  const { send } = useWrite(clock);
  const [underWay, setUnderWay] = useState<ClockDirection>();
  const [attempt, setAttempt] = useState<Attempt>();
  const isPressed = useRef(false);
  useFocusEffect(useCallback(() => () => setAttempt(undefined), []));

  async function isMeant(direction: ClockDirection): Promise<boolean> {
    const inProgress = records.find(({ status }) => status === "atWork");
    if (direction === "out" || !inProgress) return true;
    return confirm({
      title: t("clock.again.title"),
      body: t("clock.again.body", { since: format.dayAndTime(inProgress.inAt) }),
      action: t("clock.again.action"),
    });
  }

  async function press(direction: ClockDirection): Promise<void> {
    if (!(await isMeant(direction)) || isPressed.current) return;
    isPressed.current = true;
    setUnderWay(direction);
    setAttempt(undefined);
    const occasion = `${workDate} ${records.length}`;
    const outcome = await attemptClocking(direction, {
      area,
      tracker,
      isOnline,
      send: (request) => send(request, { occasion }),
    });
    setAttempt({ direction, before: records, outcome });
    if (outcome.status === "clocked")
      await new Promise((rested) => setTimeout(rested, REST_AFTER_CLOCKING_MS));
    setUnderWay(undefined);
    isPressed.current = false;
  }

  // After a lost reply the button turns all the same, and "try again" would then undo the clocking.
  const record =
    attempt?.outcome.status === "refused" &&
    recordMadeBy(attempt.direction, attempt.before, records);
  return { press, underWay, outcome: record ? { status: "clocked", record } : attempt?.outcome };
}
