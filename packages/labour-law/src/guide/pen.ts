import { enGB } from "date-fns/locale/en-GB";

import type { IsoDate } from "../calendar";
import { type Figure, minimumWageIn, type Penalty, type YearlyFigures } from "../figures";
import {
  BAND_NAMES,
  dateText,
  durationText,
  type Language,
  numberText,
  wonText,
} from "../language";
import type { Band } from "../vocabulary";
import type { Text } from "./model";

type Amount = Figure | number;
type Wording = (amount: Amount) => Text;

/**
 * Writes one language's guide for one year. Each wording ends in a fixed unit (시간, 분, 원, 일, 개월,
 * 년, 세, 배, %), so the Korean particle typed after it stays right when the figure changes.
 */
export interface Pen {
  language: Language;
  figures: YearlyFigures;
  year: number;
  /** This year's, in won an hour. */
  minimumWage: number;
  t: (ko: string, en: string) => Text;
  /** Digits and signs, which read the same in both languages. */
  digits: (parts: TemplateStringsArray, ...amounts: Amount[]) => Text;
  band: (band: Band) => Text;
  date: (date: IsoDate) => Text;
  won: Wording;
  /** "500만 원" or "₩5 million". */
  roundWon: Wording;
  /** Minutes, as a length of time. */
  time: Wording;
  /** Minutes since midnight, as "22:00". No particle may follow that depends on its last sound. */
  clock: Wording;
  percent: Wording;
  /** The hourly rate with these premiums on top, as "1.5배" or "1.5×". */
  times: (...premiums: Figure[]) => Text;
  /** "10일" or "the 10th". */
  dayOfMonth: Wording;
  days: Wording;
  weeks: Wording;
  months: Wording;
  years: Wording;
  /** "18세" or "18". */
  age: Wording;
  penalty: (penalty: Figure<Penalty>) => Text;
}

function valueOf(amount: Amount): number {
  return typeof amount === "number" ? amount : amount.value;
}

export function multipleOf(premiums: readonly Figure[]): number {
  return premiums.reduce((sum, premium) => sum + premium.value, 1);
}

export function penFor(language: Language, figures: YearlyFigures, year: number): Pen {
  const t = (ko: string, en: string): Text => ({ ko, en })[language] as Text;
  const wording =
    (write: (value: number) => string): Wording =>
    (amount) =>
      write(valueOf(amount)) as Text;
  const counted = (ko: string, en: string): Wording =>
    wording((count) => t(`${count}${ko}`, `${count} ${en}${count === 1 ? "" : "s"}`));

  const years = counted("년", "year");
  const roundWon = wording((won) =>
    t(`${numberText(won / 10_000)}만 원`, won < 1e6 ? wonText(won, "en") : `₩${won / 1e6} million`),
  );

  const penalty = ({ value }: Figure<Penalty>): Text => {
    if ("adminFine" in value) {
      const most = roundWon(value.adminFine);
      return t(`${most} 이하 과태료`, `An administrative fine of up to ${most}`);
    }
    const most = roundWon(value.fine);
    if (!value.prisonYears) return t(`${most} 이하 벌금`, `A criminal fine of up to ${most}`);
    const term = years(value.prisonYears);
    return t(
      `${term} 이하 징역 또는 ${most} 이하 벌금`,
      `Up to ${term} in prison, or a fine of up to ${most}`,
    );
  };

  return {
    language,
    figures,
    year,
    minimumWage: minimumWageIn(figures, year),
    t,
    digits: (parts, ...amounts) =>
      String.raw({ raw: parts }, ...amounts.map(valueOf).map(numberText)) as Text,
    band: (band) => BAND_NAMES[band][language] as Text,
    date: (date) => dateText(date, language, "full") as Text,
    won: wording((won) => wonText(won, language)),
    roundWon,
    time: wording((minutes) => durationText(minutes, language)),
    clock: wording((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16)),
    percent: wording((share) => `${Number((share * 100).toFixed(4))}%`),
    times: (...premiums) => t(`${multipleOf(premiums)}배`, `${multipleOf(premiums)}×`),
    dayOfMonth: wording((day) => t(`${day}일`, `the ${enGB.localize.ordinalNumber(day)}`)),
    days: counted("일", "day"),
    weeks: counted("주", "week"),
    months: counted("개월", "month"),
    years,
    age: wording((age) => t(`${age}세`, `${age}`)),
    penalty,
  };
}
