import {
  type ClockTime,
  MINUTE_MS,
  seoulInstant,
  seoulTimeOf,
} from "@staff-payroll/labour-law/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import type { Choice } from "../Chips";
import { Sheet } from "../overlay/Sheet";
import { Pager } from "../Pager";
import { ChoiceGrid } from "./ChoiceGrid";
import { Labelled } from "./Labelled";

interface Props {
  title: string;
  value: ClockTime;
  onChoose: (time: ClockTime) => void;
  onClose: () => void;
}

function twoDigitChoices(length: number, step: number): Choice<string>[] {
  return Array.from({ length }, (_, place) => {
    const value = String(place * step).padStart(2, "0");
    return { value, label: value };
  });
}

const HOURS = twoDigitChoices(24, 1);
const MINUTES = twoDigitChoices(12, 5);

/** An hour and a minute in two taps; the arrows reach the minutes in between. */
export function ClockSheet({ title, value, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(value);
  const [hour, minute] = time.split(":");
  const nudge = (minutes: number) => () =>
    setTime(seoulTimeOf(seoulInstant("2000-01-01", time) + minutes * MINUTE_MS));
  const hourLabel = t("common.chooser.hour");
  const minuteLabel = t("common.chooser.minute");

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={() => onChoose(time)} />}
    >
      <Pager
        title={time}
        previous={{ label: t("common.chooser.minuteEarlier"), onPress: nudge(-1) }}
        next={{ label: t("common.chooser.minuteLater"), onPress: nudge(1) }}
      />
      <Labelled label={hourLabel}>
        <ChoiceGrid
          label={hourLabel}
          columns={6}
          choices={HOURS}
          chosen={hour}
          onChoose={(chosen) => setTime(`${chosen}:${minute}`)}
        />
      </Labelled>
      <Labelled label={minuteLabel}>
        <ChoiceGrid
          label={minuteLabel}
          columns={6}
          choices={MINUTES}
          chosen={minute}
          onChoose={(chosen) => setTime(`${hour}:${chosen}`)}
        />
      </Labelled>
    </Sheet>
  );
}
