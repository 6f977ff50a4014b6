import { once } from "node:events";

import { expect, onTestFinished } from "vitest";
import WebSocket from "ws";

import { eventually } from "./wait";

/** The live socket of an open app. `hears` waits for an event, and forgets those heard so far. */
export async function openApp(url, { token }) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/api/live`);
  onTestFinished(() => socket.terminate());
  const heard = [];
  socket.on("message", (message) => heard.push(JSON.parse(message).type));
  async function hears(type) {
    await eventually(() => expect(heard).toContain(type));
    heard.length = 0;
  }
  await once(socket, "open");
  socket.send(JSON.stringify({ token }));
  await hears("ready");
  return { socket, hears };
}
