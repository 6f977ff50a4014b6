// How a new contract takes its place among an employee's others.
import { type IsoDate, plusDays } from "@staff-payroll/labour-law/calendar";
import { dateText } from "@staff-payroll/labour-law/language";

import type { Db } from "../database/database";
import type { ContractRow } from "../database/tables/contracts";
import { Refusal } from "../http/refusal";
import type { Moment } from "../http/route";
import { findSpells } from "../staff/employee";
import { changeContract } from "./contract";
import { earlier, findPricingContracts, isEmpty, stretchOf } from "./terms-in-force";

function shareADay(one: ContractRow, another: ContractRow): boolean {
  const [a, b] = [stretchOf(one), stretchOf(another)];
  const startDate = a.startDate > b.startDate ? a.startDate : b.startDate;
  return !isEmpty({ ...a, startDate, endDate: earlier(a.endDate, b.endDate) });
}

/** A contract that only fills a gap has no rivals, and so changes no other. */
async function findRivals(db: Db, contract: ContractRow): Promise<ContractRow[]> {
  const all = await findPricingContracts(db, contract);
  return all.filter((other) => other.id !== contract.id && shareADay(other, contract));
}

function uncoversDays(rival: ContractRow, endDate: IsoDate): Refusal {
  const [ko, en] = [
    dateText(rival.startDate, "ko", "full"),
    dateText(rival.startDate, "en", "full"),
  ];
  const next = plusDays(endDate, 1);
  const text = {
    ko: `${ko}에 시작하는 계약을 대신하게 되는데, 그러면 ${dateText(next, "ko", "full")}부터 계약이 없어져요. 기간이 겹치지 않게 하거나 종료일을 늦춰 주세요.`,
    en: `This would replace the contract that starts on ${en}, and leave none from ${dateText(next, "en", "full")}. Keep their dates apart, or end this one later.`,
  };
  return new Refusal(409, "uncoversDays", text, { field: "endDate", topic: "written-contract" });
}

/** Someone hired again has a second employment, and no day may be paid under both. */
async function refuseEarlierEmployment(db: Db, offer: ContractRow): Promise<void> {
  for (const { id, storeId, endDate } of await findSpells(db, offer.employeeId)) {
    if (id === offer.employeeId || endDate === null) continue;
    const theirs = await findPricingContracts(db, { storeId, employeeId: id });
    const cutShort = theirs.map((other) => ({
      ...other,
      endDate: earlier(other.endDate, endDate),
    }));
    if (!cutShort.some((other) => shareADay(other, offer))) continue;
    const text = {
      ko: `${dateText(endDate, "ko", "full")}까지는 이전 근무 기간이에요. 그 뒤에 시작해 주세요.`,
      en: `Their earlier employment ran until ${dateText(endDate, "en", "full")}. Start after that.`,
    };
    throw new Refusal(409, "overlapsEmployment", text, { field: "startDate" });
  }
}

/**
 * Before a contract is sent. It may set an end to a running one, but may not take the terms away
 * from days already past, or cut short one that starts after it does.
 *
 * Older offers that it covers are withdrawn. One that starts sooner stays open for its own first
 * days, so of two open offers that share a day, the one that starts later is always the newer.
 */
export async function makeWayForOffer(
  { db, today }: Moment,
  offer: ContractRow,
  employedUntil: IsoDate | null,
): Promise<void> {
  await refuseEarlierEmployment(db, offer);
  const { startDate, endDate } = offer;
  for (const rival of await findRivals(db, offer)) {
    const lastDay = earlier(stretchOf(rival).endDate, employedUntil);
    const outlastsOffer = endDate !== null && (lastDay === null || lastDay > endDate);
    if (outlastsOffer && (endDate < today || rival.startDate > startDate))
      throw uncoversDays(rival, endDate);
    if (rival.status === "sent" && rival.startDate >= startDate)
      await changeContract(db, rival.id, { status: "void" });
  }
}

/**
 * Before a contract is signed. Signed ones and older offers keep only the days before its start, so
 * the newer terms stand in whichever order the two are signed.
 */
export async function takeOver(db: Db, contract: ContractRow): Promise<void> {
  const replacedFrom = contract.startDate;
  for (const rival of await findRivals(db, contract)) {
    if (rival.signedAt !== null)
      await changeContract(db, rival.id, { status: "void", replacedFrom });
    else if (rival.startDate < replacedFrom) await changeContract(db, rival.id, { replacedFrom });
  }
}
