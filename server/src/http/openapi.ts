import { STATUS_CODES } from 'node:http';
import { z, type RouteConfig } from '@hono/zod-openapi';

export const BEARER_SECURITY = [{ bearer: [] }];

export const errorSchema = z.object({ code: z.string(), message: z.string() }).openapi('Error');

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

/** Without `required`, a request that has no body skips validation. */
export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

/** Documents the statuses that a route produces by throwing `ApiError`. */
export function describeErrors(...statuses: number[]): RouteConfig['responses'] {
  return Object.fromEntries(
    statuses.map((status) => [
      status,
      describeJsonResponse(errorSchema, STATUS_CODES[status] ?? 'Error'),
    ]),
  );
}
