import { z } from "zod";

import { endpoint } from "./endpoint";
import { idParams } from "./fields";

const weather = z.object({
  tempC: z.number(),
  code: z.number().describe("The WMO weather code."),
  fetchedAt: z.string(),
});
export type Weather = z.infer<typeof weather>;

export const getWeather = endpoint({
  method: "GET",
  path: "/stores/:id/weather",
  summary: "The weather at the store, or the last known when the source does not answer",
  access: "member",
  mode: "read",
  params: idParams,
  names: { id: "store" },
  reply: weather,
});
