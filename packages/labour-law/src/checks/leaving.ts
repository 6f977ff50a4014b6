import { type IsoDate, monthOf, plusDays, plusMonths, plusYears } from "../calendar";
import { LEAVING } from "../figures";
import { dateText } from "../language";
import { earnsPaidHolidays } from "../pay/paid-hours";
import { type ContractTerms, weeklyMinutes } from "../terms";
import { type Finding, finding } from "./finding";

/** The last day on which a leaver may be paid what they are owed. */
export function finalPayDeadline(endDate: IsoDate): IsoDate {
  return plusDays(endDate, LEAVING.finalPayDays.value);
}

function finalPayDue(endDate: IsoDate): Finding {
  const days = LEAVING.finalPayDays.value;
  return finding("finalPayDue", (language) => {
    const deadline = dateText(finalPayDeadline(endDate), language, "full");
    return {
      ko: `남은 급여는 ${deadline}까지(퇴사 후 ${days}일 이내) 모두 줘야 해요.`,
      en: `Everything owed must be paid by ${deadline}, within ${days} days of leaving.`,
    };
  });
}

const severanceMayBeDue = finding("severanceMayBeDue", () => ({
  ko: `${LEAVING.severanceAfterYears.value}년 이상 일해서 퇴직금을 줘야 할 수 있어요. 퇴직금은 앱이 계산하지 않아요.`,
  en: `They have worked here for ${LEAVING.severanceAfterYears.value} year or more, so severance pay may be due. The app does not calculate it.`,
}));

const noticePayMayBeDue = finding("noticePayMayBeDue", () => {
  const days = LEAVING.noticeDays.value;
  return {
    ko: `해고하는 경우, ${days}일 전에 알리지 않았다면 ${days}일분의 해고예고수당을 줘야 할 수 있어요.`,
    en: `If this is a dismissal with less than ${days} days' notice, ${days} days' pay may be due.`,
  };
});

/** What an end date brings with it. Service runs from the first contract's first day. */
export function checkLeaving(contracts: readonly ContractTerms[], endDate: IsoDate): Finding[] {
  const served = contracts.filter(({ startDate }) => startDate <= endDate);
  const [hiredOn] = served.map(({ startDate }) => startDate).sort();
  if (!hiredOn) return [finalPayDue(endDate)];

  const dayAfter = plusDays(endDate, 1);
  // A day that its month lacks, such as 30 February, still sorts where it should.
  const noticeFrom =
    plusMonths(monthOf(hiredOn), LEAVING.noticeAfterMonths.value) + hiredOn.slice(7);
  const severance =
    plusYears(hiredOn, LEAVING.severanceAfterYears.value) <= dayAfter &&
    served.some(({ days }) => earnsPaidHolidays(weeklyMinutes(days)));
  return [
    finalPayDue(endDate),
    ...(severance ? [severanceMayBeDue] : []),
    ...(noticeFrom <= dayAfter ? [noticePayMayBeDue] : []),
  ];
}
