import { randomUUID } from "node:crypto";

import { publishShifts, saveShifts } from "@staff-payroll/api/shifts";

export function shiftFor(person, date, start = "09:00", end = "18:00", breakMin = 60) {
  return { id: randomUUID(), employeeId: person.id, date, start, end, breakMin };
}

/** Saves the shifts and publishes their dates, at the server's present time. */
export async function putOnSchedule(editor, ...shifts) {
  const dates = shifts.map(({ date }) => date).sort();
  await editor.call(saveShifts, { body: { shifts } });
  return editor.call(publishShifts, { body: { from: dates[0], to: dates.at(-1) } });
}
