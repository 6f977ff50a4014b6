import {
  contentOfAll,
  publishShifts,
  type ScheduleWeek,
  shiftInput,
} from "@staff-payroll/api/shifts";
import { plusDays } from "@staff-payroll/labour-law/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { WriteOutcome } from "@/application/write-queue";
import { Button, Sheet } from "@/components/kit";
import { useFormat } from "@/hooks/useFormat";
import { useWaitingWrites } from "@/hooks/useQueue";
import { useWrite } from "@/hooks/useWrite";

import type { WeekPlan } from "./useWeekPlan";
import { WeekNotes } from "./WeekNotes";

const shiftList = shiftInput.array();

interface Props {
  week: ScheduleWeek;
  plan: WeekPlan;
  onOutcome: (outcome: WriteOutcome) => void;
}

/** The week's notes lie under a grid that may be long, so those that bear on it are shown first. */
export function PublishButton({ week, plan, onOutcome }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { send, isSending } = useWrite(publishShifts);
  const [isReviewing, setIsReviewing] = useState(false);
  const { monday } = week;
  const queued = useWaitingWrites(publishShifts).findLast(
    ({ request }) => request.body.from === monday,
  )?.request.body.seen;
  const isQueued = queued && contentOfAll(shiftList.parse(queued)) === contentOfAll(plan.seen);
  const warnings = week.warnings.filter(({ employeeId }) => plan.affectedIds.has(employeeId));
  const hasNotes = warnings.length > 0 || week.withdrawn.length > 0;

  async function publish(): Promise<void> {
    setIsReviewing(false);
    const body = { from: monday, to: plusDays(monday, 6), seen: shiftList.parse(plan.seen) };
    onOutcome(await send({ body }, { label: `${t("schedule.publish")} · ${format.date(monday)}` }));
  }

  if (isSending) return <Button label={t("schedule.publish")} busy onPress={publish} />;
  if (isQueued || plan.affectedIds.size === 0) {
    const label = t(isQueued ? "schedule.publishWaiting" : "schedule.nothingToPublish");
    return <Button label={label} disabled onPress={publish} />;
  }
  return (
    <>
      <Button
        label={t("schedule.publish")}
        onPress={hasNotes ? () => setIsReviewing(true) : publish}
      />
      {isReviewing && (
        <Sheet
          title={t("schedule.review")}
          onClose={() => setIsReviewing(false)}
          footer={<Button label={t("schedule.publish")} onPress={publish} />}
        >
          <WeekNotes week={week} warnings={warnings} />
        </Sheet>
      )}
    </>
  );
}
