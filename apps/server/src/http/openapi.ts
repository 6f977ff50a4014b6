import swagger from "@fastify/swagger";
import type { Endpoint } from "@staff-payroll/api/endpoint";
import { errorReply } from "@staff-payroll/api/problems";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import manifest from "../../package.json" with { type: "json" };

export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Staff Payroll",
        version: manifest.version,
        description:
          "`X-Store-Id` picks the store for someone with several. Writes honour `Idempotency-Key`, and `If-Match` with a record's `version`. Text follows `Accept-Language`.",
      },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
  });
  app.get("/api/openapi.json", { schema: { hide: true } }, () => app.swagger());
}

export function schemaOf({
  summary,
  access,
  params,
  query,
  body,
  reply,
  contentType,
}: Endpoint): FastifySchema {
  return {
    summary,
    description: `Access: ${access}.`,
    security: access === "public" ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      200: contentType ? { content: { [contentType]: { schema: reply } } } : reply,
      "4xx": errorReply,
    },
  };
}
