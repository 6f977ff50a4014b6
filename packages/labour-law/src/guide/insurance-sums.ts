// Payroll does not calculate insurance, so the guide's table and example do their own sums.
import { type Figure, INSURANCE_RATES, type InsuranceRates, LIMITS } from "../figures";
import { lowestSalary } from "../pay";
import { paragraph, provisional, sums, table } from "./draft";
import type { Block, Text } from "./model";
import type { Pen } from "./pen";

function shareText({ t, percent }: Pen, rate: Figure): Text {
  const share = percent(rate);
  return rate.confirmation === "provisional" ? t(`${share}(잠정)`, `${share} (draft)`) : share;
}

export function insuranceRateTable(pen: Pen, rates: InsuranceRates): Block[] {
  const { t, percent, year } = pen;
  const [pension, health] = [shareText(pen, rates.pension), shareText(pen, rates.health)];
  const care = shareText(pen, { ...rates.longTermCare, value: rates.longTermCare.value / 2 });
  const blocks = [
    table(
      [t("보험", "Insurance"), t("직원", "Worker"), t("사장님", "You")],
      [t("국민연금", "Pension"), pension, pension],
      [t("건강", "Health"), health, health],
      [t("장기요양", "Long-term care"), care, care],
      [
        t("고용", "Employment"),
        shareText(pen, rates.employmentWorker),
        shareText(pen, rates.employmentEmployer),
      ],
      [t("산재", "Accident"), t("없음", "None"), t("업종별", "By trade")],
    ),
  ];
  const lastYear = INSURANCE_RATES.get(year - 1);
  if (!lastYear || rates.employmentWorker.confirmation !== "provisional") return blocks;
  const [draft, before] = [percent(rates.employmentWorker), percent(lastYear.employmentWorker)];
  return [
    ...blocks,
    paragraph(
      provisional(
        t(
          `고용보험 ${draft}는 개정안의 요율이고, 확정됐는지 확인하지 못했어요. 지난해에는 ${before}였으니, 급여에서 떼기 전에 고지서를 확인하세요.`,
          `The ${draft} for employment insurance comes from a draft that we could not confirm as law. Last year it was ${before}, so check your bill before withholding it.`,
        ),
      ),
    ),
  ];
}

/** Rounds first, so that a product such as 111,799.99999 is not taken for less than it is. */
function dropBelow(unit: number, amount: number): number {
  return Math.floor(Number(amount.toFixed(4)) / unit) * unit;
}

export function insuranceExample(pen: Pen, rates: InsuranceRates): Block[] {
  const { t, won, time, digits, minimumWage } = pen;
  const salary = lowestSalary(minimumWage, LIMITS.week.value);
  const row = (label: Text, base: number, rate: Figure): [Text, Text, Text] => [
    label,
    `${digits`${base}`} × ${shareText(pen, rate)}` as Text,
    won(dropBelow(10, base * rate.value)),
  ];
  const health = dropBelow(10, salary * rates.health.value);
  const careShare = Number((rates.longTermCare.value / (2 * rates.health.value)).toFixed(4));
  return [
    sums(
      t(
        `주 ${time(LIMITS.week)}, 월급 ${won(salary)}인 직원의 몫`,
        `The worker's share on ${won(salary)} a month`,
      ),
      row(t("국민연금", "Pension"), dropBelow(1000, salary), rates.pension),
      row(t("건강보험", "Health"), salary, rates.health),
      row(t("장기요양보험", "Long-term care"), health, { ...rates.longTermCare, value: careShare }),
      row(t("고용보험", "Employment"), salary, rates.employmentWorker),
    ),
    paragraph(
      t(
        "장기요양보험료는 건강보험료에 비율을 곱해요. 끝자리를 버린 예시이고 소득세는 별도예요. 실제 금액은 고지서를 따르세요.",
        "Long-term care is charged as a share of the health premium. Odd won are dropped, and income tax is separate. The bill has the real amounts.",
      ),
    ),
  ];
}
