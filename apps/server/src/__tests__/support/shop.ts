import { setLocationConsent } from "@staff-payroll/api/accounts";
import { addEmployee, joinStore, updateEmployee } from "@staff-payroll/api/staff";
import { createStore } from "@staff-payroll/api/stores";

import { newPhone } from "./server";

export const STORE = {
  name: "예시 편의점",
  ownerName: "김사장",
  bizNumber: "123-45-67891",
  address: "서울 중구 예시로 1",
  lat: 37.5665,
  lng: 126.978,
  radiusM: 100,
  headcountBand: "under5",
  payDay: 10,
};

/** A position due north of the store. */
export const metresFromStore = (metres) => ({ lat: STORE.lat + metres / 111_195, lng: STORE.lng });

export async function openShop(server, details = {}) {
  const owner = await server.signIn();
  const store = await owner.call(createStore, { body: { ...STORE, ...details } });

  const invite = (profile = {}) =>
    owner.call(addEmployee, {
      body: { name: "이알바", phone: newPhone(), isManager: false, ...profile },
    });

  /** Someone who has joined and, unless told otherwise, consented to location. Their `id` is the employee's. */
  async function hire({ consent = true, ...profile } = {}) {
    const { id, name, phone, inviteCode } = await invite(profile);
    const person = await server.signIn(phone);
    await person.call(joinStore, { body: { code: inviteCode } });
    if (consent) await person.call(setLocationConsent, { body: { granted: true } });
    return { ...person, id, name };
  }

  return { owner, store, invite, hire };
}

export function termsFrom(
  startDate,
  {
    weekdays = "mon tue wed thu fri",
    start = "09:00",
    end = "18:00",
    breakMin = 60,
    ...terms
  } = {},
) {
  const days = weekdays.split(" ").map((weekday) => ({ weekday, start, end, breakMin }));
  return { startDate, payType: "hourly", wage: 12_000, weeklyHoliday: "sun", days, ...terms };
}

/** Null takes the end date back. */
export const endEmployment = (owner, { id }, endDate) =>
  owner.call(updateEmployee, { params: { id }, body: { endDate } });
