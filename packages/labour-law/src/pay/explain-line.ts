import { durationText, type Language, numberText } from "../language";
import type { TopicId } from "../vocabulary";
import { LINE_FACTS } from "./line-kinds";
import { priceOf } from "./paid-hours";
import type { PayLine, SalaryLine, TimeLine, TopUpLine } from "./result";

export interface LineExplanation {
  label: string;
  /** Plain arithmetic that gives the amount once rounded up: "0.5 × 12,000 × 2". */
  formula: string;
  /** The formula in words: "2 h at 1.5×: 0.5 × 12,000 × 2 on top of base". */
  explanation: string;
  topic: TopicId;
}

type Working = [formula: string, explanation: string, exact: boolean];

/** Decimal hours only where they are exact, so that the printed sum can be checked by hand. */
export function hoursFactor(minutes: number): string {
  return minutes % 3 === 0 ? String(minutes / 60) : `${numberText(minutes)} ÷ 60`;
}

function timeWorking(
  { kind, rate, minutes, multiple, amount }: TimeLine,
  language: Language,
): Working {
  const ko = language === "ko";
  const exact = amount * 60 === rate * minutes * multiple;
  const time = durationText(minutes, language);
  const product = `${numberText(multiple < 0 ? -rate : rate)} × ${hoursFactor(minutes)}`;
  const premium = `${multiple} × ${product}`;
  const onTop = ko ? `${premium}, 기본급에 가산` : `${premium} on top of base`;
  switch (kind) {
    case "overtime":
    case "partTimeExtra":
    case "holidayWork":
    case "holidayOvertime":
      return [
        premium,
        `${time} ${ko ? `${1 + multiple}배` : `at ${1 + multiple}×`}: ${onTop}`,
        exact,
      ];
    case "night":
      return [premium, `${ko ? `야간 ${time}` : `${time} at night`}: ${onTop}`, exact];
    case "base":
      return [product, `${time} ${ko ? "근무" : "worked"}: ${product}`, exact];
    case "unpaidTime":
      return [product, `${time} ${ko ? "무급" : "unpaid"}: ${product}`, exact];
    default:
      return [product, `${time} ${ko ? "유급" : "paid"}: ${product}`, exact];
  }
}

function salaryWorking(line: SalaryLine, language: Language): Working {
  const { rate, daysInMonth, amount } = line;
  const days = line.days.length;
  const formula = `${numberText(rate)} × ${days} ÷ ${daysInMonth}`;
  const [share, raised] =
    language === "ko"
      ? [`${daysInMonth}일 중 ${days}일`, ", 최저임금에 맞춰 올린 월급"]
      : [`${days} of ${daysInMonth} days`, ", salary raised to the minimum wage"];
  const explanation = `${share}${line.raisedToMinimum ? raised : ""}: ${formula}`;
  return [formula, explanation, amount * daysInMonth === rate * days];
}

function topUpWorking({ rate, minutes, cap, paid }: TopUpLine, language: Language): Working {
  const capped = cap < priceOf(rate, minutes);
  const owed = capped ? numberText(cap) : `${numberText(rate)} × ${hoursFactor(minutes)}`;
  const formula = `${owed} ${paid < 0 ? "+" : "−"} ${numberText(Math.abs(paid))}`;
  const time = durationText(minutes, language);
  const shortfall =
    language === "ko"
      ? `${time}의 최저임금${capped ? "(월급 한도)" : ""}에 모자라는 금액`
      : `Short of the minimum wage for ${time}${capped ? ", up to a full salary" : ""}`;
  return [formula, `${shortfall}: ${formula}`, capped || (rate * minutes) % 60 === 0];
}

function workingOf(line: PayLine, language: Language): Working {
  if (line.kind === "salary") return salaryWorking(line, language);
  return line.kind === "minimumTopUp" ? topUpWorking(line, language) : timeWorking(line, language);
}

const ROUNDED_UP = { ko: " (원 미만 올림)", en: ", rounded up" };
const FRACTION_DROPPED = { ko: " (원 미만 버림)", en: ", fraction dropped" };

export function explainLine(line: PayLine, language: Language): LineExplanation {
  const { label, topic } = LINE_FACTS[line.kind];
  const [formula, working, exact] = workingOf(line, language);
  const rounding = exact ? "" : (line.amount < 0 ? FRACTION_DROPPED : ROUNDED_UP)[language];
  return { label: label[language], formula, explanation: working + rounding, topic };
}
