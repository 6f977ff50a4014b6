export type CodeSender = (message: { phone: string; code: string; text: string }) => Promise<void>;

const TIMEOUT_MS = 10_000;

/** No SMS vendor is built in: the operator's webhook does the sending. */
export function codeWebhook(url: string): CodeSender {
  return async (message) => {
    const response = await fetch(url, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(message),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`CODE_WEBHOOK_URL answered ${response.status}.`);
  };
}
