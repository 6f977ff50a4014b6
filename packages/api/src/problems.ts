import { type Language, type Localized, numberText } from "@staff-payroll/labour-law/language";
import { TOPIC_IDS } from "@staff-payroll/labour-law/vocabulary";
import { z } from "zod";

/** The body of every reply that is not a success. */
export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** What is wrong with each field, to show beside it. A nested field reads `days.0.start`. */
  fields: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  /** The guide topic that explains the refusal. */
  topic: z.enum(TOPIC_IDS).optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** The options of a `refine`: what to tell the person, and for an object, at which field. */
export function saying(text: Localized, ...path: PropertyKey[]): z.core.$ZodCustomParams {
  return { params: { text }, path, abort: path.length === 0 };
}

const REQUIRED: Localized = { ko: "입력해 주세요.", en: "This is required." };
const UNCHOSEN: Localized = { ko: "선택해 주세요.", en: "Choose one." };

function textFor(issue: z.core.$ZodRawIssue): Localized {
  if (issue.code === "custom" && issue.params?.text) return issue.params.text as Localized;
  if (issue.input === undefined || issue.input === null || issue.input === "")
    return issue.code === "invalid_value" ? UNCHOSEN : REQUIRED;
  switch (issue.code) {
    case "too_small": {
      const least = numberText(Number(issue.minimum));
      if (issue.origin === "string")
        return { ko: `${least}자 이상 입력해 주세요.`, en: `Use at least ${least} characters.` };
      if (issue.origin === "array")
        return { ko: `${least}개 이상 필요해요.`, en: `Give at least ${least}.` };
      return { ko: `${least} 이상이어야 해요.`, en: `Must be at least ${least}.` };
    }
    case "too_big": {
      const most = numberText(Number(issue.maximum));
      if (issue.origin === "string")
        return { ko: `${most}자까지 입력할 수 있어요.`, en: `Use at most ${most} characters.` };
      if (issue.origin === "array")
        return { ko: `${most}개까지 넣을 수 있어요.`, en: `Give at most ${most}.` };
      return { ko: `${most} 이하여야 해요.`, en: `Must be at most ${most}.` };
    }
    case "invalid_value": {
      const choices = issue.values.join(", ");
      return { ko: `${choices} 중 하나여야 해요.`, en: `Must be one of ${choices}.` };
    }
    default:
      return { ko: "형식이 맞지 않아요.", en: "This is not in the expected form." };
  }
}

/** The error map that forms and the server both parse with, so they say the same thing. */
export function problemsIn(language: Language): z.core.$ZodErrorMap {
  return (issue) => textFor(issue)[language];
}
