import { CHECKED_ON, type Figure, figure } from "./figure";

/** Won an hour, as the ministry's yearly notice sets it from 1 January. */
export function minimumWageFigure(year: number, hourly: number, checkedOn = CHECKED_ON): Figure {
  const since = `${year}-01-01`;
  return figure(hourly, "minimumWage", "10", { confirmation: "secondHand", since, checkedOn });
}

export const MINIMUM_WAGES: readonly (readonly [year: number, hourly: number])[] = [
  [2020, 8_590],
  [2021, 8_720],
  [2022, 9_160],
  [2023, 9_620],
  [2024, 9_860],
  [2025, 10_030],
  [2026, 10_320],
  [2027, 10_700],
];
