import {
  type AddedFigures,
  holidaysIn,
  type YearlyFigures,
} from "@staff-payroll/labour-law/figures";
import { numberText } from "@staff-payroll/labour-law/language";

import type { Db } from "../database/database";
import { addFigures, loadFigures } from "../figures/figures";
import { writeBackup } from "./backup";

/** What an operator can do while the server runs. */
export type Task = { name: "backup"; file: string } | { name: "figures"; add?: AddedFigures };

export function describeFigures(figures: YearlyFigures): string {
  const years = new Set([...figures.minimumWages.keys(), ...figures.holidayYears]);
  const firstYear = Math.min(...figures.minimumWages.keys());
  const rows = [...years]
    .filter((year) => year >= firstYear)
    .sort()
    .map((year) => {
      const wage = figures.minimumWages.get(year);
      const holidays = figures.holidayYears.has(year)
        ? String(holidaysIn(figures, year).length)
        : "not on file";
      return `${year}  ${(wage ? numberText(wage.value) : "not on file").padEnd(12)}  ${holidays}`;
    });
  return ["Year  Minimum wage  Holidays", ...rows].join("\n");
}

/** Gives the text to print. */
export async function perform(db: Db, task: Task): Promise<string> {
  if (task.name === "backup")
    return `Saved ${await writeBackup(db, task.file)} rows to ${task.file}`;
  if (task.add) await addFigures(db, task.add);
  return describeFigures(await loadFigures(db));
}
