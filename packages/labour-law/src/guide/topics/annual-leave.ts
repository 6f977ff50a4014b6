import { ANNUAL_LEAVE, LIMITS, PENALTIES } from "../../figures";
import { ask, heading, list, paragraph, sums, table, type TopicWriter } from "../draft";
import { payExample, SHORT_DAY } from "../scenario";

const PART_TIME_HOURS = 20;

export const annualLeaveTopic: TopicWriter = (pen) => {
  const { t, time, days, years, percent, date, digits, band } = pen;
  const [monthly, firstYear] = [days(ANNUAL_LEAVE.daysAMonth), days(ANNUAL_LEAVE.firstYearDays)];
  const [yearly, most] = [days(ANNUAL_LEAVE.days), days(ANNUAL_LEAVE.mostDays)];
  const [fifteen, attendance] = [time(LIMITS.paidHolidayWeek), percent(ANNUAL_LEAVE.attendance)];
  const [addedFrom, addedEvery] = [
    years(ANNUAL_LEAVE.addedFromYears),
    years(ANNUAL_LEAVE.addedEveryYears),
  ];
  const [fullDay, fullWeek] = [LIMITS.day.value / 60, LIMITS.week.value / 60];
  const raised = days(ANNUAL_LEAVE.days.value + 1);
  const byTheHour = date(ANNUAL_LEAVE.byTheHourFrom.value);
  return {
    group: "time",
    title: t("연차휴가", "Annual leave"),
    summary: t("누구에게 며칠이 생길까요", "Who earns it, and how much"),
    searchWords: {
      ko: "연차, 월차, 휴가, 유급휴가, 연차수당, 반차, 여름휴가, 알바",
      en: "annual leave, paid leave, vacation, time off, PTO, half day, unused leave",
    },
    headline: {
      label: t(`${band("fivePlus")} 가게에서 1년을 넘기면`, "After a year, with 5 or more staff"),
      figure: t(`연차 ${yearly}`, `${yearly} a year`),
      facts: [
        { figure: t(`매달 ${monthly}`, `${monthly} a month`), caption: t("첫해", "First year") },
        { figure: most, caption: t("최대", "At most") },
      ],
    },
    answer: t(
      `${band("fivePlus")} 가게에서 주 ${fifteen} 이상 일하는 직원에게는 유급 연차가 생겨요. 첫해에는 개근한 달마다 ${monthly}, 1년을 넘기면 ${yearly}이에요.`,
      `With 5 or more staff, anyone on ${fifteen} a week or more earns paid leave. It is ${monthly} for each month with no absence in the first year, then ${yearly} a year.`,
    ),
    forYourShop: {
      under5: {
        reach: "exempt",
        text: t(
          "법으로 줘야 하는 연차는 없어요. 계약서로 약속했다면 그대로 줘야 해요.",
          "The law requires none. If your contract promises leave, you owe that.",
        ),
      },
      fivePlus: {
        reach: "applies",
        text: t(
          `알바에게도 줘야 해요. ${yearly} 연차는 직전 1년 내내 ${band("fivePlus")}이었을 때 생기고, 첫해의 월 단위 연차에는 이 조건이 없어요.`,
          `Part-timers earn it too. The ${yearly} need the shop to have been 5 or more in every month of the past year; the first year's monthly day does not.`,
        ),
      },
    },
    rules: [
      table(
        [t("근속", "Service"), t("조건", "If"), t("연차", "Leave")],
        [
          t("1년 미만", "First year"),
          t("한 달 개근", "No absence in a month"),
          t(`${monthly}씩, 최대 ${firstYear}`, `${monthly} each, up to ${firstYear}`),
        ],
        [
          t("1년을 넘기면", "Past a year"),
          t(`출근율 ${attendance} 이상`, `${attendance} attendance`),
          yearly,
        ],
        [
          t(`${addedFrom}을 넘기면`, `Past ${addedFrom}`),
          t(`출근율 ${attendance} 이상`, `${attendance} attendance`),
          t(`${raised}, 이후 ${addedEvery}마다 하루씩`, `${raised}, +1 every ${addedEvery}`),
        ],
        [
          t("1년을 넘기면", "Past a year"),
          t(`출근율 ${attendance} 미만`, `Under ${attendance} attendance`),
          t(`개근한 달마다 ${monthly}`, `${monthly} for each month with no absence`),
        ],
      ),
      heading(t("쓸 때", "Taking it")),
      list(
        t(
          "직원이 원하는 날에 주는 게 원칙이에요. 가게 운영에 큰 지장이 있을 때만 날짜를 바꿀 수 있어요.",
          "They choose the dates. You may move them only if the business would be seriously disrupted.",
        ),
        t("연차를 쓴 날은 유급이고 결근이 아니에요.", "A day of leave is paid, and is no absence."),
        t(
          "단시간 직원은 계약 시간에 비례해 시간 단위로 생겨요. 한 시간이 안 되는 자투리는 올려요.",
          "A part-timer earns it in hours, in proportion to their week. A part hour rounds up.",
        ),
        t(
          `${byTheHour}부터는 시행령이 정하는 범위에서 시간 단위로 나눠 쓸 수 있어요.`,
          `From ${byTheHour}, leave may be taken by the hour, within limits set by decree.`,
        ),
      ),
    ],
    example: [
      paragraph(
        t(
          "월~목 하루 5시간씩 일하는 최저시급 직원이에요.",
          "Someone on the minimum wage works 5 hours a day, Monday to Thursday.",
        ),
      ),
      sums(t("1년을 넘기면 생기는 연차", "Leave earned after a year"), [
        t(`주 ${PART_TIME_HOURS}시간`, `${PART_TIME_HOURS} h a week`),
        digits`${ANNUAL_LEAVE.days} × ${PART_TIME_HOURS} ÷ ${fullWeek} × ${fullDay}`,
        time(Math.ceil((ANNUAL_LEAVE.days.value * PART_TIME_HOURS * fullDay) / fullWeek) * 60),
      ]),
      payExample(pen, t("수요일에 연차를 쓴 주", "A week with Wednesday on leave"), {
        band: "fivePlus",
        daysAWeek: 4,
        hours: SHORT_DAY,
        span: "week",
        instead: { wed: "paidLeave" },
      }),
    ],
    mistakes: [
      t(
        `“알바는 연차가 없지.” 주 ${fifteen} 이상이면 알바도 생겨요.`,
        `“Part-timers get no leave.” They do, from ${fifteen} a week.`,
      ),
      t(
        "“1년은 채워야 생기지.” 첫 달을 개근하면 벌써 생겨요.",
        "“Nothing until a year is up.” The first full month already earns some.",
      ),
    ],
    questions: [
      ask(
        t("딱 1년 일하고 그만두면 며칠인가요?", "How much does exactly one year earn?"),
        t(
          `최대 ${firstYear}이에요. 1년에서 하루라도 더 재직하면 ${yearly}이 더 생겨요.`,
          `At most ${firstYear}. Employed one day longer, they earn ${yearly} more.`,
        ),
      ),
      ask(
        t("다 쓰지 못하고 퇴사하면요?", "What if they leave with some unused?"),
        t(
          "남은 연차만큼 수당으로 계산해 마지막 급여와 함께 줘요.",
          "Pay for what is left, with their final pay.",
        ),
      ),
    ],
    penalties: [[t("연차를 주지 않으면", "Not giving the leave"), PENALTIES.workingConditions]],
    app: {
      does: [
        t(
          "급여 화면에서 직원의 ‘계산 내역’을 펼쳐 ‘휴가·결근 표시’에서 ‘유급휴가’를 고르면, 일하지 않은 계약 시간만큼 ‘유급휴가수당’을 계산해요. 주휴수당과 월급은 줄지 않아요.",
          "Pays the unworked contract hours of a day of “Paid leave”, which you set with “Mark a day” under their “Breakdown” in Payroll. Weekly holiday pay and a salary are unchanged.",
        ),
      ],
      leavesToYou: [
        t(
          "앱은 남은 연차와 미사용 연차수당을 계산하지 않아요. 따로 적어 두었다가, 수당은 명세서에 ‘항목 추가’로 넣어 주세요.",
          "Leave balances and pay for unused leave are not calculated. Keep your own count, and pay it with “Add a line” on the payslip.",
        ),
      ],
      button: { label: t("급여에서 휴가 표시하기", "Mark leave in Payroll"), screen: "payroll" },
    },
    related: ["headcount", "weekly-holiday-pay", "leaving-and-dismissal"],
    sources: { labourStandards: ["18", "60"], labourStandardsDecree: ["7-2", "9"] },
  };
};
