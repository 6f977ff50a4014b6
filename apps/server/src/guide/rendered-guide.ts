import type { IsoDate } from "@staff-payroll/labour-law/calendar";
import type { YearlyFigures } from "@staff-payroll/labour-law/figures";
import { type Guide, renderGuide } from "@staff-payroll/labour-law/guide";
import { inBothLanguages, LANGUAGES, type Localized } from "@staff-payroll/labour-law/language";

let latest: { figures: YearlyFigures; today: IsoDate; guides: Localized<Guide> } | undefined;

/** Each topic can also be found by its title in the other language. */
function renderBoth(figures: YearlyFigures, today: IsoDate): Localized<Guide> {
  const guides = inBothLanguages((language) => renderGuide({ figures, today, language }));
  const topics = LANGUAGES.flatMap((language) => guides[language].topics);
  for (const topic of topics) {
    topic.searchWords.push(...topics.filter(({ id }) => id === topic.id).map(({ title }) => title));
  }
  return guides;
}

/** Rendering prices every worked example, so it is done once a day and when a figure is added. */
export function guidesFor(figures: YearlyFigures, today: IsoDate): Localized<Guide> {
  if (latest?.figures !== figures || latest.today !== today) {
    latest = { figures, today, guides: renderBoth(figures, today) };
  }
  return latest.guides;
}
