/** @jsxImportSource preact */
import { bizNumberText } from "@staff-payroll/api/fields";
import type { Statement } from "@staff-payroll/api/payslips";
import { firstDayOf, lastDayOf } from "@staff-payroll/labour-law/calendar";
import {
  dateText,
  durationText,
  type Language,
  monthText,
  wonText,
} from "@staff-payroll/labour-law/language";
import type { VNode } from "preact";

import { htmlOf, Sheet } from "../documents/Sheet";
import type { PayslipHead } from "./queries";

const KO = {
  title: "임금명세서",
  draft: "확정 전",
  revision: (number: number) => `${number}차 (이전 명세서를 대신함)`,
  employee: "근로자",
  staffNumber: "사원번호",
  born: "생년월일",
  employer: "사업장",
  owner: "대표",
  bizNumber: "사업자등록번호",
  payDate: "지급일",
  period: "산정 기간",
  basis: "계약 임금",
  days: "근로일수",
  dayCount: (days: number) => `${days}일`,
  hours: "총 근로시간",
  overtime: "연장근로",
  night: "야간근로",
  holiday: "휴일근로",
  noPremiums: "상시 근로자 5인 미만 사업장으로, 연장·야간·휴일근로 가산수당이 적용되지 않습니다.",
  unpriced: (time: string) => `계약이 없는 날의 ${time}은 임금이 정해지지 않아 빠져 있습니다.`,
  pay: "지급 내역",
  item: "항목",
  method: "계산 방법",
  amount: "금액",
  added: "사업주가 입력한 금액",
  total: "임금 총액",
  deductions: "공제 내역",
  deducted: "공제 합계",
  net: "실지급액",
  beforeTax: "지급액 (세금·보험료 공제 전)",
  footnote: "근로기준법 제48조 제2항에 따른 임금명세서입니다.",
};

const EN: typeof KO = {
  title: "Payslip",
  draft: "draft",
  revision: (number) => `revision ${number} (replaces the one before)`,
  employee: "Employee",
  staffNumber: "Staff number",
  born: "Born",
  employer: "Employer",
  owner: "Owner",
  bizNumber: "Business number",
  payDate: "Pay date",
  period: "Pay period",
  basis: "Agreed pay",
  days: "Days worked",
  dayCount: String,
  hours: "Hours worked",
  overtime: "Overtime",
  night: "Night work",
  holiday: "Holiday work",
  noPremiums: "With fewer than 5 regular employees, no overtime, night or holiday premium applies.",
  unpriced: (time) => `${time} on days with no contract is left out: its wage is not set.`,
  pay: "Pay",
  item: "Item",
  method: "How it is calculated",
  amount: "Amount",
  added: "Entered by the employer",
  total: "Total pay",
  deductions: "Deductions",
  deducted: "Total deductions",
  net: "Net pay",
  beforeTax: "Pay before tax and insurance",
  footnote: "Issued under article 48(2) of the Labour Standards Act.",
};

interface PartProps {
  statement: Statement;
  language: Language;
}

const WORDS = { ko: KO, en: EN };

function Box(props: { label: string; value: string; notes?: (string | null)[] }): VNode {
  return (
    <div>
      <div class="note">{props.label}</div>
      <b>{props.value}</b>
      {props.notes?.map((note) => note && <div class="note">{note}</div>)}
    </div>
  );
}

function Hours({ statement, language }: PartProps): VNode {
  const words = WORDS[language];
  const { daysWorked, workedMinutes, unpricedMinutes, premiumMinutes } = statement;
  return (
    <>
      <div class="boxes">
        <Box label={words.days} value={words.dayCount(daysWorked)} />
        <Box label={words.hours} value={durationText(workedMinutes, language)} />
        {(["overtime", "night", "holiday"] as const).map((kind) => (
          <Box
            label={words[kind]}
            value={premiumMinutes ? durationText(premiumMinutes[kind], language) : "–"}
          />
        ))}
      </div>
      {statement.basis && <p class="note">{`${words.basis}: ${statement.basis}`}</p>}
      {statement.noPremiums && <p class="note">{words.noPremiums}</p>}
      {unpricedMinutes > 0 && <p>{words.unpriced(durationText(unpricedMinutes, language))}</p>}
    </>
  );
}

interface AmountsProps {
  language: Language;
  heading: string;
  rows: readonly { label: string; explanation?: string; amount: number }[];
  sum: { label: string; amount: number };
}

function Amounts({ language, heading, rows, sum }: AmountsProps): VNode {
  const words = WORDS[language];
  return (
    <>
      <h2>{heading}</h2>
      <table>
        <thead>
          <tr>
            <th style="width: 27%">{words.item}</th>
            <th>{rows.some(({ explanation }) => explanation) && words.method}</th>
            <th class="amount">{words.amount}</th>
          </tr>
        </thead>
        <tbody>
          {rows.map(({ label, explanation, amount }) => (
            <tr>
              <td>{label}</td>
              <td>{explanation}</td>
              <td class="amount">{wonText(amount, language)}</td>
            </tr>
          ))}
          <tr>
            <th colSpan={2}>{sum.label}</th>
            <th class="amount">{wonText(sum.amount, language)}</th>
          </tr>
        </tbody>
      </table>
    </>
  );
}

/** The six items of article 27-2 of the Labour Standards Act's decree, on one A4 sheet. */
export function payslipHtml(
  { month, revision, status }: Pick<PayslipHead, "month" | "revision" | "status">,
  statement: Statement,
  language: Language,
): string {
  const words = WORDS[language];
  const date = (day: string): string => dateText(day, language, "full");
  const title = [
    `${monthText(month, language)} ${words.title}`,
    revision > 1 && words.revision(revision),
    status === "draft" && words.draft,
  ];
  const { birthDate, deductions, deducted } = statement;
  const added = statement.adjustments.map((line) => ({ ...line, explanation: words.added }));

  return htmlOf(
    <Sheet language={language} title={title.filter(Boolean).join(" · ")}>
      <div class="boxes">
        <Box
          label={words.employee}
          value={statement.employeeName}
          notes={[
            `${words.staffNumber} ${statement.staffNumber}`,
            birthDate && `${words.born} ${date(birthDate)}`,
          ]}
        />
        <Box
          label={words.employer}
          value={statement.storeName}
          notes={[
            statement.ownerName && `${words.owner} ${statement.ownerName}`,
            `${words.bizNumber} ${bizNumberText(statement.bizNumber)}`,
          ]}
        />
        <Box
          label={words.payDate}
          value={date(statement.payDate)}
          notes={[words.period, `${date(firstDayOf(month))} – ${date(lastDayOf(month))}`]}
        />
      </div>
      <Hours statement={statement} language={language} />
      <Amounts
        language={language}
        heading={words.pay}
        rows={[...statement.lines, ...added]}
        sum={{ label: words.total, amount: statement.total }}
      />
      <Amounts
        language={language}
        heading={words.deductions}
        rows={deductions}
        sum={{ label: words.deducted, amount: deducted }}
      />
      <div class="band">
        <span>{deducted > 0 ? words.net : words.beforeTax}</span>
        <span>{wonText(statement.net, language)}</span>
      </div>
      <p class="note">{words.footnote}</p>
    </Sheet>,
  );
}
