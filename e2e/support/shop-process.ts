// Run with `fork`: serves the busy shop in whatever time zone `TZ` names, and answers its parent.
import { startServer } from "../../apps/server/src/__tests__/support/server";
import { openBusyShop } from "./busy-shop";

const server = await startServer({ webRoot: process.argv[2] });
const shop = await openBusyShop(server);

process.on("message", ({ now, phone }) => {
  if (now) server.setNow(now);
  process.send({ code: server.codes.get(phone) });
});
process.on("disconnect", () => void server.stop());
process.send({ ...shop, url: server.url, utcOffset: -new Date(2027, 0).getTimezoneOffset() / 60 });
