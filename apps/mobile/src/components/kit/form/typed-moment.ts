// These read dates and times as people type them. What they cannot read they leave alone, for the
// schema to refuse.

const twoDigits = (digits: string): string => digits.padStart(2, "0");

/** "19990305", "1999.3.5" and "1999년 3월 5일" are all 1999-03-05. */
export function readTypedDate(typed: string): string {
  const plain = typed.normalize("NFKC").replace(/\s/g, "");
  const [, year, month, day] =
    /^(\d{4})(\d{2})(\d{2})$/.exec(plain) ??
    /^(\d{4})[-./년](\d{1,2})[-./월](\d{1,2})[.일]?$/.exec(plain) ??
    [];
  return year && month && day ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : typed;
}

/** A number pad has no dash, so each one appears as the digit after it is typed. */
export function dashTypedDate(typed: string): string {
  return typed.replace(/^(\d{4}|\d{4}-\d{2})(\d)$/, "$1-$2");
}

/** "9", "930", "9:30" and "9시 30분" are read on the 24-hour clock. */
export function readTypedTime(typed: string): string {
  const plain = typed.normalize("NFKC").replace(/\s/g, "");
  const [, hour, minute = "00"] = /^(\d{1,2})[:.시]?(?:(\d{2})분?)?$/.exec(plain) ?? [];
  return hour ? `${twoDigits(hour)}:${minute}`.replace("24:00", "00:00") : typed;
}
