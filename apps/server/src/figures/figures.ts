import {
  type AddedFigures,
  type YearlyFigures,
  yearlyFigures,
} from "@staff-payroll/labour-law/figures";

import type { Db } from "../database/database";
import { prepared } from "../database/prepared";
import { addedFigures } from "../database/tables/figures";

const selectAdded = prepared((db) => db.select().from(addedFigures).orderBy(addedFigures.id));

let latest: { rows: string; figures: YearlyFigures } | undefined;

/** The same object until a figure is added, by this process or another, so callers may cache on it. */
export async function loadFigures(db: Db): Promise<YearlyFigures> {
  const additions = (await selectAdded(db, {})).map(({ added }) => added);
  const rows = JSON.stringify(additions);
  if (latest?.rows !== rows) {
    const figures = yearlyFigures({
      minimumWages: additions.flatMap(({ minimumWages = [] }) => minimumWages),
      holidays: additions.flatMap(({ holidays = [] }) => holidays),
      holidayYears: additions.flatMap(({ holidayYears = [] }) => holidayYears),
    });
    latest = { rows, figures };
  }
  return latest.figures;
}

export async function addFigures(db: Db, added: AddedFigures): Promise<void> {
  await db.insert(addedFigures).values({ added });
}
