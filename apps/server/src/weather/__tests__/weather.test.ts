import { once } from "node:events";
import { createServer } from "node:http";

import { getWeather } from "@staff-payroll/api/weather";
import { afterAll, beforeEach, expect, test } from "vitest";

import { iso } from "../../__tests__/support/server";
import { openShop } from "../../__tests__/support/shop";
import { serverForFile } from "../../__tests__/support/use-server";
import { openMeteo } from "../../gateways/open-meteo";

const reporting = (temperature_2m, weather_code) => (response) =>
  response.end(JSON.stringify({ current: { temperature_2m, weather_code } }));

let answer;
let queries;
const source = createServer((request, response) => {
  queries.push(Object.fromEntries(new URLSearchParams(request.url.split("?")[1])));
  answer(response);
}).listen(0, "127.0.0.1");
await once(source, "listening");
afterAll(() => void source.close().closeAllConnections());
beforeEach(() => {
  answer = reporting(-3.5, 71);
  queries = [];
});

const address = `http://127.0.0.1:${source.address().port}/v1/forecast?apikey=sample`;
const server = await serverForFile({ weather: openMeteo(address, 1500) });
const FIRST = { tempC: -3.5, code: 71, fetchedAt: iso("2027-01-06T09:00") };

test("a store's members share one reading for 30 minutes", async () => {
  const { owner, store, hire } = await openShop(server);
  const params = { id: store.id };
  expect(await owner.call(getWeather, { params })).toEqual(FIRST);
  answer = reporting(0, 0);
  server.setNow("2027-01-06T09:29");
  expect(await (await hire()).call(getWeather, { params })).toEqual(FIRST);
  expect(queries).toEqual([
    {
      apikey: "sample",
      latitude: "37.57",
      longitude: "126.98",
      current: "temperature_2m,weather_code",
    },
  ]);

  server.setNow("2027-01-06T09:30");
  expect(await owner.call(getWeather, { params })).toMatchObject({ tempC: 0, code: 0 });
  const other = await openShop(server);
  expect((await other.owner.ask(getWeather, { params })).status).toBe(404);
});

test.each([
  ["an error", (response) => response.writeHead(429).end('{"error":true,"reason":"Limit"}')],
  ["no reply", () => undefined],
  ["a stalled body", (response) => response.write("{")],
  ["a page of HTML", (response) => response.end("<html>")],
  ["a missing temperature", reporting(null, 0)],
  ["an unknown code", reporting(1, 1e12)],
])(
  "after %s there is the last reading, or none",
  async (_, failing) => {
    const { owner, store } = await openShop(server);
    const ask = () => owner.ask(getWeather, { params: { id: store.id } });
    answer = failing;
    expect(await ask()).toMatchObject({ status: 404, body: { code: "noWeather" } });
    answer = reporting(-3.5, 71);
    await ask();
    answer = failing;
    server.setNow("2027-01-06T12:00");
    expect(await ask()).toMatchObject({ status: 200, body: FIRST });
    expect(queries).toHaveLength(3);
  },
  15_000,
);
