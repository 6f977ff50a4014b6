import type { ErrorReply } from "@staff-payroll/api/problems";
import type { Language, Localized } from "@staff-payroll/labour-law/language";

/** The server's refusal with its HTTP status, or the phone's own with status 0. */
export type RequestError = ErrorReply & { status: number };

const MESSAGES = {
  offline: {
    ko: "서버에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.",
    en: "The server can't be reached. Check your connection and try again.",
  },
  unexpected: {
    ko: "요청을 처리하지 못했어요. 잠시 후 다시 시도해 주세요.",
    en: "That didn't go through. Try again in a moment.",
  },
  storageFull: {
    ko: "휴대폰 저장 공간이 부족해 저장하지 못했어요. 공간을 비우고 다시 시도해 주세요.",
    en: "This phone has no room to save the change. Free some space and try again.",
  },
  signedOut: { ko: "다시 로그인해 주세요.", en: "Please sign in again." },
} satisfies Record<string, Localized>;

export function localError(
  code: keyof typeof MESSAGES,
  language: Language,
  status = 0,
): RequestError {
  return { code, message: MESSAGES[code][language], status };
}

/** Says nothing against the request itself, so the very same one may succeed later. */
export function isTemporary({ status }: RequestError): boolean {
  return status >= 500 || [0, 401, 408, 429].includes(status);
}
