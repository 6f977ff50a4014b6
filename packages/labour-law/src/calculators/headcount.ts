import type { Headcount } from "../checks";
import { HEADCOUNT_THRESHOLD } from "../figures";
import { BAND_NAMES, type Language, type Localized, numberText } from "../language";
import type { Step } from "./step";

const THRESHOLD = HEADCOUNT_THRESHOLD.value;

function reasonFor({ band, openDays, personDays }: Headcount): Localized {
  const { ko, en } = BAND_NAMES[band];
  const isFivePlus = band === "fivePlus";
  const days = isFivePlus
    ? {
        ko: `${THRESHOLD}명이 안 되는 날이 영업일의 절반보다 적어서 ${ko}이에요.`,
        en: `Fewer than half of the open days have under ${THRESHOLD} people, so the shop counts as “${en}”.`,
      }
    : {
        ko: `${THRESHOLD}명이 안 되는 날이 영업일의 절반 이상이라 ${ko}이에요.`,
        en: `Half or more of the open days have under ${THRESHOLD} people, so the shop counts as “${en}”.`,
      };
  const averageAgrees = personDays >= THRESHOLD * openDays === isFivePlus;
  if (averageAgrees) return days;
  return {
    ko: `${days.ko} 평균과 결과가 다를 때는 날수가 우선해요.`,
    en: `${days.en} Where the average says otherwise, the days decide.`,
  };
}

export function explainHeadcount(
  count: Headcount,
  language: Language,
): { reason: string; steps: Step[] } {
  const { openDays, personDays, daysUnderThreshold } = count;
  // Cut, not rounded: 4.97 must not read as 5.
  const average = numberText(Math.floor((personDays * 100) / openDays) / 100);
  const steps = {
    ko: [
      {
        label: "하루 평균",
        formula: `연인원 ${numberText(personDays)}명 ÷ 영업 ${openDays}일`,
        result: `${average}명`,
      },
      {
        label: `${THRESHOLD}명이 안 되는 날`,
        formula: `영업 ${openDays}일의 절반은 ${openDays / 2}일`,
        result: `${daysUnderThreshold}일`,
      },
    ],
    en: [
      {
        label: "People a day, on average",
        formula: `${numberText(personDays)} person-days ÷ ${openDays} open days`,
        result: average,
      },
      {
        label: `Days with under ${THRESHOLD}`,
        formula: `Half of ${openDays} open days is ${openDays / 2}`,
        result: String(daysUnderThreshold),
      },
    ],
  };
  return { reason: reasonFor(count)[language], steps: steps[language] };
}
