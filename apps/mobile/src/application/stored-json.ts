import type { z } from "zod";

/** Undefined for text that is damaged, or was stored in a shape that this release does not know. */
export function parseStored<Value>(
  shape: z.ZodType<Value>,
  text: string | null,
): Value | undefined {
  try {
    return shape.parse(JSON.parse(text ?? ""));
  } catch {
    return undefined;
  }
}
