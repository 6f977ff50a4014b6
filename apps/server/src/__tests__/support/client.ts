import { pathOf } from "@staff-payroll/api/endpoint";

/** One person's HTTP client. `ask` gives the status and body; `call` gives the body of a success. */
export function clientOf(url, token?) {
  async function ask(endpoint, { params, query, body, rawBody, headers } = {}) {
    const response = await fetch(
      `${url}/api${pathOf(endpoint, params)}?${new URLSearchParams(query)}`,
      {
        method: endpoint.method,
        body: rawBody ?? JSON.stringify(body),
        headers: {
          "content-type": "application/json",
          "accept-language": "en",
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      },
    );
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  async function call(endpoint, request?) {
    const { status, body } = await ask(endpoint, request);
    if (status !== 200)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  return { token, ask, call };
}
